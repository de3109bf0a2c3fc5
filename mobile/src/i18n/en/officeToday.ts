export const officeToday = {
  title: 'Office today',
  visitors: '{{expectedCount}} expected · {{arrivedCount}} on site',
  occupancy: 'Occupancy right now',
  percentage: '{{value}}%',
  taken: {
    desk_one: '{{takenCount}} of {{count}} desk taken',
    desk_other: '{{takenCount}} of {{count}} desks taken',
    room_one: '{{takenCount}} of {{count}} room taken',
    room_other: '{{takenCount}} of {{count}} rooms taken',
  },
  counts: { occupied: '{{value}} in use', booked: '{{value}} booked', free: '{{value}} free' },
  sensors_one: '“In use” means that a sensor detects someone, booked or not. {{count}} sensor is reporting.',
  sensors_other:
    '“In use” means that a sensor detects someone, booked or not. {{count}} sensors are reporting.',
  noSensors: 'No sensors are reporting, so these numbers come from bookings only.',
  noSpacesTitle: 'No rooms or desks yet',
  noSpacesMessage: 'Occupancy appears once rooms or desks have been added to this building.',
};
