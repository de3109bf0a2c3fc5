import type { Translations } from '../translations';

export const passkeys: Translations['passkeys'] = {
  title: 'Passkeys',
  signIn: 'Passkey gebruiken',
  emptyTitle: 'Nog geen passkeys',
  explanation:
    'Met een passkey log je in met je gezicht, vingerafdruk of schermvergrendeling in plaats van je wachtwoord.',
  unsupported: 'Op deze telefoon kun je geen passkey voor deze server toevoegen.',
  add: 'Passkey toevoegen',
  name: 'Naam van de passkey',
  nameRequired: 'Vul een naam in, zoals ‘Werktelefoon’.',
  passwordHint: 'Om te bevestigen dat jij het bent.',
  create: 'Passkey maken',
  added: 'Passkey toegevoegd',
  addedOn: 'Toegevoegd op {{date}}',
  lastUsedOn: 'Laatst gebruikt op {{date}}',
  removeNamed: '{{name}} verwijderen',
  removeTitle: 'Deze passkey verwijderen?',
  removeMessage: 'Met ‘{{name}}’ kun je niet meer inloggen. Je wachtwoord blijft werken.',
  remove: 'Passkey verwijderen',
  removed: 'Passkey verwijderd',
  failures: {
    noPasskey: 'Geen passkey gevonden. Log in met je wachtwoord en voeg er een toe bij Profiel.',
    alreadyExists: 'Deze telefoon heeft al een passkey voor je account.',
    noProvider: 'Stel eerst een schermvergrendeling en een wachtwoordbeheerder in.',
    failed: 'Deze telefoon kon de passkey niet gebruiken. Probeer het opnieuw.',
  },
};
