import type { Translations } from '../translations';

export const time: Translations['time'] = {
  date: 'Datum',
  start: 'Begin',
  end: 'Einde',
  now: 'Nu',
  today: 'Vandaag',
  tomorrow: 'Morgen',
  yesterday: 'Gisteren',
  allDay: 'Hele dag',
  minutes: '{{count}} min',
  hours_one: '{{count}} uur',
  hours_other: '{{count}} uur',
  hoursAndMinutes: '{{hours}} u {{minutes}} min',
  zone: '{{city}}-tijd',
};
