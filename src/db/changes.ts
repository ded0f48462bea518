import type { RecordByType, RecordType } from '../lib/records';

/** One record before and after a write. Null means that it is absent or deleted. */
export type RecordChange<Type extends RecordType = RecordType> = {
  [Key in Type]: {
    recordType: Key;
    id: string;
    previous: RecordByType[Key] | null;
    current: RecordByType[Key] | null;
  };
}[Type];

/** What a committed write changed, which is all that Undo needs, and what its task returned. */
export type ChangeSet<Value = unknown> = {
  changes: readonly RecordChange[];
  value: Value;
};

/** The schedules whose ledger `change` affects. */
export function listAffectedScheduleIds(change: RecordChange): string[] {
  if (change.recordType === 'category') return [];
  if (change.recordType === 'schedule') return [change.id];

  const previousId = change.previous?.scheduleId;
  const currentId = change.current?.scheduleId;
  const ids = previousId ? [previousId] : [];
  if (currentId && currentId !== previousId) ids.push(currentId);
  return ids;
}
