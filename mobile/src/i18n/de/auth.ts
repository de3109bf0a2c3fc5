import type { Translations } from '../translations';

export const auth: Translations['auth'] = {
  tagline: 'Dein Platz im Büro',
  email: 'Geschäftliche E-Mail',
  emailPlaceholder: 'name@firma.de',
  emailRequired: 'Gib deine geschäftliche E-Mail-Adresse ein.',
  emailInvalid: 'Das sieht nicht wie eine E-Mail-Adresse aus.',
  password: 'Passwort',
  passwordRequired: 'Gib dein Passwort ein.',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  server: 'Serveradresse',
  changeServer: 'Server ändern, aktuell {{address}}',
  serverTitle: 'Der Server deiner Organisation',
  serverHint: 'Die Adresse steht in deiner Einladung. Sonst hilft dein Office-Management.',
  serverPlaceholder: 'buero.firma.de',
  serverInvalid: 'Gib eine sichere Adresse (https) ein, etwa buero.firma.de.',
  serverNotFound: 'Unter dieser Adresse antwortet kein Alcove-Server.',
  connect: 'Verbinden',
  noLicenceMessage: 'Dein Office-Management kann die Lizenz für {{organisation}} verlängern.',
  checkAgain: 'Erneut prüfen',
  sessionNotSaved: 'Dieses Handy konnte deine Anmeldung nicht speichern.',
};
