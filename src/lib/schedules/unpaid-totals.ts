import { sumNumbers } from '../arrays';
import type { LocalDate } from '../local-date';
import {
  clipRanges,
  countIndexes,
  hasIndex,
  type IndexRanges,
} from './index-ranges';
import type { Ledger } from './ledger';
import {
  countScheduledBefore,
  getOccurrenceAt,
  getScheduledAmount,
  getScheduledValues,
} from './occurrences';

export type UnpaidTotal = { count: number; amountMinor: number };

/** Multiplies instead of iterating, so ten years of daily occurrences cost as much as one. */
export function sumScheduledAmounts(
  ledger: Ledger,
  indexes: IndexRanges,
): number {
  const { installmentAmountsMinor } = ledger.schedule;
  if (installmentAmountsMinor) {
    return sumNumbers(
      indexes.flatMap(([start, end]) =>
        installmentAmountsMinor.slice(start, end),
      ),
    );
  }
  return sumNumbers(
    ledger.series.segments.map(
      ({ term, startIndex, endIndex }) =>
        countIndexes(clipRanges(indexes, startIndex, endIndex)) *
        getScheduledAmount(ledger, term, startIndex),
    ),
  );
}

/** The unpaid occurrences shown before `date`, without listing them. With today as `date`, the overdue ones. */
export function sumUnpaidBefore(ledger: Ledger, date: LocalDate): UnpaidTotal {
  const { unpaidIndexes, amountByIndex, movedDateByIndex } = ledger;
  if (date <= ledger.unpaidLowerBound) return { count: 0, amountMinor: 0 };

  const endIndex = countScheduledBefore(ledger, date);
  const indexes = clipRanges(unpaidIndexes, 0, endIndex);
  let count = countIndexes(indexes);
  let amountMinor = count === 0 ? 0 : sumScheduledAmounts(ledger, indexes);

  // Replace the scheduled values of each overridden occurrence with its own.
  const overriddenIndexes = new Set([
    ...amountByIndex.keys(),
    ...movedDateByIndex.keys(),
  ]);
  for (const index of overriddenIndexes) {
    if (!hasIndex(unpaidIndexes, index)) continue;
    if (index < endIndex) {
      count -= 1;
      amountMinor -= getScheduledValues(ledger, index).amountMinor;
    }
    const occurrence = getOccurrenceAt(ledger, index, date)!;
    if (occurrence.date < date) {
      count += 1;
      amountMinor += occurrence.amountMinor;
    }
  }
  return { count, amountMinor };
}
