export const dashboard = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  bookRoom: 'Book room',
  bookDesk: 'Book desk',
  lockers: 'Lockers',
  emptyTitle: 'No bookings yet',
  emptyMessage: 'Everything you book will show up here.',
  nothingToday: 'Nothing booked today',
  nothingElseToday: 'Nothing else booked today',
};
