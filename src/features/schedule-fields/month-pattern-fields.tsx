import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { type Option, OptionField } from '../../components/option-picker';
import {
  type CadenceInput,
  getMonthPattern,
  LAST_MONTH_DAY,
  LAST_ORDINAL,
  type MonthPattern,
  setMonthPattern,
} from '../../lib/forms/cadence-input';
import { getDayOfMonth, type LocalDate } from '../../lib/local-date';
import {
  describeMonthDay,
  WEEKDAY_NAMES,
} from '../../lib/schedules/descriptions';
import { useLocale } from '../../stores/device-store';

const DAY_OPTIONS = Array.from({ length: LAST_MONTH_DAY }, (_, index) => ({
  value: index + 1,
  label:
    index + 1 === LAST_MONTH_DAY ? 'Last day' : describeMonthDay(index + 1),
}));

const ORDINAL_OPTIONS = [
  { value: 1, label: 'First' },
  { value: 2, label: 'Second' },
  { value: 3, label: 'Third' },
  { value: 4, label: 'Fourth' },
  { value: LAST_ORDINAL, label: 'Last' },
];

function listPatternOptions(
  value: CadenceInput,
  startDate: LocalDate,
): Option<MonthPattern>[] {
  const fixedDay =
    getMonthPattern(value) === 'fixedDay' ? value.monthDays?.[0] : undefined;
  const day = fixedDay ?? getDayOfMonth(startDate);
  return [
    {
      value: fixedDay ? 'fixedDay' : 'startDay',
      label: `The ${day === LAST_MONTH_DAY ? '31st' : describeMonthDay(day)}`,
    },
    { value: 'lastDay', label: 'Last day of the month' },
    {
      value: 'twiceMonthly',
      label: 'Twice a month',
      subtitle: 'Such as the 15th and the last day',
    },
    {
      value: 'weekday',
      label: 'A day of the week',
      subtitle: 'Such as the second Tuesday or the last Friday',
    },
  ];
}

type MonthPatternFieldsProps = {
  value: CadenceInput;
  onChange: (value: CadenceInput) => void;
  startDate: LocalDate;
  monthDaysError?: string;
};

export function MonthPatternFields({
  value,
  onChange,
  startDate,
  monthDaysError,
}: MonthPatternFieldsProps): ReactElement {
  const { firstWeekday } = useLocale();
  const { monthWeekday } = value;
  const [firstDay, secondDay] = value.monthDays ?? [];
  const weekdayOptions = WEEKDAY_NAMES.map((_, offset) => {
    const weekday = (firstWeekday + offset) % WEEKDAY_NAMES.length;
    return { value: weekday, label: WEEKDAY_NAMES[weekday]! };
  });

  return (
    <>
      <OptionField
        icon={CalendarDays}
        label="Due on"
        options={listPatternOptions(value, startDate)}
        value={getMonthPattern(value)}
        onChange={(pattern) =>
          onChange(setMonthPattern(value, pattern, startDate))
        }
      />
      {firstDay !== undefined && secondDay !== undefined && (
        <>
          <OptionField
            icon={Calendar1}
            label="First day"
            options={DAY_OPTIONS}
            value={firstDay}
            onChange={(day) =>
              onChange({ ...value, monthDays: [day, secondDay] })
            }
          />
          <OptionField
            icon={CalendarRange}
            label="Second day"
            options={DAY_OPTIONS}
            value={secondDay}
            onChange={(day) =>
              onChange({ ...value, monthDays: [firstDay, day] })
            }
            error={monthDaysError}
          />
        </>
      )}
      {monthWeekday && (
        <>
          <OptionField
            icon={CalendarRange}
            label="Week"
            options={ORDINAL_OPTIONS}
            value={monthWeekday.ordinal}
            onChange={(ordinal) =>
              onChange({ ...value, monthWeekday: { ...monthWeekday, ordinal } })
            }
          />
          <OptionField
            icon={Calendar1}
            label="Day"
            options={weekdayOptions}
            value={monthWeekday.weekday}
            onChange={(weekday) =>
              onChange({ ...value, monthWeekday: { ...monthWeekday, weekday } })
            }
          />
        </>
      )}
    </>
  );
}
