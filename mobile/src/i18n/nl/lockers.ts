import type { Translations } from '../translations';

export const lockers: Translations['lockers'] = {
  title: 'Kluisjes',
  near: 'Vlak bij {{name}}',
  nearest: 'Het dichtstbij',
  freeOnFloor: '{{count}} vrij op deze verdieping',
  prompt: 'Kluisje nodig?',
  bookNearby: 'Kluisje in de buurt boeken',
  book: 'Boeken',
  bookByName: '{{name}} boeken',
  confirmTitle: '{{name}} boeken?',
  confirmMessage: 'Je kunt één kluisje per dag boeken.',
  confirm: 'Kluisje boeken',
  justTaken: 'Net door iemand anders geboekt, kies een ander kluisje',
  own: '{{name}} is van jou',
  returned: 'Je hebt {{name}} teruggegeven. Morgen kun je weer een kluisje boeken.',
  emptyTitle: 'Hier zijn geen kluisjes',
  emptyMessage: 'Probeer een andere verdieping.',
};
