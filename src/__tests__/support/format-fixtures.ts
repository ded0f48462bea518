import { join } from 'node:path';
import { listOccurrences } from '../../lib/schedules/occurrences';
import { readAllDrafts } from './backups';
import { TODAY } from './test-database';

export const FORMATS_DIRECTORY = join(__dirname, '../fixtures/formats');

const RANGE = { from: '2026-10-01', to: '2027-04-30' };

/** Every record, and the occurrences that the app derives from them. */
export async function readVisibleState(database) {
  const ledgers = await database.read((session) => session.listLedgers());
  return {
    records: await readAllDrafts(database),
    occurrences: Object.fromEntries(
      ledgers.map((ledger) => [
        ledger.schedule.id,
        listOccurrences(ledger, RANGE, TODAY).map(
          ({ date, amountMinor, state }) => [date, amountMinor, state],
        ),
      ]),
    ),
  };
}
