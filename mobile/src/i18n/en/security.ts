export const security = {
  title: 'Security',
  changePassword: 'Change password',
  changePasswordMessage: 'This also signs out your other devices.',
  currentPassword: 'Current password',
  passwordIncorrect: 'That password isn’t right.',
  savePassword: 'Save password',
  passwordChanged: 'Password changed',
  signOutOthers: 'Sign out other devices',
  signOutOthersTitle: 'Sign out other devices?',
  signOutOthersMessage: 'You stay signed in here. If you’ve lost a phone, remove its passkey too.',
  signOutOthersConfirm: 'Sign them out',
  othersSignedOut: 'Your other devices are signed out',
};
