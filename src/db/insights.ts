import { sumNumbers } from '../lib/arrays';
import {
  type Breakdown,
  buildBreakdown,
  type CategorySum,
} from '../lib/insights/breakdown';
import type { Figure } from '../lib/insights/figures';
import {
  type FigureFilter,
  filterLedgers,
  isCategoryInFilter,
  isFilterStale,
} from '../lib/insights/filter';
import { splitIntoIntervals } from '../lib/insights/intervals';
import { buildTrend, type Trend } from '../lib/insights/trend';
import type { DateRange, LocalDate } from '../lib/local-date';
import type { KindMoney } from '../lib/period-totals';
import {
  compareOccurrences,
  type Occurrence,
} from '../lib/schedules/occurrences';
import { projectOccurrences } from '../lib/schedules/projection';
import type { TransactionSummary } from '../lib/transaction-summary';
import { selectCategoryIndex } from './category-index';
import type { Database } from './database';
import { JSON_LIST, type SqlExecutor } from './sql';

/** The rows behind one figure. */
export type FigureRows = {
  figure: Figure;
  transactionCount: number;
  /** The newest ones, up to the requested limit. */
  transactions: TransactionSummary[];
  /** Every unpaid occurrence, earliest first. */
  occurrences: Occurrence[];
};

const FILTERED_TRANSACTIONS =
  'visible_transactions WHERE date BETWEEN ? AND ? AND kind = ? AND currency = ?';

function getFilterValues({ from, to, kind, currency }: FigureFilter): string[] {
  return [from, to, kind, currency];
}

/** `range` is a calendar month or year. */
export function readTrend(
  database: Database,
  range: DateRange,
  today: LocalDate,
): Promise<Trend> {
  return database.read(async (session) => {
    const paidSums = await session.selectAll<KindMoney & { date: LocalDate }>(
      `SELECT min(date) AS date, kind, currency, sum(amountMinor) AS amountMinor
       FROM visible_transactions WHERE date BETWEEN ? AND ?
       GROUP BY substr(date, 1, ?), kind, currency`,
      [range.from, range.to, splitIntoIntervals(range).prefixLength],
    );
    return buildTrend(await session.listLedgers(), paidSums, range, today);
  });
}

/** The filter's dates are a calendar day, month or year. Resolves with null when its category was deleted. */
export function readBreakdown(
  database: Database,
  filter: FigureFilter,
  today: LocalDate,
): Promise<Breakdown | null> {
  return database.read(async (session) => {
    const index = await selectCategoryIndex(session);
    if (isFilterStale(filter, index)) return null;

    const paidSums = await session.selectAll<CategorySum>(
      `SELECT min(date) AS date, categoryId, sum(amountMinor) AS amountMinor
       FROM ${FILTERED_TRANSACTIONS} GROUP BY substr(date, 1, ?), categoryId`,
      [...getFilterValues(filter), splitIntoIntervals(filter).prefixLength],
    );
    const ledgers = await session.listLedgers();
    return buildBreakdown(ledgers, paidSums, filter, index, today);
  });
}

function selectCategoryTotals(
  sql: SqlExecutor,
  filter: FigureFilter,
): Promise<{ categoryId: string; count: number; amountMinor: number }[]> {
  return sql.selectAll(
    `SELECT categoryId, count(*) AS count, sum(amountMinor) AS amountMinor
     FROM ${FILTERED_TRANSACTIONS} GROUP BY categoryId`,
    getFilterValues(filter),
  );
}

/** Resolves with null when the filter's category was deleted. */
export function readFigureRows(
  database: Database,
  filter: FigureFilter,
  transactionLimit: number,
  today: LocalDate,
): Promise<FigureRows | null> {
  return database.read(async (session) => {
    const index = await selectCategoryIndex(session);
    if (isFilterStale(filter, index)) return null;

    // The ids come from the transactions, because Uncategorized also covers ids that no category has.
    const totals = (await selectCategoryTotals(session, filter)).filter(
      ({ categoryId }) => isCategoryInFilter(categoryId, filter, index),
    );
    const categoryIds = totals.map(({ categoryId }) => categoryId);
    const transactions = await session.selectAll<TransactionSummary>(
      `SELECT id, name, kind, amountMinor, currency, categoryId, date
       FROM ${FILTERED_TRANSACTIONS} AND categoryId IN ${JSON_LIST}
       ORDER BY date DESC, id DESC LIMIT ?`,
      [
        ...getFilterValues(filter),
        JSON.stringify(categoryIds),
        transactionLimit,
      ],
    );
    const ledgers = filterLedgers(await session.listLedgers(), filter, index);
    const occurrences = projectOccurrences(ledgers, filter, today);

    return {
      figure: {
        paidMinor: sumNumbers(totals.map(({ amountMinor }) => amountMinor)),
        projectedMinor: sumNumbers(
          occurrences.map(({ amountMinor }) => amountMinor),
        ),
      },
      transactionCount: sumNumbers(totals.map(({ count }) => count)),
      transactions,
      occurrences: occurrences.sort(compareOccurrences),
    };
  });
}
