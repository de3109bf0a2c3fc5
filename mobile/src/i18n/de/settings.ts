import type { Translations } from '../translations';

export const settings: Translations['settings'] = {
  manager: 'Office-Management',
  reminders: 'Erinnerungen',
  notifications: {
    title: 'Mitteilungen',
    granted: 'An',
    requestable: 'Aus. Erinnerungen erscheinen nur in der App.',
    denied: 'Aus. Erinnerungen gibt es nur in der App. Ändere das in den Handy-Einstellungen.',
  },
  leadTime: {
    title: 'Meeting-Erinnerung',
    description: 'Zeit zum Abschließen oder zum Verlängern, wenn der Raum noch frei ist.',
    option: '{{value}} Min. vor dem Ende',
  },
  exactAlarms: {
    title: 'Pünktlich erinnern',
    description: 'Erlaube „Wecker und Erinnerungen“ für Alcove, sonst zeigt Android sie eventuell verspätet.',
  },
  privacy: 'Privatsphäre',
  shareLocation: {
    title: 'Standort teilen',
    description: 'Andere sehen, welchen Platz oder Raum du heute gebucht hast.',
  },
  appearance: 'Darstellung',
  followPhone: 'Wie auf dem Handy',
  theme: {
    title: 'Design',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: {
    title: 'Sprache',
    description: 'Gilt auch für Mitteilungen und E-Mails.',
  },
  signOut: {
    title: 'Von Alcove abmelden?',
    message: 'Deine Buchungen bleiben bestehen, aber dieses Handy erinnert dich nicht mehr daran.',
    confirm: 'Ja, abmelden',
  },
  version: 'Alcove {{version}}',
  server: 'Server: {{address}}',
};
