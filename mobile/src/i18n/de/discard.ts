import type { Translations } from '../translations';

export const discard: Translations['discard'] = {
  title: 'Änderungen verwerfen?',
  message: 'Deine Eingaben sind nicht gespeichert.',
  confirm: 'Verwerfen',
  keep: 'Weiter bearbeiten',
};
