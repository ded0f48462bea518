import type { LocalDate } from '../local-date';
import type { Ledger } from '../schedules/ledger';
import {
  getPeakMonth,
  type MonthlyExpenses,
  type PeakMonth,
  sumLedgerByMonth,
  sumMonthlyExpenses,
} from './monthly-expenses';

export type PlanEffect = {
  /** The month with the most expenses once the plan is saved. */
  peak: PeakMonth;
  /** False when that month and its total are the same without saving. */
  isPeakChanged: boolean;
};

/**
 * `expenses` are in the draft's currency. The draft replaces the saved schedule with its id.
 * Null for income, and for a plan with no payment in the coming months.
 */
export function getPlanEffect(
  expenses: MonthlyExpenses,
  draft: Ledger,
  today: LocalDate,
): PlanEffect | null {
  if (draft.schedule.kind === 'income') return null;
  const amounts = sumLedgerByMonth(draft, today);
  if (amounts.every((amountMinor) => amountMinor === 0)) return null;

  const schedules = expenses.schedules
    .filter(({ ledger }) => ledger.schedule.id !== draft.schedule.id)
    .concat({ ledger: draft, amounts });
  const savedPeak = getPeakMonth(sumMonthlyExpenses(expenses), today);
  const peak = getPeakMonth(
    sumMonthlyExpenses({ ...expenses, schedules }),
    today,
  );
  return {
    peak,
    isPeakChanged:
      peak.index !== savedPeak.index ||
      peak.totalMinor !== savedPeak.totalMinor,
  };
}
