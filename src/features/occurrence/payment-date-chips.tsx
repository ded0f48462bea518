import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Card } from '../../components/card';
import { Chip, ChipRow } from '../../components/chip';
import { DatePicker, type QuickDate } from '../../components/date-picker';
import { useFormatter } from '../../components/use-formatter';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { addDays, type LocalDate } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';

type PaymentDateChipsProps = {
  dueDate: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
};

/** The default payment date comes first. */
function listQuickDates(dueDate: LocalDate, today: LocalDate): QuickDate[] {
  const todayOption = { label: 'Today', date: today };
  return dueDate < today
    ? [{ label: 'On due date', date: dueDate }, todayOption]
    : [todayOption, { label: 'Yesterday', date: addDays(today, -1) }];
}

/** The date of a payment, which is never after today. */
export function PaymentDateChips({
  dueDate,
  value,
  onChange,
}: PaymentDateChipsProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const quickDates = listQuickDates(dueDate, today);
  const isOtherDate = quickDates.every(({ date }) => date !== value);

  function selectDate(date: LocalDate): void {
    setIsPickerShown(false);
    onChange(date);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerShown(!isPickerShown);
  }

  return (
    <>
      <ChipRow layout="wrap">
        {quickDates.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        <Chip
          role="button"
          icon={isNarrow ? undefined : Calendar}
          label={isOtherDate ? formatDate(value, today) : 'Other day'}
          isSelected={isOtherDate}
          onPress={togglePicker}
        />
      </ChipRow>
      {isPickerShown && (
        <Card>
          <DatePicker
            value={value}
            onChange={selectDate}
            maxDate={today}
            quickDates={[]}
          />
        </Card>
      )}
    </>
  );
}
