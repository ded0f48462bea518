import { assignColumn } from '../../../lib/csv-import/mapping';

const MAPPING = { date: 0, name: 1, amount: 2 };

it.each([
  ['removes a role', 'name', null, { date: 0, amount: 2 }],
  [
    'takes a column from its other role',
    'note',
    1,
    { date: 0, note: 1, amount: 2 },
  ],
  [
    'replaces the amount with a debit column',
    'debit',
    3,
    { date: 0, name: 1, debit: 3 },
  ],
])('%s', (_, role, index, expectedMapping) => {
  expect(assignColumn(MAPPING, role, index)).toEqual(expectedMapping);
});
