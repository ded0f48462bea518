import { addDays, addMonths, type LocalDate } from '../local-date';
import type { Money } from '../totals';
import type { Ledger } from './ledger';
import { countSeriesDatesBefore } from './series';
import { sumScheduledAmounts } from './unpaid-totals';

export const MONTHS_PER_YEAR = 12;

/**
 * What the rule makes due in the 12 months from `today`. Payments, overrides and weekend shifts are
 * ignored, so a bill on a fixed day of the month always counts 12 times, also when paid early.
 */
export function getYearlyAmount(ledger: Ledger, today: LocalDate): Money {
  const { series, schedule } = ledger;
  // 29 February has no anniversary, so its year starts a day later.
  const from = today.endsWith('-02-29') ? addDays(today, 1) : today;
  const start = countSeriesDatesBefore(series, from);
  const end = countSeriesDatesBefore(series, addMonths(from, MONTHS_PER_YEAR));
  return {
    currency: schedule.currency,
    amountMinor: sumScheduledAmounts(ledger, [[start, end]]),
  };
}
