import { groupByKey } from './arrays';
import type { CurrencyCode } from './currencies';
import {
  addDays,
  addMonths,
  compareDates,
  type LocalDate,
  MAX_DATE,
} from './local-date';
import type { Kind } from './records';
import type { Ledger } from './schedules/ledger';
import {
  type ScheduleSummary,
  summarizeSchedule,
} from './schedules/schedule-summary';
import { countSeriesDatesBefore } from './schedules/series';
import { sumScheduledAmounts } from './schedules/unpaid-totals';
import { type Money, sumByCurrency } from './totals';

const GROUP_KEYS = ['bills', 'income', 'plans', 'paused', 'ended'] as const;
const MONTHS_PER_YEAR = 12;

export type ScheduleGroupKey = (typeof GROUP_KEYS)[number];

/** Each list has one total per currency. `monthly` is a twelfth of `yearly`, rounded. */
export type ScheduledTotals = { yearly: Money[]; monthly: Money[] };

export type ScheduleGroups = {
  /** The groups that have a schedule. Within each, the earliest next date comes first. */
  groups: { key: ScheduleGroupKey; ledgers: Ledger[] }[];
  totals: Record<Kind, ScheduledTotals>;
};

function getGroupKey({ ledger, status }: ScheduleSummary): ScheduleGroupKey {
  if (status === 'archived' || status === 'completed') return 'ended';
  if (status === 'paused') return 'paused';
  if (ledger.schedule.kind === 'income') return 'income';
  return ledger.schedule.type === 'installment' ? 'plans' : 'bills';
}

function compareSummaries(
  left: ScheduleSummary,
  right: ScheduleSummary,
): number {
  return (
    compareDates(left.next?.date ?? MAX_DATE, right.next?.date ?? MAX_DATE) ||
    left.ledger.schedule.name.localeCompare(right.ledger.schedule.name)
  );
}

/**
 * What the rule makes due in the 12 months from `today`. Payments, overrides and weekend shifts are
 * ignored, so a bill on a fixed day of the month always counts 12 times, also when paid early.
 */
function getYearlyAmount(ledger: Ledger, today: LocalDate): Money {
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

export function buildScheduleGroups(
  ledgers: readonly Ledger[],
  today: LocalDate,
  preferredCurrency: CurrencyCode,
): ScheduleGroups {
  const summaries = ledgers
    .map((ledger) => summarizeSchedule(ledger, today))
    .sort(compareSummaries);
  const summariesByKey = groupByKey(summaries, getGroupKey);

  function sumKind(kind: Kind): ScheduledTotals {
    const amounts = summaries
      .filter((summary) => getGroupKey(summary) !== 'ended')
      .filter(({ ledger }) => ledger.schedule.kind === kind)
      .map(({ ledger }) => getYearlyAmount(ledger, today))
      .filter(({ amountMinor }) => amountMinor > 0);
    const yearly = sumByCurrency(amounts, preferredCurrency);
    const monthly = yearly.map(({ currency, amountMinor }) => ({
      currency,
      amountMinor: Math.round(amountMinor / MONTHS_PER_YEAR),
    }));
    return { yearly, monthly };
  }

  return {
    groups: GROUP_KEYS.filter((key) => summariesByKey.has(key)).map((key) => ({
      key,
      ledgers: summariesByKey.get(key)!.map(({ ledger }) => ledger),
    })),
    totals: { expense: sumKind('expense'), income: sumKind('income') },
  };
}
