import type { ReactElement } from 'react';
import { Amount } from '../../components/amount';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { useFormatter } from '../../components/use-formatter';
import type { Ledger } from '../../lib/schedules/ledger';
import { listPreviewOccurrences } from '../../lib/schedules/previews';
import { getDefaultEffectiveDate } from '../../lib/schedules/revision';
import { countSeriesDatesBefore } from '../../lib/schedules/series';
import { isDateChange } from '../../lib/schedules/term-change';
import { useToday } from '../../stores/device-store';
import { AppliesFromField } from '../schedule-fields/applies-from-field';
import { DatesPreview } from './dates-preview';
import { RepeatFields } from './repeat-fields';
import { useEntryField } from './use-entry-form';
import { type BillEdit, useRevisionPreview } from './use-revision-preview';

const PREVIEW_ROW_COUNT = 4;

type RevisedOccurrencesProps = { ledger: Ledger; firstChangedIndex: number };

/** Starts one occurrence before the change, to show what stays. */
function RevisedOccurrences({
  ledger,
  firstChangedIndex,
}: RevisedOccurrencesProps): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useFormatter();
  const occurrences = listPreviewOccurrences(
    ledger,
    firstChangedIndex - 1,
    PREVIEW_ROW_COUNT,
    today,
  );
  const footer =
    ledger.estimatedAmountMinor === null
      ? 'Payments already made stay as they are.'
      : 'While “Amount varies” is on, planned amounts follow your last three payments.';

  return (
    <ListGroup title="After this change" footer={footer}>
      {occurrences.length === 0 && <ListRow label="Nothing is due for now" />}
      {occurrences.map(({ index, date, amountMinor, isEstimated }) => (
        <ListRow
          key={index}
          label={formatWeekdayDate(date, today)}
          subtitle={index < firstChangedIndex ? 'Stays as it is' : undefined}
          trailing={
            <Amount
              amountMinor={amountMinor}
              currency={ledger.schedule.currency}
              isEstimate={isEstimated}
              color={index < firstChangedIndex ? 'textSecondary' : 'text'}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

/** "Repeat" and, once the amount or the dates differ, "Applies from" with its result. */
export function RevisionFields(edit: BillEdit): ReactElement {
  const { ledger, original } = edit;
  const today = useToday();
  const effectiveDate = useEntryField('effectiveDate');
  const { terms, revisedLedger } = useRevisionPreview(edit);
  const wasOneOff = original.repeat === 'none';
  const nextDate = getDefaultEffectiveDate(ledger, today, false);

  return (
    <>
      <RepeatFields offersNone={wasOneOff}>
        <DatesPreview
          ledger={revisedLedger}
          startIndex={countSeriesDatesBefore(ledger.series, nextDate)}
        />
      </RepeatFields>
      {terms && !wasOneOff && (
        <>
          <ListGroup>
            <AppliesFromField
              ledger={ledger}
              value={terms.effectiveDate}
              onChange={effectiveDate.onChange}
              changesDates={isDateChange(terms)}
              error={effectiveDate.error}
            />
          </ListGroup>
          {revisedLedger && (
            <RevisedOccurrences
              ledger={revisedLedger}
              firstChangedIndex={countSeriesDatesBefore(
                ledger.series,
                terms.effectiveDate,
              )}
            />
          )}
        </>
      )}
    </>
  );
}
