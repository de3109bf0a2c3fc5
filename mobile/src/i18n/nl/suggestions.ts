import type { Translations } from '../translations';

export const suggestions: Translations['suggestions'] = {
  choose: 'Kiezen',
  book: 'Boeken',
  chooseOnMap: 'Kies op de kaart',
  alternatives: 'Andere opties',
  justTaken: 'Net door iemand anders geboekt. Dit is de beste optie die nog vrij is.',
  earliest: 'Op dat moment is er geen ruimte vrij. Deze komen het eerst vrij.',
  nothingNearby: 'Op dat moment is er verder niets vrij.',
  favourite: {
    label: 'Favoriet',
    add: 'Toevoegen aan favorieten',
    remove: 'Verwijderen uit favorieten',
  },
  reason: {
    favourite: 'Je favoriete bureau',
    mostUsed: 'Je gebruikelijke bureau',
    nearTaken: 'Vlak bij {{name}}, dat bezet is',
    near: 'Vlak bij {{name}}',
    nearest: 'Dichtstbijzijnde vrije bureau',
    freeAllDay: 'De hele dag vrij',
    freeLater: 'Later vrij',
  },
  desk: {
    bookNearby: 'Bureau in de buurt boeken',
    arrival: 'Vanaf {{time}}',
    emptyTitle: 'Die dag is er geen bureau vrij',
    emptyMessage: 'Kies een andere dag of kijk op de kaart.',
  },
  room: {
    people: 'Personen',
    peopleCount_one: '{{count}} persoon',
    peopleCount_other: '{{count}} personen',
    addDetails: 'Meer details',
    emptyTitle: 'Geen geschikte ruimte',
    emptyMessage: 'Probeer minder personen of minder voorzieningen.',
  },
  conflict: {
    message: 'Je titel, extra’s en bezoekers blijven bewaard.',
    freeAt: '{{name}} is vrij om',
    otherTime: 'Andere tijd',
    nearbyAt: 'Of in de buurt om {{time}}',
    nearby: 'Vrij in de buurt',
    submit: '{{name}} boeken om {{time}}',
  },
  extension: {
    continueAt: 'Ga om {{time}} verder in de buurt',
    decline: 'We ronden op tijd af',
  },
};
