import type { Translations } from '../translations';

export const passkeys: Translations['passkeys'] = {
  title: 'Passkeys',
  signIn: 'Passkey verwenden',
  emptyTitle: 'Noch keine Passkeys',
  explanation:
    'Mit einem Passkey meldest du dich per Gesicht, Fingerabdruck oder Displaysperre statt mit deinem Passwort an.',
  unsupported: 'Auf diesem Handy kannst du keinen Passkey für diesen Server hinzufügen.',
  add: 'Passkey hinzufügen',
  name: 'Name des Passkeys',
  nameRequired: 'Gib einen Namen ein, etwa „Diensthandy“.',
  passwordHint: 'Zur Bestätigung, dass du es bist.',
  create: 'Passkey erstellen',
  added: 'Passkey hinzugefügt',
  addedOn: 'Erstellt am {{date}}',
  lastUsedOn: 'Zuletzt genutzt am {{date}}',
  removeNamed: '{{name}} entfernen',
  removeTitle: 'Diesen Passkey entfernen?',
  removeMessage: 'Mit „{{name}}“ kannst du dich nicht mehr anmelden. Dein Passwort gilt weiter.',
  remove: 'Passkey entfernen',
  removed: 'Passkey entfernt',
  failures: {
    noPasskey: 'Kein Passkey gefunden. Melde dich mit deinem Passwort an und füge im Profil einen hinzu.',
    alreadyExists: 'Dieses Handy hat schon einen Passkey für dein Konto.',
    noProvider: 'Richte zuerst eine Displaysperre und einen Passwortmanager ein.',
    failed: 'Dieses Handy konnte den Passkey nicht verwenden. Versuch es noch einmal.',
  },
};
