export const demoUsers = {
  employee: { email: 'maya@example.org' },
  newEmployee: { email: 'new@example.org' },
  manager: { email: 'manager@example.org' },
  unlicensed: { email: 'unlicensed@example.org' },
};

/** Tuesday 12 January, 09:50 in Amsterdam. The demo bookings are laid out around it. */
export const demoStartTime = '2027-01-12T08:50:00Z';
