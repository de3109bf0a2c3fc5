import type { Translations } from '../translations';

export const officeToday: Translations['officeToday'] = {
  title: 'Vandaag op kantoor',
  visitors: '{{expectedCount}} verwacht · {{arrivedCount}} aanwezig',
  occupancy: 'Bezetting op dit moment',
  percentage: '{{value}}%',
  taken: {
    desk_one: '{{takenCount}} van {{count}} bureau bezet',
    desk_other: '{{takenCount}} van {{count}} bureaus bezet',
    room_one: '{{takenCount}} van {{count}} ruimte bezet',
    room_other: '{{takenCount}} van {{count}} ruimtes bezet',
  },
  counts: { occupied: '{{value}} in gebruik', booked: '{{value}} geboekt', free: '{{value}} vrij' },
  sensors_one:
    '‘In gebruik’ betekent dat een sensor iemand waarneemt, geboekt of niet. Er is {{count}} sensor actief.',
  sensors_other:
    '‘In gebruik’ betekent dat een sensor iemand waarneemt, geboekt of niet. Er zijn {{count}} sensoren actief.',
  noSensors: 'Er zijn geen sensoren actief, dus deze cijfers komen alleen uit boekingen.',
  noSpacesTitle: 'Nog geen ruimtes of bureaus',
  noSpacesMessage: 'De bezetting verschijnt zodra dit gebouw ruimtes of bureaus heeft.',
};
