import type { Translations } from '../translations';

export const auth: Translations['auth'] = {
  tagline: 'Jouw plek op kantoor',
  email: 'Zakelijk e-mailadres',
  emailPlaceholder: 'naam@bedrijf.nl',
  emailRequired: 'Vul je zakelijke e-mailadres in.',
  emailInvalid: 'Dit lijkt geen e-mailadres.',
  password: 'Wachtwoord',
  passwordRequired: 'Vul je wachtwoord in.',
  signIn: 'Inloggen',
  signOut: 'Uitloggen',
  server: 'Serveradres',
  changeServer: 'Server wijzigen, nu {{address}}',
  serverTitle: 'De server van je organisatie',
  serverHint: 'Het staat in je uitnodiging, of vraag het je officemanager.',
  serverPlaceholder: 'kantoor.bedrijf.nl',
  serverInvalid: 'Vul een beveiligd adres (https) in, zoals kantoor.bedrijf.nl.',
  serverNotFound: 'Op dit adres antwoordt geen Alcove-server.',
  connect: 'Verbinden',
  noLicenceMessage: 'Vraag je officemanager om de licentie van {{organisation}} te verlengen.',
  checkAgain: 'Opnieuw controleren',
  sessionNotSaved: 'Deze telefoon kon je login niet onthouden.',
};
