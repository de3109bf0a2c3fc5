import type { Translations } from '../translations';

export const appStatus: Translations['appStatus'] = {
  offline: 'Offline, alleen lezen',
  updatedAt: 'Stand {{time}}',
  notFoundTitle: 'Hier is niets te vinden',
  notFoundMessage: 'Deze link is misschien verouderd.',
  goHome: 'Naar Start',
};
