import type { Translations } from '../translations';

export const spaceManagement: Translations['spaceManagement'] = {
  retired: 'Deze plek is bij een import buiten gebruik gesteld. Alleen een nieuwe import draait dat terug.',
  close: {
    action: 'Deze plek sluiten',
    title: '{{name}} sluiten?',
    message:
      'Alle lopende en toekomstige boekingen worden geannuleerd en wie geboekt had, krijgt bericht. Niemand kan boeken totdat je de plek weer opent.',
    confirm: 'Ja, sluiten',
    keep: 'Open laten',
    done: '{{name}} is gesloten',
  },
  reopen: {
    action: 'Deze plek weer openen',
    done: '{{name}} is weer open',
  },
  cancelBooking: {
    action: 'Boeking {{time}} annuleren',
    message:
      'Wie {{time}} heeft geboekt, krijgt bericht. Eventuele extra’s en verwachte bezoekers worden ook geannuleerd.',
  },
};
