import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { LocalDate } from '../lib/local-date';
import { useToday } from '../stores/device-store';
import { spacing } from '../theme';
import { DatePicker, type DatePickerProps } from './date-picker';
import { Icon, type IconComponent } from './icon';
import { ListRow } from './list-row';
import { useFormatter } from './use-formatter';

type DateFieldProps = DatePickerProps & {
  label: string;
  icon?: IconComponent;
  /** Shown while `value` is null. */
  placeholder?: string;
  error?: string;
};

/** A `ListGroup` row that expands a `DatePicker` under itself and collapses on a selection. */
export function DateField({
  label,
  icon = Calendar,
  placeholder = 'Choose',
  error,
  onChange,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const today = useToday();
  const { formatDayLabel } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { value } = pickerProps;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectDate(date: LocalDate): void {
    setIsExpanded(false);
    onChange(date);
  }

  return (
    <View>
      <ListRow
        icon={icon}
        label={label}
        value={value ? formatDayLabel(value, today) : placeholder}
        error={error}
        aria-expanded={isExpanded}
        onPress={togglePicker}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="textSecondary"
            size={18}
          />
        }
      />
      {isExpanded && (
        <View style={styles.picker}>
          <DatePicker {...pickerProps} onChange={selectDate} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.card, paddingBottom: spacing.sm },
});
