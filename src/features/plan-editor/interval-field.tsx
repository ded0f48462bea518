import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { type Option, OptionField } from '../../components/option-picker';
import {
  type CadenceInput,
  createCadenceInput,
} from '../../lib/forms/cadence-input';
import { hasFields, pickChangedFields } from '../../lib/forms/changed-fields';
import type { PlanInput } from '../../lib/forms/plan-input';
import type { LocalDate } from '../../lib/local-date';
import { CadenceFields } from '../schedule-fields/cadence-fields';

const CADENCE_BY_PRESET = {
  monthly: createCadenceInput('month'),
  biweekly: createCadenceInput('week', 2),
  weekly: createCadenceInput('week'),
};

type CadencePreset = keyof typeof CADENCE_BY_PRESET;
type IntervalChoice = CadencePreset | 'custom';

const OPTIONS: Option<IntervalChoice>[] = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'custom', label: 'Custom' },
];

function findPreset(cadence: CadenceInput): CadencePreset | undefined {
  return (Object.keys(CADENCE_BY_PRESET) as CadencePreset[]).find(
    (preset) =>
      !hasFields(pickChangedFields(CADENCE_BY_PRESET[preset], cadence)),
  );
}

/** A `ListGroup` row with the common intervals. "Custom" adds the rows of a full cadence under it. */
export function IntervalField({
  startDate,
}: {
  startDate: LocalDate;
}): ReactElement {
  const { field, formState } = useController<PlanInput, 'terms.cadence'>({
    name: 'terms.cadence',
  });
  const [isCustom, setIsCustom] = useState(!findPreset(field.value));
  const errors = formState.errors.terms?.cadence;

  function selectInterval(choice: IntervalChoice): void {
    setIsCustom(choice === 'custom');
    if (choice !== 'custom') field.onChange(CADENCE_BY_PRESET[choice]);
  }

  return (
    <>
      <OptionField
        icon={CalendarSync}
        label="Interval"
        options={OPTIONS}
        value={isCustom ? 'custom' : (findPreset(field.value) ?? 'custom')}
        onChange={selectInterval}
      />
      {isCustom && (
        <CadenceFields
          value={field.value}
          onChange={field.onChange}
          startDate={startDate}
          intervalCountError={errors?.intervalCount?.message}
          monthDaysError={errors?.monthDays?.message}
        />
      )}
    </>
  );
}
