export const reminders = {
  body: {
    meetingEnding: 'Your meeting ends at {{time}}.',
    checkInDue: 'Check in before {{time}}, or your booking is released.',
  },
  channels: {
    meetingEnding: 'Meeting ending',
    checkInDue: 'Check-in reminders',
    notice: 'Bookings and visitors',
  },
  offer: {
    title: 'Never lose a booking',
    message: 'Get a reminder to check in, and one before your meeting ends.',
    accept: 'Turn on',
    decline: 'Not now',
  },
  view: 'View',
};
