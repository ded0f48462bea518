import { toLocalDate } from '../../../lib/local-date';
import { parseLines } from '../../support/csv-files';

function parseDates(dates, options) {
  return parseLines(
    ['Date;Name;Amount', ...dates.map((date) => `${date};Gym;30`)],
    options,
  );
}

function listDates(result) {
  return result.rows.map((row) => row.date);
}

it.each([
  '2026-03-19',
  '2026/3/19',
  '2026.03.19.',
  '20260319',
  '2026年3月19日',
  '19/03/2026',
  '3/19/2026',
  '19.03.26',
  '19. 3. 2026',
  '3/19/26 11:45 PM',
  '19-Mar-26',
  '19MAR2026',
  'Mar 19, 2026',
  '"Thursday, March 19th, 2026"',
  'Thu 19/03/2026',
  '19. März 2026',
  '19 de marzo de 2026',
  '2026-03-19T23:30:00',
  '2026-03-19 23:30:00 -0500',
  '2026-03-19T00:00:00.000Z',
  '١٩/٠٣/٢٠٢٦',
  '46100',
])('reads %s as 19 March 2026', (date) => {
  expect(listDates(parseDates([date]))).toEqual(['2026-03-19']);
});

it.each(['00:30', '23:30'])(
  'reads %s UTC in the time zone of the device',
  (time) => {
    const expectedDate = toLocalDate(new Date(`2026-03-19T${time}:00Z`));
    expect(listDates(parseDates([`2026-03-19 ${time}:00 +0000`]))).toEqual([
      expectedDate,
    ]);
  },
);

it.each(['2027-02-30', '31/31/2026', '30 Feb 2027', 'March 2026', 'soon'])(
  'skips the invalid date %s',
  (date) => {
    expect(parseDates(['2026-03-19', date]).skippedRows).toMatchObject([
      { rowNumber: 3, reason: 'invalidDate', value: date },
    ]);
  },
);

it.each([
  ['19/03/2026', '2026-03-04'],
  ['03/19/2026', '2026-04-03'],
])('takes the order of the whole file from %s', (evidence, expectedDate) => {
  expect(listDates(parseDates(['04/03/2026', evidence]))[0]).toBe(expectedDate);
});

it('asks when day and month are ambiguous', () => {
  expect(parseDates(['01/01/2026', '04/03/2026'])).toEqual({
    ok: false,
    reason: 'ambiguousDateOrder',
    example: { rowNumber: 3, value: '04/03/2026' },
    candidates: [
      { order: 'dayFirst', value: '04/03/2026', date: '2026-03-04' },
      { order: 'monthFirst', value: '04/03/2026', date: '2026-04-03' },
    ],
  });
});

it('does not ask when both orders give the same dates', () => {
  expect(listDates(parseDates(['02/02/2026']))).toEqual(['2026-02-02']);
});

it('asks when two-digit years may come first', () => {
  expect(
    parseDates(['26-03-04', '26-03-19']).candidates.map(({ order }) => order),
  ).toEqual(['dayFirst', 'yearFirst']);
});

it('asks when the file mixes both orders', () => {
  expect(parseDates(['19/03/2026', '03/20/2026']).reason).toBe(
    'mixedDateOrder',
  );
});

it('skips the dates that contradict the chosen order', () => {
  const result = parseDates(['19/03/2026', '03/20/2026'], {
    dateOrder: 'monthFirst',
  });
  expect(result.skippedRows).toMatchObject([
    { reason: 'invalidDate', value: '19/03/2026' },
  ]);
});
