// Run as a child process with TZ set: prints what the date rules give in that time zone.
import { createFormatter } from '../../lib/formatting';
import {
  ALL_DATES,
  countDaysBetween,
  isLocalDate,
  toLocalDate,
} from '../../lib/local-date';
import { listOccurrenceDates } from '../../lib/recurrence';

const listDates = (startDate, intervalUnit, intervalCount, occurrenceCount) =>
  listOccurrenceDates(
    { startDate, intervalUnit, intervalCount, occurrenceCount, endDate: null },
    ALL_DATES,
  );

const formatter = createFormatter({
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
  firstWeekday: 0,
});

process.stdout.write(
  JSON.stringify({
    midnightDates: [
      new Date(2027, 0, 10, 23, 59),
      new Date(2027, 0, 11, 0, 0),
    ].map(toLocalDate),
    quarterlyDates: listDates('2026-11-30', 'month', 3, 4),
    leapDates: listDates('2028-02-29', 'year', 1, 5),
    // Santiago's clocks skip midnight on 5 September.
    clockChangeDates: listDates('2027-09-04', 'day', 1, 3),
    dayCountOfYear: countDaysBetween('2027-01-01', '2028-01-01'),
    isFebruary30Valid: isLocalDate('2027-02-30'),
    firstOfSeptemberText: formatter.formatWeekdayDate(
      '2027-09-01',
      '2027-01-10',
    ),
  }),
);
