export const settings = {
  manager: 'Office manager',
  reminders: 'Reminders',
  notifications: {
    title: 'Notifications',
    granted: 'On',
    requestable: 'Off. Reminders appear only in the app.',
    denied: 'Off, so reminders appear only in the app. Turn them on in your phone’s settings.',
  },
  leadTime: {
    title: 'Meeting reminder',
    description: 'Time to wrap up, or to extend if the room is still free.',
    option: '{{value}} min before the end',
  },
  exactAlarms: {
    title: 'On-time reminders',
    description: 'Allow “Alarms & reminders” for Alcove, or Android may show them late.',
  },
  privacy: 'Privacy',
  shareLocation: {
    title: 'Share my location',
    description: 'Colleagues see the desk or room you booked today.',
  },
  appearance: 'Appearance',
  followPhone: 'Same as phone',
  theme: {
    title: 'Theme',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    title: 'Language',
    description: 'Also used for notifications and e-mail.',
  },
  signOut: {
    title: 'Sign out of Alcove?',
    message: 'Your bookings stay, but this phone stops reminding you of them.',
    confirm: 'Yes, sign out',
  },
  version: 'Alcove {{version}}',
  server: 'Server: {{address}}',
};
