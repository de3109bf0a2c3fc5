import type { Translations } from '../translations';

export const lockers: Translations['lockers'] = {
  title: 'Kluisjes',
  near: 'Dicht bij {{name}}',
  nearest: 'Dichtstbijzijnde vrije',
  freeOnFloor: '{{count}} vrij op deze verdieping',
  prompt: 'Kluisje nodig?',
  bookNearby: 'Boek een kluisje in de buurt',
  book: 'Boek',
  bookByName: 'Boek {{name}}',
  confirmTitle: '{{name}} boeken?',
  confirmMessage: 'Je kunt één kluisje per dag boeken.',
  confirm: 'Kluisje boeken',
  justTaken: 'Net geboekt, kies een ander kluisje',
  own: '{{name}} is van jou',
  returned: 'Je hebt {{name}} teruggegeven. Morgen kun je weer een kluisje boeken.',
  emptyTitle: 'Hier zijn geen kluisjes',
  emptyMessage: 'Probeer een andere verdieping.',
};
