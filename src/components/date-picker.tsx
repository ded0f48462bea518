import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  getDateInMonth,
  getMonthNumber,
  getYear,
  isDateInRange,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../lib/local-date';
import { useToday } from '../stores/device-store';
import { radii, sizes, spacing } from '../theme';
import { Chip, ChipRow } from './chip';
import { MonthGrid } from './month-grid';
import { PeriodNavigator } from './period-navigator';
import { ScrollIntoView } from './scroll-into-view';
import { Text } from './text';
import { Touchable } from './touchable';
import { useFormatter } from './use-formatter';
import { useTheme } from './use-theme';

const MONTHS_PER_YEAR = 12;

export type QuickDate = { label: string; date: LocalDate };

export type DatePickerProps = {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Chips above the grid. Defaults to Yesterday, Today and Tomorrow; dates outside the limits are omitted. */
  quickDates?: readonly QuickDate[];
};

/** Every value is a month number. */
type YearGridProps = {
  selectedMonth: number;
  minMonth: number;
  maxMonth: number;
  onSelectMonth: (monthNumber: number) => void;
};

function YearGrid({
  selectedMonth,
  minMonth,
  maxMonth,
  onSelectMonth,
}: YearGridProps): ReactElement {
  const { colors } = useTheme();
  const { formatMonth, formatMonthYear } = useFormatter();
  const firstMonth = selectedMonth - (selectedMonth % MONTHS_PER_YEAR);

  return (
    <View style={styles.yearGrid}>
      {Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
        const monthNumber = firstMonth + monthIndex;
        const date = getDateInMonth(monthNumber, 1);
        const isSelected = monthNumber === selectedMonth;
        return (
          <Touchable
            key={monthIndex}
            aria-label={formatMonthYear(date)}
            disabled={monthNumber < minMonth || monthNumber > maxMonth}
            onPress={() => onSelectMonth(monthNumber)}
            style={[
              styles.month,
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text
              variant="control"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.1}
            >
              {formatMonth(date)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Quick chips over a month grid. Its title opens the year's months. It has no surface: put it in a `Card`. */
export function DatePicker({
  value,
  onChange,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  quickDates,
}: DatePickerProps): ReactElement {
  const today = useToday();
  const { formatMonthYear } = useFormatter();
  const [requestedMonth, setRequestedMonth] = useState<number | null>(null);
  const [isYearShown, setIsYearShown] = useState(false);

  const minMonth = getMonthNumber(minDate);
  const maxMonth = getMonthNumber(maxDate);
  const monthNumber = Math.min(
    maxMonth,
    Math.max(minMonth, requestedMonth ?? getMonthNumber(value ?? today)),
  );
  const month = getDateInMonth(monthNumber, 1);
  const monthStep = isYearShown ? MONTHS_PER_YEAR : 1;
  const availableQuickDates = (
    quickDates ?? [
      { label: 'Yesterday', date: addDays(today, -1) },
      { label: 'Today', date: today },
      { label: 'Tomorrow', date: addDays(today, 1) },
    ]
  ).filter(({ date }) => isDateInRange(date, { from: minDate, to: maxDate }));

  function showMonth(nextMonthNumber: number): void {
    setRequestedMonth(nextMonthNumber);
    setIsYearShown(false);
  }

  function selectDate(date: LocalDate): void {
    showMonth(getMonthNumber(date));
    onChange(date);
  }

  return (
    <ScrollIntoView>
      <ChipRow layout="wrap">
        {availableQuickDates.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
      </ChipRow>
      <PeriodNavigator
        title={isYearShown ? String(getYear(month)) : formatMonthYear(month)}
        unit={isYearShown ? 'year' : 'month'}
        onPrevious={() => setRequestedMonth(monthNumber - monthStep)}
        onNext={() => setRequestedMonth(monthNumber + monthStep)}
        isPreviousDisabled={monthNumber === minMonth}
        isNextDisabled={monthNumber === maxMonth}
        disclosure={{
          isExpanded: isYearShown,
          hint: 'Choose another month or year',
          onToggle: () => setIsYearShown(!isYearShown),
        }}
      />
      {isYearShown ? (
        <YearGrid
          selectedMonth={monthNumber}
          minMonth={minMonth}
          maxMonth={maxMonth}
          onSelectMonth={showMonth}
        />
      ) : (
        <MonthGrid
          month={month}
          selectedDate={value}
          onSelectDate={selectDate}
          minDate={minDate}
          maxDate={maxDate}
        />
      )}
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  yearGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  month: {
    width: '33.33%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
