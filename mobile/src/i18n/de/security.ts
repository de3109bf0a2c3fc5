import type { Translations } from '../translations';

export const security: Translations['security'] = {
  title: 'Sicherheit',
  changePassword: 'Passwort ändern',
  changePasswordMessage: 'Deine anderen Geräte werden dabei abgemeldet.',
  currentPassword: 'Aktuelles Passwort',
  passwordIncorrect: 'Dieses Passwort stimmt nicht.',
  savePassword: 'Passwort speichern',
  passwordChanged: 'Passwort geändert',
  signOutOthers: 'Andere Geräte abmelden',
  signOutOthersTitle: 'Andere Geräte abmelden?',
  signOutOthersMessage:
    'Hier bleibst du angemeldet. Hast du ein Handy verloren, entferne auch seinen Passkey.',
  signOutOthersConfirm: 'Geräte abmelden',
  othersSignedOut: 'Deine anderen Geräte sind abgemeldet',
};
