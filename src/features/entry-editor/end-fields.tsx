import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DateField } from '../../components/date-field';
import { type Option, OptionField } from '../../components/option-picker';
import { StepperRow } from '../../components/stepper';
import type { EndInput } from '../../lib/forms/entry-form';
import { addDays, addMonths, type LocalDate } from '../../lib/local-date';
import { LIMITS } from '../../lib/records';
import { useEntryField, useEntryFormContext } from './use-entry-form';

const END_OPTIONS: Option<EndInput['type']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After a set number' },
];

const QUICK_ENDS = [
  { label: '6 months', monthCount: 6 },
  { label: '1 year', monthCount: 12 },
  { label: '2 years', monthCount: 24 },
];

/** The day before the anniversary, so that a year of monthly payments is 12 and not 13. */
function getEndAfter(date: LocalDate, monthCount: number): LocalDate {
  return addDays(addMonths(date, monthCount), -1);
}

export function EndFields(): ReactElement {
  const { control } = useEntryFormContext();
  const { errors } = useFormState({ control, name: 'end' });
  const { value: end, onChange, error } = useEntryField('end');
  const { value: firstDate } = useEntryField('date');

  return (
    <>
      <OptionField
        icon={Flag}
        label="Ends"
        options={END_OPTIONS}
        value={end.type}
        onChange={(type) =>
          onChange({
            ...end,
            type,
            date: end.date ?? getEndAfter(firstDate, 12),
          })
        }
        error={end.type === 'never' ? error : undefined}
      />
      {end.type === 'date' && (
        <DateField
          label="End date"
          value={end.date}
          onChange={(date) => onChange({ ...end, date })}
          quickDates={QUICK_ENDS.map(({ label, monthCount }) => ({
            label,
            date: getEndAfter(firstDate, monthCount),
          }))}
          error={errors.end?.date?.message ?? error}
        />
      )}
      {end.type === 'count' && (
        <StepperRow
          icon={Layers}
          label="Number of payments"
          title="Payments in all"
          value={end.count}
          onChangeText={(count) => onChange({ ...end, count })}
          min={1}
          max={LIMITS.occurrenceCount}
          error={errors.end?.count?.message ?? error}
        />
      )}
    </>
  );
}
