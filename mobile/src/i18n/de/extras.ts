import type { Translations } from '../translations';

export const extras: Translations['extras'] = {
  title: 'Extras',
  add: 'Extras hinzufügen',
  addHint: 'Catering, Audio und Video',
  addItem: '{{name}} hinzufügen',
  perUnit: 'pro {{unit}}',
  deliverAt: 'Lieferung um',
  deliverItemAt: '{{name}} liefern um',
  delivery: 'Lieferung {{time}}',
  deliveryRange: 'Wähle eine Zeit von {{start}} bis {{end}}.',
  changeRule: 'Du kannst Extras bis 2 Stunden vor der Lieferung ändern.',
  kinds: {
    catering: 'Catering',
    av: 'Audio und Video',
  },
  status: {
    requested: 'Angefragt',
    confirmed: 'Bestätigt',
    cancelled: 'Storniert',
    cancelledLate: 'Kurzfristig storniert',
  },
  empty: {
    title: 'Hier gibt es keine Extras',
    message: '{{building}} bietet über die App weder Catering noch Technik an.',
  },
  draft: {
    continue_one: 'Weiter mit {{count}} Extra',
    continue_other: 'Weiter mit {{count}} Extras',
    skip: 'Weiter ohne Extras',
    edit: 'Extras ändern',
    takenOver: 'Aus deiner freigegebenen Buchung',
  },
  order: {
    submit_one: '{{count}} Extra bestellen',
    submit_other: '{{count}} Extras bestellen',
    submitEmpty: 'Bestellen',
    done: 'Extras angefragt',
  },
  edit: {
    title: 'Bestellung ändern',
    needsConfirmation: 'Nach einer Änderung bestätigt das Facility-Team die Bestellung erneut.',
    saved: 'Bestellung geändert',
  },
  cancel: {
    action: 'Bestellung stornieren',
    title: 'Diese Bestellung stornieren?',
    message: '{{order}} wird nicht geliefert.',
    confirm: 'Ja, stornieren',
    keep: 'Bestellung behalten',
    done: 'Bestellung storniert',
  },
  locked: {
    title: 'Frag das Facility-Team',
    message:
      'Ab 2 Stunden vor der Lieferung lässt sich die Bestellung ({{order}}) nicht mehr in der App ändern.',
    sendMail: 'E-Mail senden',
  },
  orders: {
    title: 'Bestellungen',
    summary: '{{requestedCount}} offen · {{confirmedCount}} bestätigt',
    date: 'Datum',
    totals: 'Tagesübersicht',
    confirm: 'Bestätigen',
    confirmed: 'Bestellung bestätigt',
    emptyTitle: 'Keine Bestellungen an diesem Tag',
    emptyMessage:
      'Extras erscheinen hier, sobald jemand sie bestellt. Wähle ein anderes Datum, um vorauszuschauen.',
  },
};
