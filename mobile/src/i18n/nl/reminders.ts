import type { Translations } from '../translations';

export const reminders: Translations['reminders'] = {
  body: {
    meetingEnding: 'Je vergadering eindigt om {{time}}.',
    checkInDue: 'Check in vóór {{time}}, anders wordt je boeking vrijgegeven.',
  },
  channels: {
    meetingEnding: 'Einde vergadering',
    checkInDue: 'Incheckherinneringen',
    notice: 'Boekingen en bezoekers',
  },
  offer: {
    title: 'Raak geen boeking kwijt',
    message: 'We herinneren je aan het inchecken en aan het einde van je vergadering.',
    accept: 'Aanzetten',
    decline: 'Niet nu',
  },
  view: 'Bekijken',
};
