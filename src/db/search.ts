import { sumNumbers } from '../lib/arrays';
import type { CategoryIndex } from '../lib/category-index';
import { ALL_DATES, type LocalDate } from '../lib/local-date';
import type { Kind, Transaction } from '../lib/records';
import {
  type CategorySet,
  findCategoriesById,
  findCategoriesByName,
  matchSchedules,
  type ScheduleMatch,
  type SearchQuery,
} from '../lib/search-query';
import type { Money } from '../lib/totals';
import type { TransactionSummary } from '../lib/transaction-summary';
import type { SqlValue } from '../services/sql-connection';
import { selectCategoryIndex } from './category-index';
import type { Database } from './database';
import { JSON_LIST, type SqlExecutor } from './sql';

export const SEARCH_PAGE_SIZE = 50;

export type TransactionMatch = TransactionSummary & Pick<Transaction, 'note'>;

export type SearchCursor = Pick<Transaction, 'date' | 'id'>;

export type SearchTotal = Money & { kind: Kind; count: number };

export type SearchPage = {
  /** Newest first. */
  transactions: TransactionMatch[];
  /** Null on the last page. */
  nextCursor: SearchCursor | null;
};

/** The first page, and what describes every page. */
export type SearchResults = SearchPage & {
  query: SearchQuery;
  schedules: ScheduleMatch[];
  transactionCount: number;
  /** One per kind and currency. */
  totals: SearchTotal[];
};

type Condition = { sql: string; parameters: SqlValue[] };

function joinConditions(
  operator: 'AND' | 'OR',
  conditions: readonly (Condition | null)[],
): Condition {
  const present = conditions.filter((condition) => condition !== null);
  return {
    sql: `(${present.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: present.flatMap(({ parameters }) => parameters),
  };
}

function buildCategoryCondition({ ids, isComplement }: CategorySet): Condition {
  return {
    sql: `categoryId ${isComplement ? 'NOT IN' : 'IN'} ${JSON_LIST}`,
    parameters: [JSON.stringify(ids)],
  };
}

/** Unlike `LIKE`, `instr` has no wildcards, so `%` and `_` are plain text. */
function buildTextCondition(
  { normalizedText, amountText }: SearchQuery,
  index: CategoryIndex,
): Condition {
  const categories = findCategoriesByName(index, normalizedText);
  const hasCategories = categories.isComplement || categories.ids.length > 0;
  return joinConditions('OR', [
    {
      sql: 'instr(normalizedName, ?) OR instr(normalizedNote, ?)',
      parameters: [normalizedText, normalizedText],
    },
    amountText
      ? { sql: 'instr(amountText, ?)', parameters: [amountText] }
      : null,
    hasCategories ? buildCategoryCondition(categories) : null,
  ]);
}

/** Uses only columns of `transactions_by_date`, so a row that does not match is never read from the table. */
function buildCondition(
  query: SearchQuery,
  index: CategoryIndex,
  cursor: SearchCursor | null,
): Condition {
  const { normalizedText, kind, categoryId, range } = query;
  const { from, to } = range ?? ALL_DATES;
  return joinConditions('AND', [
    { sql: 'date BETWEEN ? AND ?', parameters: [from, cursor?.date ?? to] },
    cursor && {
      sql: '(date, id) < (?, ?)',
      parameters: [cursor.date, cursor.id],
    },
    kind && { sql: 'kind = ?', parameters: [kind] },
    categoryId
      ? buildCategoryCondition(findCategoriesById(index, categoryId))
      : null,
    normalizedText ? buildTextCondition(query, index) : null,
  ]);
}

async function selectPage(
  sql: SqlExecutor,
  condition: Condition,
): Promise<SearchPage> {
  const rows = await sql.selectAll<TransactionMatch>(
    `SELECT id, name, kind, amountMinor, currency, categoryId, date, note
     FROM visible_transactions WHERE ${condition.sql} ORDER BY date DESC, id DESC LIMIT ?`,
    [...condition.parameters, SEARCH_PAGE_SIZE + 1],
  );
  const transactions = rows.slice(0, SEARCH_PAGE_SIZE);
  const last = rows.length > SEARCH_PAGE_SIZE ? transactions.at(-1) : undefined;
  return {
    transactions,
    nextCursor: last ? { date: last.date, id: last.id } : null,
  };
}

function buildIdCondition({ transactions }: SearchPage): Condition {
  return {
    sql: `id IN ${JSON_LIST}`,
    parameters: [JSON.stringify(transactions.map(({ id }) => id))],
  };
}

function selectTotals(
  sql: SqlExecutor,
  condition: Condition,
): Promise<SearchTotal[]> {
  return sql.selectAll<SearchTotal>(
    `SELECT kind, currency, count(*) AS count, sum(amountMinor) AS amountMinor
     FROM visible_transactions WHERE ${condition.sql} GROUP BY kind, currency`,
    condition.parameters,
  );
}

export function readSearchResults(
  database: Database,
  query: SearchQuery,
  today: LocalDate,
): Promise<SearchResults> {
  return database.read(async (session) => {
    const index = await selectCategoryIndex(session);
    const condition = buildCondition(query, index, null);
    const page = await selectPage(session, condition);
    // When the page holds every match, its ids spare a second scan of the index.
    const totals = await selectTotals(
      session,
      page.nextCursor ? condition : buildIdCondition(page),
    );
    return {
      ...page,
      query,
      schedules: matchSchedules(
        await session.listLedgers(),
        query,
        index,
        today,
      ),
      transactionCount: sumNumbers(totals.map(({ count }) => count)),
      totals,
    };
  });
}

/** The page that follows `cursor`. */
export function readSearchPage(
  database: Database,
  query: SearchQuery,
  cursor: SearchCursor,
): Promise<SearchPage> {
  return database.read(async (session) =>
    selectPage(
      session,
      buildCondition(query, await selectCategoryIndex(session), cursor),
    ),
  );
}
