import type { Translations } from '../translations';

export const settings: Translations['settings'] = {
  manager: 'Officemanager',
  reminders: 'Herinneringen',
  notifications: {
    title: 'Meldingen',
    granted: 'Aan',
    requestable: 'Uit. Herinneringen zie je alleen in de app.',
    denied:
      'Uit, dus herinneringen zie je alleen in de app. Zet meldingen aan in de instellingen van je telefoon.',
  },
  leadTime: {
    title: 'Vergaderherinnering',
    description: 'Tijd om af te ronden, of te verlengen als de ruimte nog vrij is.',
    option: '{{value}} min voor het einde',
  },
  exactAlarms: {
    title: 'Herinneringen op tijd',
    description: 'Sta ‘Wekkers en herinneringen’ toe voor Alcove, anders toont Android ze soms te laat.',
  },
  privacy: 'Privacy',
  shareLocation: {
    title: 'Mijn locatie delen',
    description: 'Collega’s zien welk bureau of welke ruimte je vandaag hebt geboekt.',
  },
  appearance: 'Weergave',
  followPhone: 'Zoals op telefoon',
  theme: {
    title: 'Thema',
    light: 'Licht',
    dark: 'Donker',
  },
  language: {
    title: 'Taal',
    description: 'Geldt ook voor meldingen en e-mail.',
  },
  signOut: {
    title: 'Uitloggen bij Alcove?',
    message: 'Je boekingen blijven staan, maar deze telefoon herinnert je er niet meer aan.',
    confirm: 'Ja, uitloggen',
  },
  version: 'Alcove {{version}}',
  server: 'Server: {{address}}',
};
