import fc from 'fast-check';
import { RRule } from 'rrule';
import { addDays, ALL_DATES } from '../../lib/local-date';
import { listOccurrenceDates } from '../../lib/recurrence';

const buildRule = (fields) => ({
  startDate: '2027-01-10',
  intervalUnit: 'month',
  intervalCount: 1,
  endDate: null,
  occurrenceCount: null,
  ...fields,
});

it.each([
  [
    'the 31st clamps and returns',
    { startDate: '2027-01-31' },
    ['2027-01-31', '2027-02-28', '2027-03-31'],
  ],
  [
    'the last day',
    { monthDays: [31] },
    ['2027-01-31', '2027-02-28', '2027-03-31'],
  ],
  [
    'twice a month',
    { startDate: '2027-01-20', monthDays: [15, 31] },
    ['2027-01-31', '2027-02-15', '2027-02-28'],
  ],
  [
    'days that clamp together',
    { monthDays: [30, 31] },
    ['2027-01-30', '2027-01-31', '2027-02-28', '2027-03-30'],
  ],
  [
    'the second Tuesday',
    { monthWeekday: { ordinal: 2, weekday: 2 } },
    ['2027-01-12', '2027-02-09'],
  ],
  [
    'the last Friday',
    { monthWeekday: { ordinal: -1, weekday: 5 } },
    ['2027-01-29', '2027-02-26'],
  ],
  [
    'every 2 weeks',
    { intervalUnit: 'week', intervalCount: 2 },
    ['2027-01-10', '2027-01-24', '2027-02-07'],
  ],
])('lists %s', (_, fields, expected) => {
  const rule = buildRule({ ...fields, occurrenceCount: expected.length });
  expect(listOccurrenceDates(rule, ALL_DATES)).toEqual(expected);
});

it('includes the end date', () => {
  expect(
    listOccurrenceDates(buildRule({ endDate: '2027-02-10' }), ALL_DATES),
  ).toEqual(['2027-01-10', '2027-02-10']);
});

it('stops at the end of the calendar', () => {
  const rule = buildRule({
    startDate: '9900-01-01',
    intervalUnit: 'year',
    intervalCount: 60,
  });
  expect(listOccurrenceDates(rule, ALL_DATES)).toEqual([
    '9900-01-01',
    '9960-01-01',
  ]);
});

describe('against rrule', () => {
  const toUtc = (date) => new Date(`${date}T00:00:00Z`);
  const WEEKDAYS = [
    RRule.SU,
    RRule.MO,
    RRule.TU,
    RRule.WE,
    RRule.TH,
    RRule.FR,
    RRule.SA,
  ];

  /** rrule skips a day that a month lacks, so a clamped day is the last of the days from 28 up to it. */
  const buildClampedDay = (day) => ({
    bymonthday: [day, 28, 29, 30].filter((candidate) => candidate <= day),
    bysetpos: -1,
  });

  function listWithRRule(rule, range) {
    const { intervalUnit, intervalCount, monthWeekday, monthDays } = rule;
    const options = {
      dtstart: toUtc(rule.startDate),
      until: toUtc(range.to),
      freq:
        { day: RRule.DAILY, week: RRule.WEEKLY }[intervalUnit] ?? RRule.MONTHLY,
      interval: intervalUnit === 'year' ? intervalCount * 12 : intervalCount,
    };
    let patterns = [{}];
    if (options.freq === RRule.MONTHLY) {
      patterns = monthWeekday
        ? [
            {
              byweekday: WEEKDAYS[monthWeekday.weekday].nth(
                monthWeekday.ordinal,
              ),
            },
          ]
        : (monthDays ?? [options.dtstart.getUTCDate()]).map(buildClampedDay);
    }
    const dates = patterns
      .flatMap((pattern) => new RRule({ ...options, ...pattern }).all())
      .map((instant) => instant.toISOString().slice(0, 10));
    return [...new Set(dates)]
      .sort()
      .slice(0, rule.occurrenceCount ?? Infinity)
      .filter(
        (date) => date >= range.from && date <= (rule.endDate ?? range.to),
      );
  }

  const dateArbitrary = fc
    .integer({ min: 0, max: 1500 })
    .map((offset) => addDays('2026-01-01', offset));
  const ruleArbitrary = fc.record({
    startDate: dateArbitrary,
    intervalUnit: fc.constantFrom('day', 'week', 'month', 'year'),
    intervalCount: fc.integer({ min: 1, max: 5 }),
    endDate: fc.option(dateArbitrary, { freq: 2 }),
    occurrenceCount: fc.option(fc.integer({ min: 1, max: 40 }), { freq: 2 }),
    monthDays: fc.option(
      fc.uniqueArray(fc.integer({ min: 1, max: 31 }), {
        minLength: 1,
        maxLength: 3,
      }),
      { freq: 2 },
    ),
    monthWeekday: fc.option(
      fc.record({
        ordinal: fc.constantFrom(1, 2, 3, 4, -1),
        weekday: fc.integer({ min: 0, max: 6 }),
      }),
      { freq: 2 },
    ),
  });

  it('lists the same dates for any rule and range', () => {
    fc.assert(
      fc.property(
        ruleArbitrary,
        dateArbitrary,
        fc.nat(800),
        (rule, from, dayCount) => {
          const range = { from, to: addDays(from, dayCount) };
          expect(listOccurrenceDates(rule, range)).toEqual(
            listWithRRule(rule, range),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
