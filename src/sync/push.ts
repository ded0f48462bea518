import type { SqlExecutor } from '../db/sql';
import { deleteQueueEntries, selectPushableIds } from '../db/sync-queue';
import { selectSyncState, updateSyncState } from '../db/sync-state';
import { splitIntoChunks, sumNumbers } from '../lib/arrays';
import type { RecordType } from '../lib/records';
import type { SyncFailure, SyncRecord } from '../services/sync-store';
import { verifyAccount } from './account';
import { mergeRemoteRecords, selectLocalRecords } from './merge';
import type { RunContext } from './run-context';
import type { SyncProblem } from './sync-status';

/** Half of CloudKit's limit, which leaves room for long records. */
const PUSH_BATCH_SIZE = 200;

/** Payments come last, so that a device that pulls them already has their schedule and its overrides. */
const PUSH_ORDER: readonly RecordType[] = [
  'category',
  'schedule',
  'occurrenceOverride',
  'transaction',
];

/** Any other failure would hit the following batches too. */
function isRecordSpecific({ reason }: SyncFailure): boolean {
  return reason === 'unexpected' || reason === 'limitExceeded';
}

type Batch = { recordType: RecordType; ids: string[] };

type BatchResult = { failure: SyncFailure | null; canContinue: boolean };

/** `records` are of one type. Those that fail stay queued. */
async function pushBatch(
  context: RunContext,
  records: SyncRecord[],
): Promise<BatchResult> {
  const { database, syncStore } = context;
  const { hasZone } = await database.read(selectSyncState);
  const outcome = await syncStore.push(records, { createZone: !hasZone });
  if (!outcome.ok) {
    const isTooLarge = outcome.failure.reason === 'limitExceeded';
    return isTooLarge && records.length > 1
      ? pushHalves(context, records)
      : { failure: outcome.failure, canContinue: isTooLarge };
  }

  const settledIds = new Set<string>();
  const serverRecords: SyncRecord[] = [];
  const failures: SyncFailure[] = [];
  for (const result of outcome.results) {
    if (result.status === 'failed') failures.push(result.failure);
    else settledIds.add(result.id);
    if (result.status === 'superseded') serverRecords.push(result.serverRecord);
  }
  await database.write(async (session) => {
    const settledRecords = records.filter(({ id }) => settledIds.has(id));
    await deleteQueueEntries(session, settledRecords);
    await mergeRemoteRecords(session, serverRecords);
    if (!hasZone) await updateSyncState(session, { hasZone: true });
  }, 'sync');

  const blockingFailure = failures.find((item) => !isRecordSpecific(item));
  return {
    failure: blockingFailure ?? failures[0] ?? null,
    canContinue: !blockingFailure,
  };
}

async function pushHalves(
  context: RunContext,
  records: SyncRecord[],
): Promise<BatchResult> {
  const middleIndex = Math.ceil(records.length / 2);
  const first = await pushBatch(context, records.slice(0, middleIndex));
  if (!first.canContinue || context.signal.aborted) return first;
  const second = await pushBatch(context, records.slice(middleIndex));
  return { ...second, failure: second.failure ?? first.failure };
}

async function selectBatches(sql: SqlExecutor): Promise<Batch[]> {
  const batches: Batch[] = [];
  for (const recordType of PUSH_ORDER) {
    const queuedIds = await selectPushableIds(sql, recordType);
    for (const ids of splitIntoChunks(queuedIds, PUSH_BATCH_SIZE)) {
      batches.push({ recordType, ids });
    }
  }
  return batches;
}

/** Pushes the records that are queued when it starts, each in its latest version. Returns null when none failed. */
export async function pushChanges(
  context: RunContext,
): Promise<SyncProblem | null> {
  const { database, signal } = context;
  const batches = await database.read(selectBatches);
  const totalCount = sumNumbers(batches.map(({ ids }) => ids.length));

  let recordCount = 0;
  let failure: SyncFailure | null = null;
  for (const { recordType, ids } of batches) {
    const records = await database.read((session) =>
      selectLocalRecords(session, recordType, ids),
    );
    if (signal.aborted) break;
    context.reportProgress({ step: 'pushing', recordCount, totalCount });
    // The account can change while the app is suspended between two batches.
    const account = await verifyAccount(context);
    if (!account.ok) return account.problem;
    const result = await pushBatch(context, records);
    if (!result.canContinue) return result.failure;

    failure ??= result.failure;
    recordCount += ids.length;
  }
  return failure;
}
