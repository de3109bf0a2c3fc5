import type { Translations } from '../translations';

export const calendar: Translations['calendar'] = {
  sectionTitle: 'Agenda',
  title: 'Agenda-abonnement',
  summary: 'Voor Outlook, Google of Apple',
  create: {
    title: 'Boekingen in je agenda',
    message:
      'Maak een privéadres en voeg het toe aan Outlook, Google of Apple Agenda. Het blijft vanzelf actueel.',
    action: 'Adres maken',
  },
  active: {
    title: 'Je abonnement staat aan',
    message: 'Het adres kan niet opnieuw worden getoond. Ben je het kwijt, vervang het dan.',
  },
  address: {
    title: 'Je privéadres',
    warning: 'Je ziet het maar één keer. Iedereen die het heeft, kan je boekingen en hun titels lezen.',
    copy: 'Adres kopiëren',
    copied: 'Adres gekopieerd',
    subscribe: 'Abonneren op deze telefoon',
    noCalendarApp: 'Geen app op deze telefoon kan zich abonneren. Kopieer het adres.',
  },
  instructions: {
    title: 'Zo voeg je het toe',
    outlook: {
      name: 'Outlook',
      steps: 'Kies in Outlook op het web Agenda toevoegen, dan Abonneren via internet, en plak het adres.',
    },
    google: {
      name: 'Google Agenda',
      steps: 'Kies op een computer + naast Andere agenda’s, dan Via URL, en plak het adres.',
    },
    apple: {
      name: 'Apple Agenda',
      steps:
        'Tik op een iPhone op Abonneren op deze telefoon. Kies op een Mac Archief, dan Nieuw agenda-abonnement.',
    },
    delay: 'Het kan enkele uren duren voordat je agenda een wijziging toont.',
  },
  replace: {
    action: 'Adres vervangen',
    title: 'Adres vervangen?',
    message: 'Het huidige adres werkt dan niet meer. Voeg daarna het nieuwe toe aan je agenda’s.',
    confirm: 'Vervangen',
  },
  revoke: {
    action: 'Abonnement uitzetten',
    title: 'Abonnement uitzetten?',
    message:
      'Het adres werkt dan niet meer en je agenda’s worden niet meer bijgewerkt. Je boekingen blijven staan.',
    confirm: 'Uitzetten',
    done: 'Agenda-abonnement uitgezet',
  },
};
