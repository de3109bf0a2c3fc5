import type { Schemas } from '@/types/api';

import { groupVisitorsByDay } from './visitorList';

const yesterday = '2027-01-11T09:00:00Z';

it.each([
  ['is still on site', { status: 'arrived', arrivedAt: yesterday }, '2027-01-12'],
  ['left yesterday', { status: 'left', arrivedAt: yesterday, leftAt: yesterday }, '2027-01-11'],
  ['never arrived', { status: 'expected' }, '2027-01-11'],
])('lists a cached visitor of yesterday who %s under the right day', (_description, fields, expected) => {
  const visitor = { expectedAt: yesterday, timezone: 'Europe/Amsterdam', ...fields } as Schemas['Visitor'];

  expect(groupVisitorsByDay([visitor], '2027-01-12T08:00:00Z')).toMatchObject([{ key: expected }]);
});
