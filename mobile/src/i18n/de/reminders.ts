import type { Translations } from '../translations';

export const reminders: Translations['reminders'] = {
  body: {
    meetingEnding: 'Dein Meeting endet um {{time}}.',
    checkInDue: 'Bitte vor {{time}} einchecken, sonst wird deine Buchung freigegeben.',
  },
  channels: {
    meetingEnding: 'Meeting-Ende',
    checkInDue: 'Check-in-Erinnerungen',
    notice: 'Buchungen und Gäste',
  },
  offer: {
    title: 'Keine Buchung verlieren',
    message: 'Lass dich ans Einchecken und ans Ende deines Meetings erinnern.',
    accept: 'Aktivieren',
    decline: 'Jetzt nicht',
  },
  view: 'Ansehen',
};
