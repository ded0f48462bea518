import { execFileSync } from 'node:child_process';
import {
  addMonths,
  fromDayNumber,
  getWeekday,
  isLocalDate,
  toDayNumber,
} from '../../lib/local-date';

it.each([
  ['2027-02-28', true],
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-02-30', false],
  ['2100-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['0099-01-01', false],
])('isLocalDate(%s) is %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

it.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2027-01-15', -1, '2026-12-15'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

it('agrees with the UTC calendar on every day of a 400-year cycle', () => {
  const mismatches = [];
  for (
    let day = toDayNumber('1900-01-01');
    day < toDayNumber('2300-01-01');
    day += 1
  ) {
    const instant = new Date(day * 86_400_000);
    const date = instant.toISOString().slice(0, 10);
    const isMatch =
      fromDayNumber(day) === date &&
      toDayNumber(date) === day &&
      getWeekday(date) === instant.getUTCDay();
    if (!isMatch) mismatches.push(date);
  }
  expect(mismatches).toEqual([]);
});

// Jest cannot change its own time zone, so each one gets a process.
it.each([
  'America/Chicago',
  'America/Santiago',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('gives the same dates in %s', (timeZone) => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('../support/print-date-examples.ts')],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  expect(JSON.parse(output)).toEqual({
    midnightDates: ['2027-01-10', '2027-01-11'],
    quarterlyDates: ['2026-11-30', '2027-02-28', '2027-05-30', '2027-08-30'],
    leapDates: [
      '2028-02-29',
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ],
    clockChangeDates: ['2027-09-04', '2027-09-05', '2027-09-06'],
    dayCountOfYear: 365,
    isFebruary30Valid: false,
    firstOfSeptemberText: 'Wed, Sep 1',
  });
});
