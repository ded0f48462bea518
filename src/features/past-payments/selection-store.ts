import { createStore, type StoreApi } from 'zustand';
import type { LocalDate } from '../../lib/local-date';
import { parseAmount, type ParseAmountResult } from '../../lib/money';
import type { Occurrence } from '../../lib/schedules/occurrences';

/** Holds only what differs from the default, by `occurrenceDate`, so it survives a refetch of the rows. */
export type Selection = {
  uncheckedDates: ReadonlySet<LocalDate>;
  amountTextByDate: ReadonlyMap<LocalDate, string>;
  /** The row being typed in. Its error waits, because "0." is on the way to "0.50". */
  editingDate: LocalDate | null;
};

type SelectionState = Selection & {
  setChecked(dates: readonly LocalDate[], isChecked: boolean): void;
  setAmountText(date: LocalDate, amountText: string): void;
  endEditing(): void;
};

export type SelectionStore = StoreApi<SelectionState>;

/** Each row subscribes to its own values, so typing in one re-renders no other. */
export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    uncheckedDates: new Set(),
    amountTextByDate: new Map(),
    editingDate: null,
    setChecked(dates, isChecked) {
      const uncheckedDates = new Set(get().uncheckedDates);
      for (const date of dates) {
        if (isChecked) uncheckedDates.delete(date);
        else uncheckedDates.add(date);
      }
      set({ uncheckedDates });
    },
    setAmountText(date, amountText) {
      const amountTextByDate = new Map(get().amountTextByDate);
      set({
        amountTextByDate: amountTextByDate.set(date, amountText),
        editingDate: date,
      });
    },
    endEditing: () => set({ editingDate: null }),
  }));
}

/** `amountText` is undefined while the row still has its planned amount. */
export function parseRowAmount(
  { amountMinor, schedule: { currency } }: Occurrence,
  amountText: string | undefined,
  decimalSeparator: string,
): ParseAmountResult {
  return amountText === undefined
    ? { ok: true, amountMinor }
    : parseAmount(amountText, { currency, decimalSeparator });
}

export type SelectionSummary = {
  checkedCount: number;
  /** The checked rows whose amount is valid. */
  payments: { occurrenceDate: LocalDate; amountMinor: number }[];
  firstInvalidIndex: number | null;
};

export function summarizeSelection(
  occurrences: readonly Occurrence[],
  { uncheckedDates, amountTextByDate }: Selection,
  decimalSeparator: string,
): SelectionSummary {
  const summary: SelectionSummary = {
    checkedCount: 0,
    payments: [],
    firstInvalidIndex: null,
  };
  occurrences.forEach((occurrence, index) => {
    const { occurrenceDate } = occurrence;
    if (uncheckedDates.has(occurrenceDate)) return;

    summary.checkedCount += 1;
    const amountText = amountTextByDate.get(occurrenceDate);
    const result = parseRowAmount(occurrence, amountText, decimalSeparator);
    if (result.ok) {
      summary.payments.push({
        occurrenceDate,
        amountMinor: result.amountMinor,
      });
    } else {
      summary.firstInvalidIndex ??= index;
    }
  });
  return summary;
}
