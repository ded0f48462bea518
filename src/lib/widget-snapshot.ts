import type { LocalDate } from './local-date';

// targets/widgets/WidgetSnapshot.swift decodes these types. Change both together, with the version.
export const WIDGET_SNAPSHOT_VERSION = 1;

export type WidgetItem = {
  name: string;
  /** "Overdue", "Today", "Tomorrow" or "Jan 13". */
  dueText: string;
  /** "$96.00", or "~$96.00" for an estimate. Null in Privacy mode. */
  amountText: string | null;
  isOverdue: boolean;
  accessibilityLabel: string;
};

/** What the widgets show on one date. */
export type WidgetDay = {
  date: LocalDate;
  items: WidgetItem[];
  /** "3". */
  dueCountText: string;
  /** "3 bills due". */
  dueSummary: string;
  /** "Next: Mon, Jan 11". */
  nextDueText: string;
  /** "Jan 11". */
  nextDueShortText: string;
};

export type WidgetSnapshot = {
  version: typeof WIDGET_SNAPSHOT_VERSION;
  /** Consecutive dates, oldest first. */
  days: WidgetDay[];
};
