import { addMonths, type LocalDate, MIN_DATE } from '../lib/local-date';
import { type CategoryCount, rankCategories } from '../lib/quick-entry';
import type { Category } from '../lib/records';
import {
  compareOccurrences,
  listUnpaidOccurrences,
  type Occurrence,
} from '../lib/schedules/occurrences';
import { selectCategoryIndex } from './category-index';
import type { Database } from './database';

const RECENT_TRANSACTION_COUNT = 300;

export type QuickEntryChoices = {
  /** In the order of the chips. */
  categories: Category[];
  /** Each schedule's oldest unpaid occurrence, up to a month ahead. Earliest first. */
  dueOccurrences: Occurrence[];
};

export function readQuickEntryChoices(
  database: Database,
  today: LocalDate,
): Promise<QuickEntryChoices> {
  return database.read(async (session) => {
    // Payments of schedules are not counted: they are never entered here.
    const categoryCounts = await session.selectAll<CategoryCount>(
      `SELECT categoryId, count(*) AS count
       FROM (SELECT categoryId, scheduleId, date FROM visible_transactions WHERE date <= ? ORDER BY date DESC LIMIT ?)
       WHERE scheduleId IS NULL
       GROUP BY categoryId
       ORDER BY max(date) DESC`,
      [today, RECENT_TRANSACTION_COUNT],
    );
    const range = { from: MIN_DATE, to: addMonths(today, 1) };
    const ledgers = await session.listLedgers();
    return {
      categories: rankCategories(
        await selectCategoryIndex(session),
        categoryCounts,
      ),
      dueOccurrences: ledgers
        .flatMap((ledger) => listUnpaidOccurrences(ledger, range, today, 1))
        .sort(compareOccurrences),
    };
  });
}
