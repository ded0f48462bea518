import type { ReactElement } from 'react';
import { alignCadenceWithDate } from '../../lib/forms/bill-edit';
import { getMonthPattern } from '../../lib/forms/cadence-input';
import { EntryDateField } from './detail-fields';
import { useEntryField } from './use-entry-form';

/** A saved bill's next date. A weekday or two days a month set the dates by themselves, so they hide this row. */
export function DueDateField({
  wasOneOff,
}: {
  wasOneOff: boolean;
}): ReactElement | null {
  const cadence = useEntryField('cadence');
  const date = useEntryField('date');
  const pattern = getMonthPattern(cadence.value);
  const isSetByPattern = pattern === 'weekday' || pattern === 'twiceMonthly';
  if (isSetByPattern && !wasOneOff && !date.error) return null;

  return (
    <EntryDateField
      label="Due date"
      onChange={(nextDate) =>
        cadence.onChange(alignCadenceWithDate(cadence.value, nextDate))
      }
    />
  );
}
