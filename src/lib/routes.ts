import type { CurrencyCode } from './currencies';
import type { LocalDate } from './local-date';
import type { Kind } from './records';

// The routes by which features open each other. A deep link can supply any parameter, so screens validate them.

type Route<Parameters> = { pathname: string; params: Parameters };

export type OccurrenceParameters = {
  scheduleId: string;
  occurrenceDate: LocalDate;
};

export type EntryEditorParameters = {
  /** Preselects the repeat option. */
  repeat?: 'monthly';
  date?: LocalDate;
  /** Edits this transaction. */
  transactionId?: string;
  /** Turns this saved transaction into a recurring bill. */
  convertedTransactionId?: string;
  /** Edits this bill. */
  scheduleId?: string;
};

export type PlanEditorParameters = {
  /** These carry over an entry that is not saved yet. */
  name?: string;
  amountText?: string;
  currency?: CurrencyCode;
  kind?: Kind;
  categoryId?: string;
  date?: LocalDate;
  note?: string;
  /** The id for the new plan, unless a schedule has it. The Entry Editor below closes itself once that plan exists. */
  draftId?: string;
  /** Replaces this saved transaction with the plan. */
  convertedTransactionId?: string;
  /** Edits this plan. */
  scheduleId?: string;
};

export type TransactionListParameters = {
  from: LocalDate;
  to: LocalDate;
  currency: CurrencyCode;
  kind: Kind;
  categoryId?: string;
  /** `direct` leaves out the subcategories of `categoryId`. */
  categoryScope?: 'direct';
  /** The segment to open on. Defaults to `paid`, unless that is empty. */
  segment?: 'paid' | 'projected';
};

export const ALL_BILLS_ROUTE = '/bills';
export const FIND_BILLS_ROUTE = '/find-bills';
export const IMPORT_ROUTE = '/import';
/** Without `origin`, a private Quick Entry counts as opened from outside the app and masks every amount. */
export const QUICK_ENTRY_ROUTE = '/quick-entry?origin=app';
export const WIDGET_GUIDE_ROUTE = '/settings/widgets';

export function getEntryEditorRoute(
  params: EntryEditorParameters = {},
): Route<EntryEditorParameters> {
  return { pathname: '/edit/entry', params };
}

export function getPlanEditorRoute(
  params: PlanEditorParameters = {},
): Route<PlanEditorParameters> {
  return { pathname: '/edit/plan', params };
}

export function getPastPaymentsRoute(
  scheduleId: string,
): Route<{ scheduleId: string }> {
  return { pathname: '/edit/past-payments', params: { scheduleId } };
}

export function getOccurrenceRoute({
  scheduleId,
  occurrenceDate,
}: OccurrenceParameters): Route<OccurrenceParameters> {
  return {
    pathname: '/sheet/occurrence',
    params: { scheduleId, occurrenceDate },
  };
}

export function getScheduleRoute(id: string): Route<{ id: string }> {
  return { pathname: '/schedule/[id]', params: { id } };
}

export function getTransactionRoute(id: string): Route<{ id: string }> {
  return { pathname: '/transaction/[id]', params: { id } };
}

export function getTransactionListRoute(
  params: TransactionListParameters,
): Route<TransactionListParameters> {
  return { pathname: '/transactions', params };
}
