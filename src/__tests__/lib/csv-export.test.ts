import { formatCsvHeader, formatCsvRows } from '../../lib/csv-export';
import { parseLines } from '../support/csv-files';

const ROW = {
  id: 'a1',
  date: '2027-01-02',
  name: 'Rent',
  amountMinor: 120000,
  currency: 'USD',
  kind: 'expense',
  note: '',
  occurrenceDate: '2027-01-01',
  categoryName: 'Housing',
  subcategoryName: 'Flat',
  scheduleName: 'Monthly rent',
};

it('writes a BOM and the column names', () => {
  expect(formatCsvHeader()).toBe(
    '\ufeffDate,Name,Amount,Currency,Kind,Category,Subcategory,Note,Schedule,Due date,ID\r\n',
  );
});

it('writes ISO dates and plain decimals', () => {
  expect(formatCsvRows([ROW])).toBe(
    '2027-01-02,Rent,1200.00,USD,expense,Housing,Flat,,Monthly rent,2027-01-01,a1\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n2'])(
  'writes %j as text',
  (note) => {
    expect(formatCsvRows([{ ...ROW, note }])).toContain(`,"'${note}",`);
  },
);

it.each(['=1+1', "'=1+1", "''-", "'quoted'", 'a, "b"\r\nc\n', ' indented'])(
  'reads the note %j back unchanged',
  (note) => {
    const text = formatCsvHeader() + formatCsvRows([{ ...ROW, note }]);
    expect(parseLines([text]).rows[0].note).toBe(note);
  },
);

it('reads three decimals back in a region with a decimal comma', () => {
  const text =
    formatCsvHeader() +
    formatCsvRows([{ ...ROW, amountMinor: 1200, currency: 'KWD' }]);
  expect(
    parseLines([text], { decimalSeparator: ',' }).rows[0].amountMinor,
  ).toBe(1200);
});
