import type { Translations } from '../translations';

export const discard: Translations['discard'] = {
  title: 'Wijzigingen weggooien?',
  message: 'Wat je hebt ingevuld, is niet opgeslagen.',
  confirm: 'Weggooien',
  keep: 'Verder bewerken',
};
