import type { Translations } from '../translations';

export const security: Translations['security'] = {
  title: 'Beveiliging',
  changePassword: 'Wachtwoord wijzigen',
  changePasswordMessage: 'Je andere apparaten worden ook uitgelogd.',
  currentPassword: 'Huidig wachtwoord',
  passwordIncorrect: 'Dit wachtwoord klopt niet.',
  savePassword: 'Wachtwoord opslaan',
  passwordChanged: 'Wachtwoord gewijzigd',
  signOutOthers: 'Andere apparaten uitloggen',
  signOutOthersTitle: 'Andere apparaten uitloggen?',
  signOutOthersMessage:
    'Hier blijf je ingelogd. Ben je een telefoon kwijt, verwijder dan ook de passkey ervan.',
  signOutOthersConfirm: 'Apparaten uitloggen',
  othersSignedOut: 'Je andere apparaten zijn uitgelogd',
};
