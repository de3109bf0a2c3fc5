import type { Translations } from '../translations';

export const time: Translations['time'] = {
  date: 'Datum',
  start: 'Beginn',
  end: 'Ende',
  now: 'Jetzt',
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  allDay: 'Ganztägig',
  minutes: '{{count}} Min.',
  hours_one: '{{count}} Std.',
  hours_other: '{{count}} Std.',
  hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
  zone: 'Ortszeit {{city}}',
};
