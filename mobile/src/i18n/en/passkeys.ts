export const passkeys = {
  "title": "Passkeys",
  "signIn": "Use a passkey",
  "emptyTitle": "No passkeys yet",
  "explanation": "With a passkey, you sign in with your face, fingerprint or screen lock instead of your password.",
  "unsupported": "You can’t add a passkey for this server on this phone.",
  "add": "Add a passkey",
  "name": "Passkey name",
  "nameRequired": "Enter a name, such as “Work phone”.",
  "passwordHint": "To confirm that it’s you.",
  "create": "Create passkey",
  "added": "Passkey added",
  "addedOn": "Added {{date}}",
  "lastUsedOn": "Last used {{date}}",
  "removeNamed": "Remove {{name}}",
  "removeTitle": "Remove this passkey?",
  "removeMessage": "“{{name}}” will no longer sign you in. Your password still works.",
  "remove": "Remove passkey",
  "removed": "Passkey removed",
  "failures": {
    "noPasskey": "No passkey found. Sign in with your password, then add one in Settings.",
    "alreadyExists": "This phone already has a passkey for your account.",
    "noProvider": "Set up a screen lock and a password manager on this phone first.",
    "failed": "This phone couldn’t use the passkey. Please try again."
  }
};
