import type { Translations } from '../translations';

export const lockers: Translations['lockers'] = {
  title: 'Schließfächer',
  near: 'Bei {{name}}',
  nearest: 'Am nächsten',
  freeOnFloor: '{{count}} frei auf dieser Etage',
  prompt: 'Brauchst du ein Schließfach?',
  bookNearby: 'Schließfach in der Nähe buchen',
  book: 'Buchen',
  bookByName: '{{name}} buchen',
  confirmTitle: '{{name}} buchen?',
  confirmMessage: 'Du kannst ein Schließfach pro Tag buchen.',
  confirm: 'Schließfach buchen',
  justTaken: 'Gerade vergeben, wähle ein anderes Schließfach',
  own: '{{name}} ist für dich gebucht',
  returned: 'Du hast {{name}} zurückgegeben. Morgen kannst du wieder ein Schließfach buchen.',
  emptyTitle: 'Keine Schließfächer',
  emptyMessage: 'Versuch es auf einer anderen Etage.',
};
