import { router } from 'expo-router';
import { useState } from 'react';
import { createSchedule } from '../../db/schedule-creation';
import { createTransaction } from '../../db/transactions';
import {
  buildEntrySchedule,
  pickTransactionFields,
} from '../../lib/forms/entry-drafts';
import { type Entry, isAlreadyPaid } from '../../lib/forms/entry-form';
import { getPastPaymentsRoute } from '../../lib/routes';
import { buildTransactionDraft } from '../../lib/schedules/drafts';
import { sumUnpaidBefore } from '../../lib/schedules/unpaid-totals';
import { useWrite } from '../../queries/use-write';
import { useDatabase } from '../../stores/database-context';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import type { SaveResult } from '../schedule-fields/use-editor-submit';

/** Saves a new entry as a transaction or a schedule. A schedule with past due dates leads on to Bulk Past Payments. */
export function useCreateEntry(
  convertedTransactionId?: string,
): (entry: Entry) => Promise<SaveResult> {
  const today = useToday();
  const database = useDatabase();
  const { createId } = useServices();
  const { write } = useWrite();
  // One id per editor, so that saving twice cannot add two records.
  const [id] = useState(createId);

  async function hasPastDueDates(scheduleId: string): Promise<boolean> {
    // The schedule is saved, so a failed read only omits the offer.
    const ledger = await database
      .read((session) => session.findLedger(scheduleId))
      .catch(() => null);
    return ledger !== null && sumUnpaidBefore(ledger, today).count > 0;
  }

  return async function createEntry(entry) {
    const options = { successMessage: `${entry.name} saved` };
    if (isAlreadyPaid(entry, today)) {
      const draft = buildTransactionDraft({
        id,
        ...pickTransactionFields(entry),
      });
      return write(() => createTransaction(database, draft), options);
    }

    const draft = buildEntrySchedule(id, entry, today);
    const result = await write(
      () => createSchedule(database, draft, { today, convertedTransactionId }),
      options,
    );
    if (!result.ok || entry.repeat === 'none') return result;
    if (!(await hasPastDueDates(result.value))) return result;
    return {
      ok: true,
      navigate: () => router.replace(getPastPaymentsRoute(result.value)),
    };
  };
}
