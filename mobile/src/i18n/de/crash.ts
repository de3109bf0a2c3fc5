import type { Translations } from '../translations';

export const crash: Translations['crash'] = {
  title: 'Etwas ist schiefgelaufen',
  message: 'Alcove konnte diese Seite nicht anzeigen. Deine Buchungen bleiben erhalten.',
  restart: 'Alcove neu starten',
  signOut: 'Abmelden und neu starten',
};
