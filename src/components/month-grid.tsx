import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getCalendarMonth,
  getDayOfMonth,
  getMonthNumber,
  getWeekdayOfDayNumber,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../lib/local-date';
import { useLocale, useToday } from '../stores/device-store';
import { type ColorToken, radii, sizes, spacing } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';
import { useFormatter } from './use-formatter';
import { useTheme } from './use-theme';

const DAYS_PER_WEEK = 7;
const MAX_DOT_COUNT = 3;

/** Solid when paid and outlined otherwise. */
export type DayDot = {
  tone: 'expense' | 'income' | 'overdue';
  isPaid: boolean;
};

/** `description` says in words what the dots show, such as "2 bills due". */
export type DayMarker = { dots: readonly DayDot[]; description: string };

const COLOR_BY_TONE: Record<DayDot['tone'], ColorToken> = {
  expense: 'text',
  income: 'income',
  overdue: 'danger',
};

/** The weeks of the month of `date`, with null in the cells outside it. */
function listWeeks(
  date: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] {
  const { dates, firstDayNumber } = getCalendarMonth(getMonthNumber(date));
  const offset =
    (getWeekdayOfDayNumber(firstDayNumber) - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) =>
        dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}

type DayCellProps = {
  date: LocalDate;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  marker: DayMarker | undefined;
  /** Reserves the line under the number. */
  hasDotRow: boolean;
  onPress: (date: LocalDate) => void;
};

function DayCell({
  date,
  isToday,
  isSelected,
  isDisabled,
  marker,
  hasDotRow,
  onPress,
}: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const { formatLongDate } = useFormatter();
  const label = [
    formatLongDate(date),
    isToday && 'today',
    isSelected && 'selected',
    marker?.description,
  ].filter(Boolean);
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={label.join(', ')}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.column, styles.cell]}
    >
      <View
        style={[
          styles.circle,
          hasDotRow && styles.smallCircle,
          isToday && { backgroundColor: colors.primaryContainer },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant="control"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      {hasDotRow && (
        <View style={styles.dots}>
          {marker?.dots.slice(0, MAX_DOT_COUNT).map((dot, index) => {
            const color = colors[COLOR_BY_TONE[dot.tone]];
            return (
              <View
                key={index}
                style={[
                  styles.dot,
                  { borderColor: color },
                  dot.isPaid && { backgroundColor: color },
                ]}
              />
            );
          })}
        </View>
      )}
    </Touchable>
  );
}

type MonthGridProps = {
  /** Any date in the month to show. */
  month: LocalDate;
  selectedDate?: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
  /** Up to three dots per day. */
  markers?: ReadonlyMap<LocalDate, DayMarker>;
  minDate?: LocalDate;
  maxDate?: LocalDate;
};

/** Starts on the region's first weekday. It has no surface: put it in a `Card`. */
export function MonthGrid({
  month,
  selectedDate,
  onSelectDate,
  markers,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
}: MonthGridProps): ReactElement {
  const today = useToday();
  const { firstWeekday } = useLocale();
  const { formatWeekdayInitial } = useFormatter();

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <View key={index} style={styles.column}>
            <Text variant="micro" color="textSecondary">
              {formatWeekdayInitial((firstWeekday + index) % DAYS_PER_WEEK)}
            </Text>
          </View>
        ))}
      </View>
      {listWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={dayIndex}
                date={date}
                isToday={date === today}
                isSelected={date === selectedDate}
                isDisabled={date < minDate || date > maxDate}
                marker={markers?.get(date)}
                hasDotRow={markers !== undefined}
                onPress={onSelectDate}
              />
            ) : (
              <View key={dayIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const DOT_SIZE = 7;

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xxs },
  column: { flex: 1, alignItems: 'center' },
  cell: { height: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  smallCircle: { width: 28, height: 28 },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: spacing.xxs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
