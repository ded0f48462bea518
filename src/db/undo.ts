import {
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
} from '../lib/records';
import type { ChangeSet, RecordChange } from './changes';
import type { Database, WriteSession } from './database';

async function revertRecords<Type extends RecordType>(
  session: WriteSession,
  recordType: Type,
  changes: readonly RecordChange[],
): Promise<void> {
  // A write can change a record twice; its first change holds the original.
  const originalById = new Map<string, RecordByType[Type] | null>();
  for (const change of changes) {
    if (change.recordType === recordType && !originalById.has(change.id)) {
      originalById.set(change.id, change.previous as RecordByType[Type] | null);
    }
  }

  const createdIds: string[] = [];
  const originals: RecordByType[Type][] = [];
  for (const [id, original] of originalById) {
    if (original) originals.push(original);
    else createdIds.push(id);
  }
  await session.deleteRecords(recordType, createdIds);
  await session.saveRecords(recordType, originals);
}

/** Undo is a new write with new timestamps, so it reaches other devices too. */
export function undoChanges(
  database: Database,
  { changes }: ChangeSet,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    for (const recordType of RECORD_TYPES) {
      await revertRecords(session, recordType, changes);
    }
  });
}
