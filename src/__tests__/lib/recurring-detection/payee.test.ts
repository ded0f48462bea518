import { removeReferences } from '../../../lib/recurring-detection/payee';

it.each([
  ['CITY POWER REF 88213-A', 'CITY POWER'],
  ['Streamly*8H2KQ', 'Streamly'],
  ['Card payment to Gym on 03/11/2026', 'Card payment to Gym'],
  ['Rent - November 2026', 'Rent'],
  ['WATER CO 3 NOV', 'WATER CO'],
  ['Flat 2', 'Flat 2'],
  ['O2', 'O2'],
  ['7-Eleven', '7-Eleven'],
  ['1001', '1001'],
])('reduces "%s" to "%s"', (description, expectedName) => {
  expect(removeReferences(description)).toBe(expectedName);
});
