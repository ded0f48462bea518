import fc from 'fast-check';
import { addDays } from '../../../lib/local-date';
import { createDateSequence } from '../../../lib/recurrence';
import {
  calculateLoan,
  findPlanStart,
  formatAnnualRate,
} from '../../../lib/schedules/loans';

const MONTHLY = {
  intervalUnit: 'month',
  intervalCount: 1,
  monthDays: null,
  monthWeekday: null,
  weekendAdjustment: 'none',
};

describe('calculateLoan', () => {
  it.each([
    [2_000_000, 600, 60, 2_319_960],
    [10_000, 0, 3, 10_000],
    // The payment rounds down to 0.33, which would not repay the principal.
    [100, 1, 3, 100],
  ])(
    '%i at %i basis points over %i months totals %i',
    (principalMinor, annualRateBasisPoints, paymentCount, totalMinor) => {
      expect(
        calculateLoan({
          principalMinor,
          annualRateBasisPoints,
          paymentCount,
          cadence: MONTHLY,
        }),
      ).toEqual({
        totalMinor,
        interestMinor: totalMinor - principalMinor,
      });
    },
  );
});

describe('findPlanStart', () => {
  it.each([
    ['2027-01-15', 14, { startDate: '2025-11-15', monthDays: null }],
    ['2027-01-31', 2, { startDate: '2026-11-30', monthDays: [31] }],
    ['2027-03-30', 1, { startDate: '2027-02-28', monthDays: [30] }],
  ])(
    'finds the start of a plan next due on %s after %i payments',
    (nextDate, paidCount, expected) => {
      expect(findPlanStart(nextDate, paidCount, MONTHLY)).toEqual(expected);
    },
  );

  it('continues with the dates that the cadence gives from the next due date', () => {
    const cadences = [
      MONTHLY,
      { ...MONTHLY, intervalCount: 3 },
      { ...MONTHLY, intervalUnit: 'year' },
      { ...MONTHLY, intervalUnit: 'week', intervalCount: 2 },
      { ...MONTHLY, intervalUnit: 'day', intervalCount: 10 },
      { ...MONTHLY, monthDays: [15, 31] },
      { ...MONTHLY, monthWeekday: { ordinal: -1, weekday: 5 } },
    ];
    const property = fc.property(
      fc.constantFrom(...cadences),
      fc.nat(730),
      fc.nat(100),
      fc.nat(24),
      (cadence, dayOffset, paidCount, index) => {
        const nextDate = addDays('2027-01-01', dayOffset);
        const start = findPlanStart(nextDate, paidCount, cadence);

        expect(
          createDateSequence({ ...cadence, ...start }).getDate(
            paidCount + index,
          ),
        ).toBe(
          createDateSequence({ ...cadence, startDate: nextDate }).getDate(
            index,
          ),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it('formats a rate with the region’s decimal separator', () => {
  expect(formatAnnualRate(425, ',')).toBe('4,25%');
});
