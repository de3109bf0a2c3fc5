import type { Translations } from '../translations';

export const common: Translations['common'] = {
  add: 'Toevoegen',
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  done: 'Klaar',
  edit: 'Wijzigen',
  retry: 'Opnieuw proberen',
  save: 'Opslaan',
  loading: 'Bezig met laden',
  clearSearch: 'Zoekopdracht wissen',
  showPassword: 'Wachtwoord tonen',
  hidePassword: 'Wachtwoord verbergen',
  increase: 'Meer: {{label}}',
  decrease: 'Minder: {{label}}',
  showOnMap: 'Toon op kaart',
  loadFailedTitle: 'Laden is niet gelukt',
  notFoundTitle: 'Niet gevonden',
  goBack: 'Ga terug',
  offlineTitle: 'Je bent offline',
  offlineMessage: 'Dit wordt geladen zodra je weer online bent.',
};
