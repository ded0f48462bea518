import { useWatch } from 'react-hook-form';
import type { ScheduleWithPayments } from '../../db/schedules';
import { buildBillRevision } from '../../lib/forms/bill-edit';
import { cadenceSchema } from '../../lib/forms/cadence-input';
import {
  endSchema,
  type Entry,
  type EntryFormValues,
} from '../../lib/forms/entry-form';
import { parseAmount } from '../../lib/money';
import type { Ledger } from '../../lib/schedules/ledger';
import { reviseSchedule } from '../../lib/schedules/revision';
import type { TermChange } from '../../lib/schedules/term-change';
import { useLocale, useToday } from '../../stores/device-store';
import { useEntryFormContext } from './use-entry-form';

export type BillEdit = ScheduleWithPayments & {
  /** The bill as the editor opened it. */
  original: Entry;
};

type RevisionPreview = {
  /** Undefined while the amount and the dates are unchanged. */
  terms: TermChange | undefined;
  /** Null while the edit is invalid or refused. */
  revisedLedger: Ledger | null;
};

/** What saving now would do to the dates and the amounts. */
export function useRevisionPreview({
  ledger,
  payments,
  original,
}: BillEdit): RevisionPreview {
  const today = useToday();
  const { decimalSeparator } = useLocale();
  const { control } = useEntryFormContext();
  const { amount: amountText, ...values } = useWatch({
    control,
    // The preview shows neither field, so typing in them must not re-render it.
    compute: (formValues: EntryFormValues) => ({
      ...formValues,
      name: original.name,
      note: original.note,
    }),
  });

  const amount = parseAmount(amountText, { ...values, decimalSeparator });
  const cadence = cadenceSchema.safeParse(values.cadence).data;
  const end = endSchema.safeParse(values.end).data;
  const edited: Entry = {
    ...values,
    amountMinor: amount.ok ? amount.amountMinor : original.amountMinor,
    cadence: cadence ?? original.cadence,
    end: end ?? original.end,
  };

  const revision = buildBillRevision(ledger, original, edited, today);
  const result = reviseSchedule(ledger, payments, revision, today);
  const isValid = amount.ok && cadence && end;
  return {
    terms: revision.terms,
    revisedLedger: isValid && result.ok ? result.ledger : null,
  };
}
