import type { Translations } from '../translations';

export const appStatus: Translations['appStatus'] = {
  offline: 'Offline, nur Ansicht',
  updatedAt: 'Stand {{time}}',
  notFoundTitle: 'Hier gibt es nichts',
  notFoundMessage: 'Dieser Link ist vielleicht veraltet.',
  goHome: 'Zur Startseite',
};
