import { addDays, type LocalDate, MIN_DATE } from '../local-date';
import { LIMITS } from '../records';
import type { Ledger } from './ledger';
import { listUnpaidOccurrences, type Occurrence } from './occurrences';
import { sumUnpaidBefore } from './unpaid-totals';

export type PastPaymentBatch = {
  occurrences: Occurrence[];
  /** The unpaid past occurrences that exceed the limit of one save. */
  remainingCount: number;
};

/** The oldest unpaid occurrences strictly before `today`. */
export function getPastPaymentBatch(
  ledger: Ledger,
  today: LocalDate,
): PastPaymentBatch {
  const occurrences = listUnpaidOccurrences(
    ledger,
    { from: MIN_DATE, to: addDays(today, -1) },
    today,
    LIMITS.bulkPaymentCount,
  );
  const { count } = sumUnpaidBefore(ledger, today);
  return { occurrences, remainingCount: count - occurrences.length };
}
