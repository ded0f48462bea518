import type { Transaction } from '../lib/records';
import type { ProgressListener } from '../lib/sliced-task';
import type { Database } from './database';
import { BATCH_SIZE } from './sql';
import { selectRecords } from './tables';

export async function countTransactions(database: Database): Promise<number> {
  const [row] = await database.read((session) =>
    session.selectAll<{ count: number }>(
      'SELECT count(*) AS count FROM visible_transactions',
    ),
  );
  return row!.count;
}

/** Every visible transaction, earliest first. Each page is a read of its own, so other screens are not blocked. */
export async function* readTransactionPages(
  database: Database,
  onProgress?: ProgressListener,
): AsyncGenerator<Transaction[]> {
  const totalCount = await countTransactions(database);
  let readCount = 0;
  let cursor = ['', ''];
  for (;;) {
    const page = await database.read((session) =>
      selectRecords(
        session,
        'transaction',
        'visible_transactions WHERE (date, id) > (?, ?) ORDER BY date, id LIMIT ?',
        [...cursor, BATCH_SIZE],
      ),
    );
    const last = page.at(-1);
    if (!last) return;

    yield page;
    cursor = [last.date, last.id];
    readCount += page.length;
    onProgress?.(Math.min(1, readCount / totalCount));
  }
}
