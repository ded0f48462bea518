import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GroupCaption, ListGroup } from '../../components/list-group';
import { SegmentedControl } from '../../components/segmented-control';
import {
  getCadenceForRepeat,
  NO_END,
  type RepeatOption,
} from '../../lib/forms/entry-form';
import { spacing } from '../../theme';
import { CadenceFields } from '../schedule-fields/cadence-fields';
import { useEntryField, useEntryFormContext } from './use-entry-form';

const REPEAT_OPTIONS: { value: RepeatOption; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
  { value: 'custom', label: 'Custom' },
];

type RepeatFieldsProps = {
  offersNone: boolean;
  /** The preview of the dates. */
  children: ReactNode;
};

export function RepeatFields({
  offersNone,
  children,
}: RepeatFieldsProps): ReactElement {
  const { control } = useEntryFormContext();
  const { errors } = useFormState({ control, name: 'cadence' });
  const repeat = useEntryField('repeat');
  const cadence = useEntryField('cadence');
  const date = useEntryField('date');
  const end = useEntryField('end');
  const isAmountEstimated = useEntryField('isAmountEstimated');

  function selectRepeat(option: RepeatOption): void {
    Keyboard.dismiss();
    repeat.onChange(option);
    cadence.onChange(getCadenceForRepeat(option, cadence.value));
    // A one-off hides these fields, so it must not keep their values.
    if (option === 'none') {
      end.onChange(NO_END);
      isAmountEstimated.onChange(false);
    }
  }

  return (
    <>
      <View style={styles.section}>
        <GroupCaption>Repeat</GroupCaption>
        <SegmentedControl
          label="Repeat"
          options={REPEAT_OPTIONS.filter(
            ({ value }) => offersNone || value !== 'none',
          )}
          value={repeat.value}
          onChange={selectRepeat}
        />
        {repeat.value !== 'none' && children}
      </View>
      {repeat.value === 'custom' && (
        <ListGroup>
          <CadenceFields
            value={cadence.value}
            onChange={cadence.onChange}
            startDate={date.value}
            intervalCountError={errors.cadence?.intervalCount?.message}
            monthDaysError={errors.cadence?.monthDays?.message}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.row },
});
