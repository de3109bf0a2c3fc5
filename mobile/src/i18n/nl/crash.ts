import type { Translations } from '../translations';

export const crash: Translations['crash'] = {
  title: 'Er ging iets mis',
  message: 'Alcove kon dit scherm niet tonen. Je boekingen zijn veilig.',
  restart: 'Alcove opnieuw starten',
  signOut: 'Uitloggen en opnieuw starten',
};
