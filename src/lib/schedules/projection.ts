import type { DateRange, LocalDate } from '../local-date';
import type { Ledger } from './ledger';
import {
  compareOccurrences,
  listUnpaidOccurrences,
  type Occurrence,
} from './occurrences';

/** Every unpaid occurrence of `ledgers` shown within `range`, unsorted. Each screen's planned figures come from this. */
export function projectOccurrences(
  ledgers: readonly Ledger[],
  range: DateRange,
  today: LocalDate,
): Occurrence[] {
  return ledgers.flatMap((ledger) =>
    listUnpaidOccurrences(ledger, range, today),
  );
}

/** The earliest `limit` unpaid occurrences of `ledgers` shown within `range`. */
export function listEarliestOccurrences(
  ledgers: readonly Ledger[],
  range: DateRange,
  today: LocalDate,
  limit: number,
): Occurrence[] {
  let earliest: Occurrence[] = [];
  for (const ledger of ledgers) {
    // Once the list is full, only dates up to its last one can enter it.
    const to = earliest[limit - 1]?.date ?? range.to;
    const candidates = listUnpaidOccurrences(
      ledger,
      { from: range.from, to },
      today,
      limit,
    );
    if (candidates.length === 0) continue;
    earliest = [...earliest, ...candidates]
      .sort(compareOccurrences)
      .slice(0, limit);
  }
  return earliest;
}
