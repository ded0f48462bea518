import { groupByKey } from './arrays';
import type { CurrencyCode } from './currencies';
import { compareDates, type LocalDate, MAX_DATE } from './local-date';
import type { Kind } from './records';
import type { Ledger } from './schedules/ledger';
import {
  type ScheduleSummary,
  summarizeSchedule,
} from './schedules/schedule-summary';
import { getYearlyAmount, MONTHS_PER_YEAR } from './schedules/yearly-amount';
import { type Money, sumByCurrency } from './totals';

const GROUP_KEYS = ['bills', 'income', 'plans', 'paused', 'ended'] as const;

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
