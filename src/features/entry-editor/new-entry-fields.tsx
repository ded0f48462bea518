import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ListGroup } from '../../components/list-group';
import { SwitchRow } from '../../components/switch';
import { getMonthPattern } from '../../lib/forms/cadence-input';
import { buildPreviewLedger } from '../../lib/forms/entry-drafts';
import { isAlreadyPaid } from '../../lib/forms/entry-form';
import { useToday } from '../../stores/device-store';
import { DatesPreview } from './dates-preview';
import {
  EntryCategoryField,
  EntryDateField,
  NameField,
  NoteField,
} from './detail-fields';
import { RepeatFields } from './repeat-fields';
import { ScheduleOptionFields } from './schedule-option-fields';
import { useEntryField, useEntryFormContext } from './use-entry-form';

type NewEntryFieldsProps = {
  offersOneOff: boolean;
  /** Shown under the name. */
  suggestions?: ReactNode;
};

/** Everything under the amount, for an entry that has no schedule yet. */
export function NewEntryFields({
  offersOneOff,
  suggestions,
}: NewEntryFieldsProps): ReactElement {
  const today = useToday();
  const { control } = useEntryFormContext();
  const [kind, date, repeat, cadence, end] = useWatch({
    control,
    name: ['kind', 'date', 'repeat', 'cadence', 'end'],
  });
  const isPaidField = useEntryField('isPaid');
  const isPaid = isAlreadyPaid(
    { repeat, date, isPaid: isPaidField.value },
    today,
  );

  function getDateLabel(): string {
    if (repeat === 'none') return 'Date';
    // Other patterns are first due on or after this date.
    return getMonthPattern(cadence) === 'startDay' ? 'First due' : 'Starts';
  }

  return (
    <>
      <ListGroup>
        <NameField />
        {suggestions}
        <EntryCategoryField />
        <EntryDateField label={getDateLabel()} />
      </ListGroup>
      <RepeatFields offersNone={offersOneOff}>
        <DatesPreview ledger={buildPreviewLedger({ date, cadence, end })} />
      </RepeatFields>
      <ListGroup>
        {repeat === 'none' && (
          <SwitchRow
            icon={CircleCheck}
            label={kind === 'income' ? 'Already received' : 'Already paid'}
            isOn={isPaid}
            onChange={isPaidField.onChange}
          />
        )}
        {!isPaid && <ScheduleOptionFields />}
        <NoteField />
      </ListGroup>
    </>
  );
}
