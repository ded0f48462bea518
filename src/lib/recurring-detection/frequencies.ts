import type { IntervalUnit } from '../records';

export type Frequency = {
  intervalUnit: IntervalUnit;
  intervalCount: number;
  isTwiceMonthly?: true;
  periodDays: number;
  /** How far a payment may be from its due date. */
  toleranceDays: number;
  /** Fewer payments would fit by chance too often. */
  minPaymentCount: number;
};

/** On an equal fit, the earlier frequency wins. */
export const FREQUENCIES: readonly Frequency[] = [
  {
    intervalCount: 1,
    intervalUnit: 'month',
    periodDays: 30,
    toleranceDays: 5,
    minPaymentCount: 3,
  },
  {
    intervalCount: 1,
    intervalUnit: 'week',
    periodDays: 7,
    toleranceDays: 2,
    minPaymentCount: 5,
  },
  {
    intervalCount: 2,
    intervalUnit: 'week',
    periodDays: 14,
    toleranceDays: 3,
    minPaymentCount: 4,
  },
  {
    intervalCount: 1,
    intervalUnit: 'month',
    isTwiceMonthly: true,
    periodDays: 15,
    toleranceDays: 3,
    minPaymentCount: 5,
  },
  {
    intervalCount: 4,
    intervalUnit: 'week',
    periodDays: 28,
    toleranceDays: 2,
    minPaymentCount: 5,
  },
  {
    intervalCount: 2,
    intervalUnit: 'month',
    periodDays: 61,
    toleranceDays: 5,
    minPaymentCount: 3,
  },
  {
    intervalCount: 3,
    intervalUnit: 'month',
    periodDays: 91,
    toleranceDays: 7,
    minPaymentCount: 3,
  },
  {
    intervalCount: 6,
    intervalUnit: 'month',
    periodDays: 183,
    toleranceDays: 7,
    minPaymentCount: 3,
  },
  {
    intervalCount: 1,
    intervalUnit: 'year',
    periodDays: 365,
    toleranceDays: 7,
    minPaymentCount: 2,
  },
];
