import type { Translations } from '../translations';

export const password: Translations['password'] = {
  forgot: 'Nieuw of wachtwoord vergeten?',
  title: 'Wachtwoord instellen',
  requestTitle: 'Vraag een code aan',
  requestMessage: 'We mailen je een eenmalige code, zodat alleen jij je wachtwoord kunt kiezen.',
  sendCode: 'Stuur me een code',
  haveCode: 'Ik heb een code',
  resetTitle: 'Kies een wachtwoord',
  codeMailed: 'Als {{email}} een account heeft, is er een code onderweg. Die is 30 minuten geldig.',
  codeIssued: 'Vul de code in die je voor {{email}} hebt gekregen.',
  code: 'Code',
  codePlaceholder: 'XXXX-XXXX',
  codeRequired: 'Vul je code in.',
  resendCode: 'Stuur een nieuwe code',
  codeResent: 'Gebruik de code uit de nieuwste e-mail.',
  new: 'Nieuw wachtwoord',
  newHint: 'Minstens 10 tekens, bijvoorbeeld een paar woorden.',
  saveAndSignIn: 'Opslaan en inloggen',
};
