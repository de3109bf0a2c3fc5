import { preventDetailBreaks } from './text';

it.each([
  ['2 visitors', '2\u00a0visitors'],
  ['Floor 2', 'Floor\u00a02'],
  ['Dune · 2 visitors', 'Dune\u00a0· 2\u00a0visitors'],
  ['Check in by 09:15', 'Check in by 09:15'],
])('prevents awkward line breaks in "%s"', (details, expected) => {
  expect(preventDetailBreaks(details)).toBe(expected);
});
