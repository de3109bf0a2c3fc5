import type { Translations } from '../translations';

export const common: Translations['common'] = {
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  edit: 'Ändern',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  loading: 'Wird geladen',
  clearSearch: 'Suche löschen',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  increase: 'Mehr: {{label}}',
  decrease: 'Weniger: {{label}}',
  showOnMap: 'Auf Karte zeigen',
  loadFailedTitle: 'Laden fehlgeschlagen',
  notFoundTitle: 'Nicht gefunden',
  goBack: 'Zurückgehen',
  offlineTitle: 'Du bist offline',
  offlineMessage: 'Das wird geladen, sobald du wieder online bist.',
};
