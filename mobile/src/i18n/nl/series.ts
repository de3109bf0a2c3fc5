import type { Translations } from '../translations';

export const series: Translations['series'] = {
  repeat: 'Herhalen',
  once: 'Niet herhalen',
  weekly: 'Wekelijks, {{weekCount}} weken',
  partOfSeries: 'Onderdeel van een wekelijkse reeks',
  taken: 'Al bezet',
  replacement: 'Ander bureau',
  skipped: 'Valt af',
  freeOnAllDates_one: '{{name}} is op die datum vrij.',
  freeOnAllDates_other: '{{name}} is op alle {{count}} datums vrij.',
  freeOnOtherDates_one: '{{name}} is op de andere datum vrij.',
  freeOnOtherDates_other: '{{name}} is op de andere {{count}} datums vrij.',
  submit_one: '{{count}} datum boeken',
  submit_other: '{{count}} datums boeken',
  outcome: {
    booked: 'Geboekt',
    cancelled: 'Geannuleerd',
    notBooked: 'Niet geboekt',
    notCancelled: 'Niet geannuleerd',
  },
  summary: {
    booked: '{{count}} geboekt',
    cancelled: '{{count}} geannuleerd',
    notBooked: '{{count}} niet geboekt',
    notCancelled: '{{count}} niet geannuleerd',
  },
  cancel: {
    single: 'Alleen deze',
    following: 'Deze en alle volgende',
    done_one: '{{count}} boeking geannuleerd',
    done_other: '{{count}} boekingen geannuleerd',
  },
};
