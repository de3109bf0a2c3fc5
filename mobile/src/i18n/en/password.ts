export const password = {
  "forgot": "First time, or forgot your password?",
  "title": "Set your password",
  "requestTitle": "First, get a code",
  "requestMessage": "We’ll e-mail you a one-time code, so that only you can choose your password.",
  "sendCode": "Send me a code",
  "haveCode": "I have a code",
  "resetTitle": "Choose a password",
  "codeMailed": "If {{email}} has an account, a code is on its way. It works for 30 minutes.",
  "codeIssued": "Enter the code you were given for {{email}}.",
  "code": "Code",
  "codePlaceholder": "XXXX-XXXX",
  "codeRequired": "Enter your code.",
  "resendCode": "Send a new code",
  "codeResent": "Use the code in the newest e-mail.",
  "new": "New password",
  "newHint": "At least 10 characters. A few words work well.",
  "saveAndSignIn": "Save and sign in"
};
