import type { Database } from '../db/database';
import { selectSyncState, updateSyncState } from '../db/sync-state';
import {
  deleteTombstones,
  filterDeletedTransactionIds,
  hasTransactionTombstonesBefore,
  selectPaidOccurrenceDates,
} from '../db/sync-tombstones';
import { DEFAULT_CATEGORIES } from '../lib/default-categories';
import { type LocalDate, toLocalDate } from '../lib/local-date';
import { derivePaymentId } from '../lib/record-ids';
import type { Schedule } from '../lib/records';
import { getProjectionEndDate } from '../lib/schedules/occurrences';
import {
  buildSeries,
  countSeriesDatesBefore,
  getSeriesDate,
} from '../lib/schedules/series';

const TOMBSTONE_RETENTION_DAYS = 90;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Ignores pauses, skips, archiving and the schedule's end, since each of them can be lifted. */
function listPossibleDates(schedule: Schedule, today: LocalDate): LocalDate[] {
  const series = buildSeries({
    ...schedule,
    pauses: [],
    endDate: null,
    occurrenceCount: null,
  });
  const length = countSeriesDatesBefore(series, getProjectionEndDate(today));
  return Array.from({ length }, (_, index) => getSeriesDate(series, index));
}

/** The deleted payments that autopay would post again without their tombstones. */
async function listDeletedAutopayIds(
  database: Database,
  today: LocalDate,
): Promise<string[]> {
  const ledgers = await database.read((session) => session.listLedgers());
  const idsBySchedule: string[][] = [];
  for (const { schedule } of ledgers) {
    if (schedule.autopayStartDate === null) continue;
    // One read per schedule, so that the screens' reads run in between.
    const deletedIds = await database.read(async (session) => {
      const paidDates = await selectPaidOccurrenceDates(session, schedule.id);
      const ids = listPossibleDates(schedule, today)
        .filter((date) => !paidDates.has(date))
        .map((date) => derivePaymentId(schedule.id, date));
      return filterDeletedTransactionIds(session, ids);
    });
    idsBySchedule.push(deletedIds);
  }
  return idsBySchedule.flat();
}

/** Deletes the tombstones that are past their retention and that nothing needs. Runs at most once a day. */
export async function purgeTombstones(
  database: Database,
  now: Date,
): Promise<void> {
  const today = toLocalDate(now);
  const { accountId, lastPurgeDate } = await database.read(selectSyncState);
  if (lastPurgeDate === today) return;

  const cutoff = new Date(
    now.getTime() - TOMBSTONE_RETENTION_DAYS * MILLISECONDS_PER_DAY,
  ).toISOString();
  const hasCandidates = await database.read((session) =>
    hasTransactionTombstonesBefore(session, cutoff),
  );
  const retainedIds = DEFAULT_CATEGORIES.map(({ id }) => id).concat(
    hasCandidates ? await listDeletedAutopayIds(database, today) : [],
  );

  await database.write(async (session) => {
    // Once this database has synced, the cloud may hold the live record of a queued tombstone.
    const retainsQueued = accountId !== null;
    await deleteTombstones(session, { cutoff, retainedIds, retainsQueued });
    await updateSyncState(session, { lastPurgeDate: today });
  }, 'sync');
}
