import { ALL_DATES, compareDates, type LocalDate } from '../local-date';
import type { Transaction } from '../records';
import { type Ledger, mapPaymentsByIndex } from './ledger';
import { isUnpaid, listOccurrences, type Occurrence } from './occurrences';

export type HistoryEntry = { key: string; date: LocalDate } & (
  | { occurrence: Occurrence; payment: Transaction | null }
  /** A down payment, a payoff, or a payment that settles no occurrence. */
  | { occurrence: null; payment: Transaction }
);

/** The indexes `[start, end)` of a list of entries. */
export type HistoryWindow = { start: number; end: number };

const EARLIER_ENTRY_COUNT = 3;
const WINDOW_SIZE = 8;
const MIN_EXPANSION_SIZE = 24;

/** On one date, a down payment comes first and a payoff last. */
function getRoleOrder({ payment }: HistoryEntry): number {
  if (payment?.role === 'downPayment') return -1;
  return payment?.role === 'payoff' ? 1 : 0;
}

/** Every occurrence and every payment of a schedule, each once, earliest first. */
export function listHistoryEntries(
  ledger: Ledger,
  payments: readonly Transaction[],
  today: LocalDate,
): HistoryEntry[] {
  const paymentByIndex = mapPaymentsByIndex(ledger, payments);
  const unlistedPayments = new Set(payments);
  const entries = listOccurrences(ledger, ALL_DATES, today).map(
    (occurrence): HistoryEntry => {
      const payment = paymentByIndex.get(occurrence.index) ?? null;
      if (payment) unlistedPayments.delete(payment);
      const { occurrenceDate: key, date } = occurrence;
      return { key, date, occurrence, payment };
    },
  );
  if (unlistedPayments.size === 0) return entries;

  for (const payment of unlistedPayments) {
    const { id: key, date } = payment;
    entries.push({ key, date, occurrence: null, payment });
  }
  return entries.sort(
    (left, right) =>
      compareDates(left.date, right.date) ||
      getRoleOrder(left) - getRoleOrder(right),
  );
}

/** A few entries before the next due one and a few from it, or the last ones when nothing is due. */
export function getInitialWindow(
  entries: readonly HistoryEntry[],
): HistoryWindow {
  const dueIndex = entries.findIndex(
    ({ occurrence }) => occurrence?.state === 'due',
  );
  const anchorIndex = dueIndex === -1 ? entries.length : dueIndex;
  const start = Math.max(
    0,
    Math.min(anchorIndex - EARLIER_ENTRY_COUNT, entries.length - WINDOW_SIZE),
  );
  return { start, end: Math.min(start + WINDOW_SIZE, entries.length) };
}

/** Doubling reaches the end of a ten-year daily history in a few presses. */
export function getExpandedCount(revealedCount: number): number {
  return Math.max(MIN_EXPANSION_SIZE, revealedCount * 2);
}

export function countUnpaidEntries(entries: readonly HistoryEntry[]): number {
  return entries.filter(({ occurrence }) => occurrence && isUnpaid(occurrence))
    .length;
}
