import { groupByKey, splitIntoChunks, sumNumbers } from '../lib/arrays';
import { type Backup, MAX_BACKUP_BYTE_COUNT } from '../lib/backup-format';
import { parseBackup, type ParseBackupResult } from '../lib/backup-parser';
import { UNCATEGORIZED_ID } from '../lib/default-categories';
import type { LocalDate } from '../lib/local-date';
import {
  type Draft,
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
  type Transaction,
} from '../lib/records';
import { buildLedger } from '../lib/schedules/ledger';
import {
  addPaymentsToSummary,
  EMPTY_PAYMENT_SUMMARY,
  isPaymentIgnored,
} from '../lib/schedules/payment-summary';
import { type ProgressListener, runTaskInSlices } from '../lib/sliced-task';
import type { PickedFile } from '../services/files';
import { listAutopayDrafts } from './autopay';
import type { ChangeSet } from './changes';
import type { Database, WriteSession } from './database';
import { MIGRATIONS } from './migrations';
import { selectVersionsByIds } from './record-writer';
import { BATCH_SIZE, runWithoutIndexes } from './sql';
import { TABLES } from './tables';

export type ReadBackupResult =
  ParseBackupResult | { ok: false; reason: 'tooLarge' | 'unreadable' };

type DraftsByType = { [Type in RecordType]: Draft<RecordByType[Type]>[] };

/** Reads and validates a backup file. It changes nothing and never rejects. */
export async function readBackupFile(
  file: Omit<PickedFile, 'name'>,
  onProgress?: ProgressListener,
): Promise<ReadBackupResult> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    return { ok: false, reason: 'tooLarge' };
  }
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { ok: false, reason: 'unreadable' };
  return runTaskInSlices(parseBackup(bytes, MIGRATIONS.length), onProgress);
}

/** The payments that autopay would add to the backup's records by `today`. */
function listDueAutopayDrafts(
  { entries }: Backup,
  today: LocalDate,
): Draft<Transaction>[] {
  const getScheduleId = (record: { scheduleId: string | null }) =>
    record.scheduleId;
  const paymentsById = groupByKey(entries.transaction, getScheduleId);
  const overridesById = groupByKey(entries.occurrenceOverride, getScheduleId);
  const deletedIds = new Set(entries.deletedTransaction.map(({ id }) => id));

  return entries.schedule.flatMap((schedule) => {
    if (schedule.autopayStartDate === null) return [];
    const overrides = overridesById.get(schedule.id) ?? [];
    const payments = paymentsById.get(schedule.id) ?? [];
    const paymentIds = new Set(payments.map(({ id }) => id));
    const summary = addPaymentsToSummary(
      EMPTY_PAYMENT_SUMMARY,
      schedule,
      payments.filter((item) => !isPaymentIgnored(item, schedule, overrides)),
    );
    const ledger = buildLedger(schedule, overrides, summary);
    return listAutopayDrafts(ledger, today).filter(
      ({ id }) => !deletedIds.has(id) && !paymentIds.has(id),
    );
  });
}

/** Autopay never posts over a tombstone, so a payment that it made after the backup is saved again here. */
async function selectRepostedDrafts(
  session: WriteSession,
  backup: Backup,
  today: LocalDate,
): Promise<Draft<Transaction>[]> {
  const drafts = listDueAutopayDrafts(backup, today);
  const ids = drafts.map(({ id }) => id);
  const versionById = await selectVersionsByIds(session, 'transaction', ids);
  return drafts.filter(({ id }) => versionById.has(id));
}

async function replaceAllRecords<Type extends RecordType>(
  session: WriteSession,
  recordType: Type,
  draftsByType: DraftsByType,
  onSaved: (recordCount: number) => void,
): Promise<void> {
  const drafts: Draft<RecordByType[Type]>[] = draftsByType[recordType];
  const keptIds = new Set(drafts.map(({ id }) => id)).add(UNCATEGORIZED_ID);
  const rows = await session.selectAll<{ id: string }>(
    `SELECT id FROM ${TABLES[recordType].name}`,
  );
  await session.deleteRecords(
    recordType,
    rows.map(({ id }) => id).filter((id) => !keptIds.has(id)),
  );
  for (const batch of splitIntoChunks(drafts, BATCH_SIZE)) {
    await session.saveRecords(recordType, batch);
    onSaved(batch.length);
  }
}

/** One write with new timestamps. It saves the backup's records and deletes every other one. */
export function restoreBackup(
  database: Database,
  backup: Backup,
  today: LocalDate,
  onProgress?: ProgressListener,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { entries } = backup;
    const repostedDrafts = await selectRepostedDrafts(session, backup, today);
    const draftsByType: DraftsByType = {
      ...entries,
      transaction: [...entries.transaction, ...repostedDrafts],
    };

    const totalCount = sumNumbers(
      RECORD_TYPES.map((recordType) => draftsByType[recordType].length),
    );
    let savedCount = 0;
    await runWithoutIndexes(session, TABLES.transaction.name, async () => {
      for (const recordType of RECORD_TYPES) {
        await replaceAllRecords(session, recordType, draftsByType, (count) => {
          savedCount += count;
          onProgress?.(savedCount / totalCount);
        });
      }
    });
    await session.insertAbsentTombstones(
      'transaction',
      entries.deletedTransaction.map(({ id }) => id),
    );
  });
}
