import type { Translations } from '../translations';

export const dashboard: Translations['dashboard'] = {
  greeting: {
    morning: 'Goedemorgen, {{name}}',
    afternoon: 'Goedemiddag, {{name}}',
    evening: 'Goedenavond, {{name}}',
  },
  bookRoom: 'Ruimte boeken',
  bookDesk: 'Bureau boeken',
  lockers: 'Kluisjes',
  emptyTitle: 'Nog geen boekingen',
  emptyMessage: 'Hier zie je straks alles wat je boekt.',
  nothingToday: 'Vandaag niets geboekt',
  nothingElseToday: 'Vandaag verder niets geboekt',
};
