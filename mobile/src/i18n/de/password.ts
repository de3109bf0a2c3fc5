import type { Translations } from '../translations';

export const password: Translations['password'] = {
  forgot: 'Neu oder Passwort vergessen?',
  title: 'Passwort festlegen',
  requestTitle: 'Code anfordern',
  requestMessage: 'Per E-Mail erhältst du einen Einmalcode, damit nur du dein Passwort festlegen kannst.',
  sendCode: 'Code senden',
  haveCode: 'Ich habe einen Code',
  resetTitle: 'Wähle ein Passwort',
  codeMailed: 'Wenn es für {{email}} ein Konto gibt, ist ein Code unterwegs. Er gilt 30 Minuten.',
  codeIssued: 'Gib den Code ein, den du für {{email}} bekommen hast.',
  code: 'Code',
  codePlaceholder: 'XXXX-XXXX',
  codeRequired: 'Gib deinen Code ein.',
  resendCode: 'Neuen Code senden',
  codeResent: 'Verwende den Code aus der neuesten E-Mail.',
  new: 'Neues Passwort',
  newHint: 'Mindestens 10 Zeichen, am besten mehrere Wörter.',
  saveAndSignIn: 'Speichern und anmelden',
};
