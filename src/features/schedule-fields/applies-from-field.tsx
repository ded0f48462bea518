import { FlashList } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/content-insets';
import {
  getGroupPosition,
  GroupCaption,
  GroupedItem,
} from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { OptionRow } from '../../components/option-picker';
import { PickerModal } from '../../components/picker-modal';
import { useFormatter } from '../../components/use-formatter';
import { listEffectiveOccurrences } from '../../lib/forms/term-edit';
import type { LocalDate } from '../../lib/local-date';
import type { Ledger } from '../../lib/schedules/ledger';
import { findOccurrence } from '../../lib/schedules/occurrences';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';

/** Rows that fit the picker without scrolling, on the smallest phone. */
const VISIBLE_ROW_COUNT = 6;

type AppliesFromFieldProps = {
  /** The schedule before the edit. */
  ledger: Ledger;
  /** An `occurrenceDate`. Start from `getDefaultEffectiveDate`. */
  value: LocalDate;
  onChange: (effectiveDate: LocalDate) => void;
  /** A date change cannot start before the last paid or skipped occurrence. */
  changesDates: boolean;
  error?: string;
};

function OccurrenceChoices({
  ledger,
  value,
  onChange,
  changesDates,
}: AppliesFromFieldProps): ReactElement {
  const today = useToday();
  const contentInsets = useContentInsets('modal');
  const { formatWeekdayDate } = useFormatter();
  const occurrences = useMemo(
    () => listEffectiveOccurrences(ledger, today, changesDates),
    [ledger, today, changesDates],
  );
  const selectedIndex = occurrences.findIndex(
    ({ occurrenceDate }) => occurrenceDate === value,
  );

  return (
    <FlashList
      data={occurrences}
      keyExtractor={({ occurrenceDate }) => occurrenceDate}
      initialScrollIndex={
        selectedIndex >= VISIBLE_ROW_COUNT ? selectedIndex - 2 : undefined
      }
      contentContainerStyle={contentInsets}
      ListHeaderComponent={
        <View style={styles.header}>
          <GroupCaption>
            Choose the first payment to change. Earlier ones stay as they are.
          </GroupCaption>
        </View>
      }
      renderItem={({ item, index }) => (
        <GroupedItem position={getGroupPosition(index, occurrences.length)}>
          <OptionRow
            label={formatWeekdayDate(item.date, today)}
            subtitle={item.state === 'overdue' ? 'Overdue' : undefined}
            isSelected={item.occurrenceDate === value}
            onPress={() => onChange(item.occurrenceDate)}
          />
        </GroupedItem>
      )}
    />
  );
}

/** A `ListGroup` row that selects the first occurrence that an edit changes. */
export function AppliesFromField(props: AppliesFromFieldProps): ReactElement {
  const { ledger, value, onChange, error } = props;
  const today = useToday();
  const { formatWeekdayDate } = useFormatter();
  const [isVisible, setIsVisible] = useState(false);
  // A paused or finished schedule has no occurrence to select.
  const occurrence = findOccurrence(ledger, value, today);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <>
      <ListRow
        icon={CalendarClock}
        label="Applies from"
        value={formatWeekdayDate(occurrence?.date ?? value, today)}
        error={error}
        onPress={occurrence ? openPicker : undefined}
      />
      <PickerModal
        title="Applies from"
        isVisible={isVisible}
        isScrollable={false}
        onClose={() => setIsVisible(false)}
      >
        <OccurrenceChoices
          {...props}
          onChange={(effectiveDate) => {
            onChange(effectiveDate);
            setIsVisible(false);
          }}
        />
      </PickerModal>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
