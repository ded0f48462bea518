import type { LocalDate } from '../lib/local-date';
import { deriveOverrideId } from '../lib/record-ids';
import type { OverrideAction } from '../lib/records';
import { buildOverrideDraft } from '../lib/schedules/drafts';
import {
  adjustInstallments,
  reclaimSkippedInstallment,
} from '../lib/schedules/installment-adjustment';
import type { Ledger } from '../lib/schedules/ledger';
import {
  findOccurrence,
  getScheduledValues,
  isUnpaid,
  type Occurrence,
} from '../lib/schedules/occurrences';
import type { ChangeSet } from './changes';
import type { Database, ReadSession, WriteSession } from './database';
import { requireLedger } from './schedules';

export type OccurrenceKey = { scheduleId: string; occurrenceDate: LocalDate };

export type OccurrenceDetail = { ledger: Ledger; occurrence: Occurrence };

export async function requireOccurrence(
  session: ReadSession,
  { scheduleId, occurrenceDate }: OccurrenceKey,
  today: LocalDate,
): Promise<OccurrenceDetail> {
  const ledger = await requireLedger(session, scheduleId);
  const occurrence = findOccurrence(ledger, occurrenceDate, today);
  if (!occurrence) {
    throw new Error(
      `Schedule "${scheduleId}" has no occurrence on ${occurrenceDate}`,
    );
  }
  return { ledger, occurrence };
}

export function readOccurrence(
  database: Database,
  { scheduleId, occurrenceDate }: OccurrenceKey,
  today: LocalDate,
): Promise<OccurrenceDetail | null> {
  return database.read(async (session) => {
    const ledger = await session.findLedger(scheduleId);
    const occurrence = ledger && findOccurrence(ledger, occurrenceDate, today);
    return ledger && occurrence && { ledger, occurrence };
  });
}

function deleteOverride(
  session: WriteSession,
  { scheduleId, occurrenceDate }: OccurrenceKey,
  action: OverrideAction,
): Promise<void> {
  const id = deriveOverrideId(scheduleId, occurrenceDate, action);
  return session.deleteRecords('occurrenceOverride', [id]);
}

/** Changes nothing when the occurrence is already paid or skipped. */
export function skipOccurrence(
  database: Database,
  key: OccurrenceKey,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { occurrence } = await requireOccurrence(session, key, today);
    if (!isUnpaid(occurrence)) return;
    await session.saveRecords('occurrenceOverride', [
      buildOverrideDraft(key.scheduleId, key.occurrenceDate, 'skip'),
    ]);
  });
}

/** Returns the ledger with the schedule as it is afterwards. */
export async function removeSkip(
  session: WriteSession,
  ledger: Ledger,
  { index, occurrenceDate }: Occurrence,
): Promise<Ledger> {
  await deleteOverride(
    session,
    { scheduleId: ledger.schedule.id, occurrenceDate },
    'skip',
  );
  const schedule = reclaimSkippedInstallment(ledger, index);
  if (!schedule) return ledger;
  await session.saveRecords('schedule', [schedule]);
  return { ...ledger, schedule };
}

export function unskipOccurrence(
  database: Database,
  key: OccurrenceKey,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { ledger, occurrence } = await requireOccurrence(session, key, today);
    if (occurrence.state === 'skipped')
      await removeSkip(session, ledger, occurrence);
  });
}

/**
 * "Change this one". A value equal to the scheduled one removes its override.
 * A plan keeps its total: the difference in amount moves to its last payments.
 * Changes nothing when the occurrence is already paid or skipped.
 */
export function overrideOccurrence(
  database: Database,
  key: OccurrenceKey,
  { amountMinor, date }: { amountMinor: number; date: LocalDate },
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { scheduleId, occurrenceDate } = key;
    const { ledger, occurrence } = await requireOccurrence(session, key, today);
    if (!isUnpaid(occurrence)) return;

    const scheduled = getScheduledValues(ledger, occurrence.index);
    if (date === scheduled.date) {
      await deleteOverride(session, key, 'move');
    } else if (date !== occurrence.date) {
      await session.saveRecords('occurrenceOverride', [
        buildOverrideDraft(scheduleId, occurrenceDate, 'move', {
          movedToDate: date,
        }),
      ]);
    }

    if (amountMinor === occurrence.amountMinor) return;
    if (ledger.schedule.type === 'installment') {
      await session.saveRecords('schedule', [
        adjustInstallments(ledger, occurrence.index, amountMinor),
      ]);
    } else if (amountMinor === scheduled.amountMinor) {
      await deleteOverride(session, key, 'amountChange');
    } else {
      await session.saveRecords('occurrenceOverride', [
        buildOverrideDraft(scheduleId, occurrenceDate, 'amountChange', {
          amountMinor,
        }),
      ]);
    }
  });
}
