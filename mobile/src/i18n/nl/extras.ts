import type { Translations } from '../translations';

export const extras: Translations['extras'] = {
  title: 'Extra’s',
  add: 'Extra’s toevoegen',
  addHint: 'Catering, audio en video',
  addItem: '{{name}} toevoegen',
  perUnit: 'per {{unit}}',
  deliverAt: 'Leveren om',
  deliverItemAt: '{{name}} leveren om',
  delivery: 'Levering {{time}}',
  deliveryRange: 'Kies een tijd van {{start}} tot {{end}}.',
  changeRule: 'Je kunt extra’s tot 2 uur voor levering wijzigen.',
  kinds: {
    catering: 'Catering',
    av: 'Audio en video',
  },
  status: {
    requested: 'Aangevraagd',
    confirmed: 'Bevestigd',
    cancelled: 'Geannuleerd',
    cancelledLate: 'Laat geannuleerd',
  },
  empty: {
    title: 'Hier zijn geen extra’s',
    message: '{{building}} biedt via de app geen catering of apparatuur aan.',
  },
  draft: {
    continue_one: 'Verder met {{count}} extra',
    continue_other: 'Verder met {{count}} extra’s',
    skip: 'Verder zonder extra’s',
    edit: 'Extra’s wijzigen',
    takenOver: 'Van je vrijgegeven boeking',
  },
  order: {
    submit_one: '{{count}} extra bestellen',
    submit_other: '{{count}} extra’s bestellen',
    submitEmpty: 'Bestellen',
    done: 'Extra’s aangevraagd',
  },
  edit: {
    title: 'Bestelling wijzigen',
    needsConfirmation: 'Na een wijziging bevestigt facilitair de bestelling opnieuw.',
    saved: 'Bestelling gewijzigd',
  },
  cancel: {
    action: 'Bestelling annuleren',
    title: 'Deze bestelling annuleren?',
    message: '{{order}} wordt niet geleverd.',
    confirm: 'Ja, annuleren',
    keep: 'Bestelling behouden',
    done: 'Bestelling geannuleerd',
  },
  locked: {
    title: 'Neem contact op met facilitair',
    message: 'Vanaf 2 uur voor levering kun je {{order}} niet meer in de app wijzigen.',
    sendMail: 'E-mail sturen',
  },
  orders: {
    title: 'Bestellingen',
    summary: '{{requestedCount}} te bevestigen · {{confirmedCount}} bevestigd',
    date: 'Datum',
    totals: 'Totalen van de dag',
    confirm: 'Bevestigen',
    confirmed: 'Bestelling bevestigd',
    emptyTitle: 'Geen bestellingen op deze dag',
    emptyMessage:
      'Extra’s verschijnen hier zodra iemand ze bestelt. Kies een andere datum om vooruit te kijken.',
  },
};
