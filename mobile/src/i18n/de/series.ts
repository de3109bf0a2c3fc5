import type { Translations } from '../translations';

export const series: Translations['series'] = {
  repeat: 'Wiederholen',
  once: 'Einmalig',
  weekly: 'Wöchentlich, {{weekCount}} Wochen',
  partOfSeries: 'Teil einer wöchentlichen Serie',
  taken: 'Schon belegt',
  replacement: 'Anderer Platz',
  skipped: 'Entfällt',
  freeOnAllDates_one: '{{name}} ist an diesem Termin frei.',
  freeOnAllDates_other: '{{name}} ist an allen {{count}} Terminen frei.',
  freeOnOtherDates_one: '{{name}} ist am anderen Termin frei.',
  freeOnOtherDates_other: '{{name}} ist an den anderen {{count}} Terminen frei.',
  submit_one: '{{count}} Termin buchen',
  submit_other: '{{count}} Termine buchen',
  outcome: {
    booked: 'Gebucht',
    cancelled: 'Storniert',
    notBooked: 'Nicht gebucht',
    notCancelled: 'Nicht storniert',
  },
  summary: {
    booked: '{{count}} gebucht',
    cancelled: '{{count}} storniert',
    notBooked: '{{count}} nicht gebucht',
    notCancelled: '{{count}} nicht storniert',
  },
  cancel: {
    single: 'Nur diese',
    following: 'Diese und alle folgenden',
    done_one: '{{count}} Buchung storniert',
    done_other: '{{count}} Buchungen storniert',
  },
};
