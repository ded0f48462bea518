import type { LocalDate } from '../local-date';
import type { Draft, Schedule } from '../records';
import { buildBillDraft, type TransactionFields } from '../schedules/drafts';
import { buildDraftLedger, type Ledger } from '../schedules/ledger';
import { cadenceSchema } from './cadence-input';
import {
  type End,
  endSchema,
  type Entry,
  type EntryFormValues,
  type EntryIssue,
} from './entry-form';

const ONE_OFF_END: End = { endDate: null, occurrenceCount: 1 };

type EntryDetails = Required<
  Pick<TransactionFields, 'name' | 'kind' | 'currency' | 'categoryId' | 'note'>
>;

/** The fields that a transaction and a schedule have in common, apart from the amount. */
export function pickEntryDetails(source: EntryDetails): EntryDetails {
  const { name, kind, currency, categoryId, note } = source;
  return { name, kind, currency, categoryId, note };
}

export function pickTransactionFields(
  source: EntryDetails & Pick<Entry, 'amountMinor' | 'date'>,
): EntryDetails & Pick<Entry, 'amountMinor' | 'date'> {
  const { amountMinor, date } = source;
  return { ...pickEntryDetails(source), amountMinor, date };
}

export function getScheduleEnd({
  repeat,
  end,
}: Pick<Entry, 'repeat' | 'end'>): End {
  return repeat === 'none' ? ONE_OFF_END : end;
}

export function buildEntrySchedule(
  id: string,
  entry: Entry,
  today: LocalDate,
): Draft<Schedule> {
  const { cadence, reminder } = entry;
  return buildBillDraft({
    id,
    ...pickEntryDetails(entry),
    ...cadence,
    ...getScheduleEnd(entry),
    ...reminder,
    amountMinor: entry.amountMinor,
    startDate: entry.date,
    autopayStartDate: entry.isAutopay ? today : null,
    isAmountEstimated: entry.isAmountEstimated,
  });
}

function buildDatesLedger({
  date,
  cadence,
  end,
}: Pick<Entry, 'date' | 'cadence' | 'end'>): Ledger {
  return buildDraftLedger(
    buildBillDraft({
      id: '',
      name: '',
      currency: '',
      amountMinor: 1,
      startDate: date,
      ...cadence,
      ...end,
    }),
  );
}

/** The dates of a form whose name and amount may still be blank. Null while the cadence or the end is invalid. */
export function buildPreviewLedger(
  values: Pick<EntryFormValues, 'date' | 'cadence' | 'end'>,
): Ledger | null {
  const cadence = cadenceSchema.safeParse(values.cadence).data;
  const end = endSchema.safeParse(values.end).data;
  return cadence && end
    ? buildDatesLedger({ date: values.date, cadence, end })
    : null;
}

export function findNewEntryIssue(entry: Entry): EntryIssue | null {
  return buildDatesLedger(entry).series.length === 0
    ? {
        field: 'end',
        message: 'The end date can’t be before the first due date',
      }
    : null;
}
