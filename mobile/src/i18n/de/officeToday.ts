import type { Translations } from '../translations';

export const officeToday: Translations['officeToday'] = {
  title: 'Heute im Büro',
  visitors: '{{expectedCount}} erwartet · {{arrivedCount}} im Haus',
  occupancy: 'Aktuelle Auslastung',
  percentage: '{{value}}\u00a0%',
  taken: {
    desk_one: '{{takenCount}} von {{count}} Platz belegt',
    desk_other: '{{takenCount}} von {{count}} Plätzen belegt',
    room_one: '{{takenCount}} von {{count}} Raum belegt',
    room_other: '{{takenCount}} von {{count}} Räumen belegt',
  },
  counts: { occupied: '{{value}} besetzt', booked: '{{value}} gebucht', free: '{{value}} frei' },
  sensors_one:
    '„Besetzt“ heißt, dass ein Sensor jemanden erkennt, ob gebucht oder nicht. {{count}} Sensor ist aktiv.',
  sensors_other:
    '„Besetzt“ heißt, dass ein Sensor jemanden erkennt, ob gebucht oder nicht. {{count}} Sensoren sind aktiv.',
  noSensors: 'Es sind keine Sensoren aktiv, daher beruhen diese Zahlen nur auf Buchungen.',
  noSpacesTitle: 'Noch keine Räume oder Plätze',
  noSpacesMessage: 'Die Auslastung erscheint, sobald dieses Gebäude Räume oder Plätze hat.',
};
