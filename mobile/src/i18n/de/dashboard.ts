import type { Translations } from '../translations';

export const dashboard: Translations['dashboard'] = {
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
  bookRoom: 'Raum buchen',
  bookDesk: 'Platz buchen',
  lockers: 'Fächer',
  emptyTitle: 'Noch keine Buchungen',
  emptyMessage: 'Hier erscheint alles, was du buchst.',
  nothingToday: 'Heute nichts gebucht',
  nothingElseToday: 'Heute sonst nichts gebucht',
};
