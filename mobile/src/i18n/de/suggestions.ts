import type { Translations } from '../translations';

export const suggestions: Translations['suggestions'] = {
  choose: 'Wählen',
  book: 'Buchen',
  chooseOnMap: 'Auf Karte wählen',
  alternatives: 'Weitere Vorschläge',
  justTaken: 'Gerade vergeben. Das ist der nächstbeste Vorschlag.',
  earliest: 'Zu dieser Zeit ist kein Raum frei. Diese werden zuerst frei.',
  nothingNearby: 'Zu dieser Zeit ist sonst nichts frei.',
  favourite: {
    label: 'Favorit',
    add: 'Zu Favoriten hinzufügen',
    remove: 'Aus Favoriten entfernen',
  },
  reason: {
    favourite: 'Dein Lieblingsplatz',
    mostUsed: 'Dein üblicher Platz',
    nearTaken: 'Bei {{name}} (belegt)',
    near: 'Bei {{name}}',
    nearest: 'Nächstgelegener freier Platz',
    freeAllDay: 'Ganztägig frei',
    freeLater: 'Später frei',
  },
  desk: {
    bookNearby: 'Platz in der Nähe buchen',
    arrival: 'Ab {{time}}',
    emptyTitle: 'An diesem Tag ist kein Platz frei',
    emptyMessage: 'Wähle einen anderen Tag oder sieh auf der Karte nach.',
  },
  room: {
    people: 'Personen',
    peopleCount_one: '{{count}} Person',
    peopleCount_other: '{{count}} Personen',
    addDetails: 'Details ergänzen',
    emptyTitle: 'Kein Raum passt',
    emptyMessage: 'Versuch es mit weniger Personen oder weniger Ausstattung.',
  },
  conflict: {
    message: 'Titel, Extras und Gäste bleiben erhalten.',
    freeAt: '{{name}} ist frei um',
    otherTime: 'Andere Zeit',
    nearbyAt: 'Oder in der Nähe um {{time}}',
    nearby: 'Frei in der Nähe',
    submit: '{{name}} um {{time}} buchen',
  },
  extension: {
    continueAt: 'Um {{time}} in der Nähe weitermachen',
    decline: 'Wir hören pünktlich auf',
  },
};
