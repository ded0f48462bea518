import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { InlineAmountInput } from '../../components/amount-input';
import { Checkbox } from '../../components/checkbox';
import { RowError } from '../../components/field-error';
import { RowSeparator } from '../../components/list-group';
import { useFormatter } from '../../components/use-formatter';
import { useIsLargeText } from '../../components/use-is-large-text';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useLocale } from '../../stores/device-store';
import { spacing } from '../../theme';
import { parseRowAmount, type SelectionStore } from './selection-store';

type PastPaymentRowProps = { occurrence: Occurrence; store: SelectionStore };

export function PastPaymentRow({
  occurrence,
  store,
}: PastPaymentRowProps): ReactElement {
  const { decimalSeparator } = useLocale();
  const { describeAmountError, formatAmountInput, formatDateWithYear } =
    useFormatter();
  const isStacked = useIsLargeText();
  const { occurrenceDate, amountMinor } = occurrence;
  const { currency } = occurrence.schedule;
  const { setChecked, setAmountText, endEditing } = store.getState();
  const { isChecked, amountText, isEditing } = useStore(
    store,
    useShallow((state) => ({
      isChecked: !state.uncheckedDates.has(occurrenceDate),
      amountText: state.amountTextByDate.get(occurrenceDate),
      isEditing: state.editingDate === occurrenceDate,
    })),
  );

  const dateLabel = formatDateWithYear(occurrence.date);
  const result = parseRowAmount(occurrence, amountText, decimalSeparator);
  const error =
    isChecked && !isEditing && !result.ok
      ? describeAmountError(result.reason, currency)
      : undefined;

  return (
    <View>
      <RowSeparator />
      <View
        style={[styles.row, isStacked ? styles.stackedRow : styles.inlineRow]}
      >
        <Checkbox
          label={dateLabel}
          isChecked={isChecked}
          onChange={(value) => setChecked([occurrenceDate], value)}
          style={isStacked ? styles.stackedCheckbox : styles.inlineCheckbox}
        />
        <InlineAmountInput
          label={`Amount for ${dateLabel}`}
          currency={currency}
          value={amountText ?? formatAmountInput(amountMinor, currency)}
          onChangeText={(text) => setAmountText(occurrenceDate, text)}
          onBlur={endEditing}
          hasError={Boolean(error)}
          isDimmed={!isChecked}
        />
      </View>
      <RowError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.row,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineCheckbox: { flex: 1 },
  stackedRow: { alignItems: 'flex-end', paddingBottom: spacing.md },
  stackedCheckbox: { alignSelf: 'stretch' },
});
