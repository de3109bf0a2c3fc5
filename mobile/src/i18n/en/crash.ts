export const crash = {
  title: 'Something went wrong',
  message: 'Alcove couldn’t show this screen. Your bookings are safe.',
  restart: 'Restart Alcove',
  signOut: 'Sign out and restart',
};
