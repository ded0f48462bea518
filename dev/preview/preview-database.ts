import type { Database } from '../../src/db/database';
import { openDatabase } from '../../src/db/open-database';
import { toLocalDate } from '../../src/lib/local-date';
import { openExpoSqlConnection } from '../../src/services/expo-sql-connection';
import type { Services } from '../../src/services/services';
import type { SqlConnection } from '../../src/services/sql-connection';
import { DATA_SETS, seedDataSet } from '../data-sets';
import { seedSampleData } from '../sample-data';
import { seedStressData } from '../sample-data/stress';
import { DISK_FULL_ERROR, IO_ERROR, type SqlFaults } from '../sql-faults';
import type { PreviewOptions } from './preview-options';

const SLOW_MILLISECONDS = 1000;
const HANG_MILLISECONDS = 24 * 60 * 60 * 1000;

const READ_FAULTS: Record<PreviewOptions['reads'], Partial<SqlFaults>> = {
  ok: {},
  slow: { readDelayMilliseconds: SLOW_MILLISECONDS },
  hang: { readDelayMilliseconds: HANG_MILLISECONDS },
  fail: { readError: IO_ERROR },
};

const WRITE_FAULTS: Record<PreviewOptions['writes'], Partial<SqlFaults>> = {
  ok: {},
  slow: { writeDelayMilliseconds: SLOW_MILLISECONDS },
  hang: { writeDelayMilliseconds: HANG_MILLISECONDS },
  fail: { writeError: IO_ERROR },
  full: { writeError: DISK_FULL_ERROR },
};

const SEEDERS = {
  sample: seedSampleData,
  stress: seedStressData,
  large: (database: Database) => seedDataSet(database, DATA_SETS.medium, 1),
};

export function getSqlFaults({
  reads,
  writes,
}: PreviewOptions): Partial<SqlFaults> {
  return { ...READ_FAULTS[reads], ...WRITE_FAULTS[writes] };
}

async function openNewerConnection(): Promise<SqlConnection> {
  const connection = await openExpoSqlConnection(':memory:');
  await connection.execute('PRAGMA user_version = 9999');
  return connection;
}

/** Opens the data set's own file, and seeds it the first time. */
export async function openPreviewConnection(
  options: PreviewOptions,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): Promise<SqlConnection> {
  if (options.database === 'unreadable') throw IO_ERROR;
  if (options.database === 'newer') return openNewerConnection();

  const connection = await openExpoSqlConnection(`${options.data}.db`);
  const seededKey = `${options.data}/isSeeded`;
  if (options.data !== 'empty' && !localStorage.getItem(seededKey)) {
    const result = await openDatabase({ connection, clock, createId });
    if (result.ok) {
      await SEEDERS[options.data](result.database, toLocalDate(clock.getNow()));
      localStorage.setItem(seededKey, 'true');
    }
  }
  return connection;
}
