import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/chip';
import { createCadenceInput } from '../../lib/forms/cadence-input';
import { hasFields, pickChangedFields } from '../../lib/forms/changed-fields';
import { spacing } from '../../theme';
import { usePlanField } from './use-plan-field';

const PRESETS = [
  {
    label: 'Pay in 4',
    paymentCount: '4',
    cadence: createCadenceInput('week', 2),
  },
  ...['6', '12', '24'].map((paymentCount) => ({
    label: `${paymentCount} months`,
    paymentCount,
    cadence: createCadenceInput('month'),
  })),
];

/** The common plans. Each sets the number of payments and the interval. */
export function PresetChips(): ReactElement {
  const paymentCount = usePlanField('terms.paymentCount');
  const cadence = usePlanField('terms.cadence');

  return (
    <View role="radiogroup" aria-label="Common plans" style={styles.row}>
      <ChipRow>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={
              preset.paymentCount === paymentCount.value &&
              !hasFields(pickChangedFields(preset.cadence, cadence.value))
            }
            onPress={() => {
              Keyboard.dismiss();
              paymentCount.onChange(preset.paymentCount);
              cadence.onChange(preset.cadence);
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingBottom: spacing.sm },
});
