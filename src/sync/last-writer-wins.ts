import type { SyncRecord } from '../services/sync-store';

/** The order that `SyncStore` documents. False when the two versions are equal. */
export function supersedes(record: SyncRecord, other: SyncRecord): boolean {
  if (record.updatedAt !== other.updatedAt) {
    return record.updatedAt > other.updatedAt;
  }
  if (other.payload === null) return false;
  return record.payload === null || record.payload > other.payload;
}
