import type { CurrencyCode } from '../lib/currencies';
import { UNCATEGORIZED_ID } from '../lib/default-categories';
import type { LocalDate } from '../lib/local-date';
import type { Kind } from '../lib/records';
import { getTermAt } from '../lib/schedules/terms';
import { normalizeSearchText } from '../lib/search-text';
import { selectCategoryIndex } from './category-index';
import type { Database, ReadSession } from './database';

export type EntrySuggestion = {
  categoryId: string;
  /** Null when no earlier entry has the name. */
  amount: { amountMinor: number; currency: CurrencyCode } | null;
};

type EarlierEntry = {
  categoryId: string;
  amountMinor: number;
  currency: CurrencyCode;
};

async function findEarlierEntry(
  session: ReadSession,
  normalizedName: string,
  kind: Kind,
  today: LocalDate,
): Promise<EarlierEntry | undefined> {
  const [transaction] = await session.selectAll<EarlierEntry>(
    // A down payment or a payoff is not a typical amount.
    `SELECT categoryId, amountMinor, currency FROM visible_transactions
     WHERE normalizedName = ? AND kind = ? AND role IS NULL
     ORDER BY date DESC LIMIT 1`,
    [normalizedName, kind],
  );
  if (transaction) return transaction;

  const schedule = (await session.listLedgers()).find(
    ({ schedule: candidate }) =>
      candidate.kind === kind &&
      normalizeSearchText(candidate.name) === normalizedName,
  )?.schedule;
  return schedule && { ...schedule, ...getTermAt(schedule, today) };
}

/** From the latest transaction named `name`, or else a schedule. Without a category from either, a category of that name. */
export function readEntrySuggestion(
  database: Database,
  name: string,
  kind: Kind,
  today: LocalDate,
): Promise<EntrySuggestion> {
  const normalizedName = normalizeSearchText(name);
  return database.read(async (session) => {
    const entry = await findEarlierEntry(session, normalizedName, kind, today);
    const { categories } = await selectCategoryIndex(session);
    const candidates = categories.filter(
      (category) => category.kind === kind && category.id !== UNCATEGORIZED_ID,
    );
    const category =
      candidates.find(({ id }) => id === entry?.categoryId) ??
      candidates.find(
        (candidate) => normalizeSearchText(candidate.name) === normalizedName,
      );
    return {
      categoryId: category?.id ?? UNCATEGORIZED_ID,
      amount: entry
        ? { amountMinor: entry.amountMinor, currency: entry.currency }
        : null,
    };
  });
}
