export const calendar = {
  sectionTitle: 'Calendar',
  title: 'Calendar feed',
  summary: 'For Outlook, Google or Apple',
  create: {
    title: 'Bookings in your calendar',
    message:
      'Create a private address and add it to Outlook, Google or Apple Calendar. It stays up to date by itself.',
    action: 'Create address',
  },
  active: {
    title: 'Your feed is on',
    message: 'The address can’t be shown again. If you’ve lost it, replace it.',
  },
  address: {
    title: 'Your private address',
    warning: 'You see it only once. Anyone who has it can read your bookings and their titles.',
    copy: 'Copy address',
    copied: 'Address copied',
    subscribe: 'Subscribe on this phone',
    noCalendarApp: 'No app on this phone can subscribe. Copy the address instead.',
  },
  instructions: {
    title: 'How to add it',
    outlook: {
      name: 'Outlook',
      steps: 'In Outlook on the web, choose Add calendar, then Subscribe from web, and paste the address.',
    },
    google: {
      name: 'Google Calendar',
      steps: 'On a computer, choose + beside Other calendars, then From URL, and paste the address.',
    },
    apple: {
      name: 'Apple Calendar',
      steps:
        'On an iPhone, tap Subscribe on this phone. On a Mac, choose File, then New Calendar Subscription.',
    },
    delay: 'Your calendar can take several hours to show a change.',
  },
  replace: {
    action: 'Replace address',
    title: 'Replace the address?',
    message: 'The current one stops working. Add the new one to your calendars afterwards.',
    confirm: 'Replace',
  },
  revoke: {
    action: 'Turn off feed',
    title: 'Turn off the feed?',
    message: 'The address stops working, and your calendars get no more updates. Your bookings stay.',
    confirm: 'Turn off',
    done: 'Calendar feed turned off',
  },
};
