import { skipOccurrence, unskipOccurrence } from '../../db/occurrences';
import { markOccurrencePaid, type PaymentOptions } from '../../db/payments';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useWrite, type WriteResult } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { LABELS_BY_KIND } from './entry-labels';
import { getOccurrenceKey } from './occurrence-keys';

type OccurrenceActions = {
  markPaid(payment?: Omit<PaymentOptions, 'today'>): Promise<WriteResult<void>>;
  markSkipped(): Promise<WriteResult<void>>;
  undoSkip(): Promise<WriteResult<void>>;
  isPending: boolean;
};

/** The writes that settle `occurrence`. Each shows a toast with Undo. */
export function useOccurrenceActions(
  occurrence: Occurrence,
): OccurrenceActions {
  const today = useToday();
  const { write, isPending } = useWrite();
  const key = getOccurrenceKey(occurrence);
  const { name, kind } = occurrence.schedule;

  return {
    markPaid: (payment) =>
      write(
        (database) => markOccurrencePaid(database, key, { ...payment, today }),
        { successMessage: `${name} ${LABELS_BY_KIND[kind].markedPaid}` },
      ),
    markSkipped: () =>
      write((database) => skipOccurrence(database, key, today), {
        successMessage: `${name} skipped`,
      }),
    undoSkip: () =>
      write((database) => unskipOccurrence(database, key, today), {
        successMessage: `${name} is no longer skipped`,
      }),
    isPending,
  };
}
