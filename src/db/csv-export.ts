import { formatCsvHeader, formatCsvRows } from '../lib/csv-export';
import type { ProgressListener } from '../lib/sliced-task';
import { selectCategoryIndex } from './category-index';
import type { Database } from './database';
import { readTransactionPages } from './transaction-pages';

/** Yields the CSV file one page at a time. Pass the result as the `chunks` of `files.shareFile`. */
export async function* exportTransactionsCsv(
  database: Database,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  const categories = await database.read(selectCategoryIndex);
  const ledgers = await database.read((session) => session.listLedgers());
  const scheduleNameById = new Map<string | null, string>(
    ledgers.map(({ schedule }) => [schedule.id, schedule.name]),
  );

  yield formatCsvHeader();
  for await (const page of readTransactionPages(database, onProgress)) {
    yield formatCsvRows(
      page.map((transaction) => {
        const category = categories.getCategory(transaction.categoryId);
        const scheduleName = scheduleNameById.get(transaction.scheduleId);
        return {
          ...transaction,
          categoryName: categories.getTopLevelCategory(category.id).name,
          subcategoryName: category.parentId ? category.name : '',
          scheduleName: scheduleName ?? '',
          occurrenceDate: scheduleName ? transaction.occurrenceDate : null,
        };
      }),
    );
  }
}
