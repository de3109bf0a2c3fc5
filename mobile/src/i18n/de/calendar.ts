import type { Translations } from '../translations';

export const calendar: Translations['calendar'] = {
  sectionTitle: 'Kalender',
  title: 'Kalender-Abo',
  summary: 'Für Outlook, Google oder Apple',
  create: {
    title: 'Buchungen in deinem Kalender',
    message:
      'Erstelle eine private Adresse und füge sie Outlook, Google oder Apple Kalender hinzu. Sie bleibt von selbst aktuell.',
    action: 'Adresse erstellen',
  },
  active: {
    title: 'Dein Abo ist aktiv',
    message: 'Die Adresse lässt sich nicht erneut anzeigen. Ersetze sie, falls du sie verloren hast.',
  },
  address: {
    title: 'Deine private Adresse',
    warning: 'Du siehst sie nur einmal. Wer sie kennt, kann deine Buchungen samt Titeln lesen.',
    copy: 'Adresse kopieren',
    copied: 'Adresse kopiert',
    subscribe: 'Hier abonnieren',
    noCalendarApp: 'Keine App auf diesem Handy kann das abonnieren. Kopiere stattdessen die Adresse.',
  },
  instructions: {
    title: 'So fügst du sie hinzu',
    outlook: {
      name: 'Outlook',
      steps:
        'Wähle in Outlook im Web „Kalender hinzufügen“, dann „Aus dem Internet abonnieren“, und füge die Adresse ein.',
    },
    google: {
      name: 'Google Kalender',
      steps: 'Wähle am Computer + neben „Weitere Kalender“, dann „Per URL“, und füge die Adresse ein.',
    },
    apple: {
      name: 'Apple Kalender',
      steps: 'Tippe am iPhone auf „Hier abonnieren“. Wähle am Mac „Ablage“, dann „Neues Kalenderabonnement“.',
    },
    delay: 'Es kann einige Stunden dauern, bis dein Kalender eine Änderung zeigt.',
  },
  replace: {
    action: 'Adresse ersetzen',
    title: 'Adresse ersetzen?',
    message: 'Die bisherige funktioniert dann nicht mehr. Füge danach die neue deinen Kalendern hinzu.',
    confirm: 'Ersetzen',
  },
  revoke: {
    action: 'Abo ausschalten',
    title: 'Abo ausschalten?',
    message:
      'Die Adresse funktioniert dann nicht mehr, und deine Kalender werden nicht mehr aktualisiert. Deine Buchungen bleiben.',
    confirm: 'Ausschalten',
    done: 'Kalender-Abo ausgeschaltet',
  },
};
