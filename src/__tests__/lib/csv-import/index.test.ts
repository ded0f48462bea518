import fc from 'fast-check';
import { isCurrencyCode } from '../../../lib/currencies';
import { isLocalDate } from '../../../lib/local-date';
import { getMaxAmountMinor } from '../../../lib/money';
import { LIMITS } from '../../../lib/records';
import {
  encodeLines,
  parseBytes,
  WALLOS_HEADER,
} from '../../support/csv-files';

const SETTINGS = { seed: 9, numRuns: 400 };
const FAILURE_REASONS = [
  'noRows',
  'invalidText',
  'notCsv',
  'malformedQuotes',
  'missingDateColumn',
  'missingAmountColumn',
  'noValidRows',
  'ambiguousDateOrder',
  'mixedDateOrder',
  'ambiguousDecimalSeparator',
  'ambiguousSign',
];
const VALID_FILES = [
  [
    'Date,Name,Amount,Type',
    '19/03/2026,"Gym, monthly","1,030.50",Expense',
    '04/03/26,Pay,900,Income',
  ],
  [
    'Datum;Name;Soll;Haben',
    '4. März 2026;Müll;1.200;',
    '2026-03-04 10:00:00 +0000;Lohn;;9,50 €',
  ],
  [
    WALLOS_HEADER,
    'Cloud,Every 2 Years,2027-05-01,Automatic,Tools,,,£48.5,,,,,2029-05-01,Yes',
  ],
].map(encodeLines);

const cellArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 80 }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,-/ eE$()"') }),
  fc.constantFrom(
    '2026-03-19',
    '04/03/26',
    '13/01/2026',
    '1/13/2026',
    '1.200',
    '-7,45',
    '1e99',
    'constructor',
    '',
  ),
);

function isValidRow(row) {
  return (
    isLocalDate(row.date) &&
    isCurrencyCode(row.currency) &&
    Number.isInteger(row.amountMinor) &&
    row.amountMinor > 0 &&
    row.amountMinor <= getMaxAmountMinor(row.currency) &&
    row.name.trim() !== '' &&
    row.name.length <= LIMITS.nameLength &&
    row.note.length <= LIMITS.noteLength &&
    row.categoryName.length <= LIMITS.categoryNameLength
  );
}

function hasValidResult(bytes) {
  const result = parseBytes(bytes);
  return result.ok
    ? [...result.rows, ...result.schedules].every(isValidRow)
    : FAILURE_REASONS.includes(result.reason);
}

it.each([
  ['random bytes', fc.uint8Array({ maxLength: 300 })],
  [
    'valid files with changed bytes',
    fc
      .tuple(
        fc.constantFrom(...VALID_FILES),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
      )
      .map(([file, edits]) => {
        const bytes = file.slice();
        for (const [index, byte] of edits) bytes[index % bytes.length] = byte;
        return bytes;
      }),
  ],
  [
    'random cells under a header',
    fc
      .array(fc.array(cellArbitrary, { minLength: 3, maxLength: 5 }), {
        maxLength: 12,
      })
      .map((rows) =>
        encodeLines([
          'Date;Amount;Name;Category;Note',
          ...rows.map((cells) => cells.join(';')),
        ]),
      ),
  ],
])('gives valid rows or a named reason for %s', (_, bytesArbitrary) => {
  expect(
    fc.check(fc.property(bytesArbitrary, hasValidResult), SETTINGS)
      .counterexample,
  ).toBeNull();
});
