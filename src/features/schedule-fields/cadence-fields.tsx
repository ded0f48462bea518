import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Option, OptionField } from '../../components/option-picker';
import { SegmentedControl } from '../../components/segmented-control';
import { StepperRow } from '../../components/stepper';
import {
  type CadenceInput,
  setIntervalUnit,
} from '../../lib/forms/cadence-input';
import type { LocalDate } from '../../lib/local-date';
import {
  type IntervalUnit,
  LIMITS,
  type WeekendAdjustment,
} from '../../lib/records';
import { spacing } from '../../theme';
import { MonthPatternFields } from './month-pattern-fields';

const UNIT_OPTIONS: { value: IntervalUnit; label: string }[] = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
];

const WEEKEND_OPTIONS: Option<WeekendAdjustment>[] = [
  { value: 'none', label: 'Keep it' },
  { value: 'previousFriday', label: 'Friday before' },
  { value: 'nextMonday', label: 'Monday after' },
];

type CadenceFieldsProps = {
  value: CadenceInput;
  onChange: (value: CadenceInput) => void;
  /** The first due date. It supplies the default day and weekday. */
  startDate: LocalDate;
  intervalCountError?: string;
  monthDaysError?: string;
};

/** The `ListGroup` rows of a custom cadence. `cadenceSchema` validates the value. */
export function CadenceFields({
  value,
  onChange,
  startDate,
  intervalCountError,
  monthDaysError,
}: CadenceFieldsProps): ReactElement {
  return (
    <>
      <StepperRow
        icon={Repeat}
        label="Interval"
        title="Repeat every"
        value={value.intervalCount}
        onChangeText={(intervalCount) => onChange({ ...value, intervalCount })}
        min={1}
        max={LIMITS.intervalCount}
        error={intervalCountError}
      />
      <View style={styles.units}>
        <SegmentedControl
          label="Interval unit"
          options={UNIT_OPTIONS}
          value={value.intervalUnit}
          onChange={(unit) => onChange(setIntervalUnit(value, unit))}
        />
      </View>
      {value.intervalUnit === 'month' && (
        <MonthPatternFields
          value={value}
          onChange={onChange}
          startDate={startDate}
          monthDaysError={monthDaysError}
        />
      )}
      <OptionField
        icon={CalendarOff}
        label="If it falls on a weekend"
        options={WEEKEND_OPTIONS}
        value={value.weekendAdjustment}
        onChange={(weekendAdjustment) =>
          onChange({ ...value, weekendAdjustment })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  units: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
});
