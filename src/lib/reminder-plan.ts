import { groupByKey } from './arrays';
import {
  addDays,
  compareDates,
  type LocalDate,
  MAX_DATE,
  toLocalDate,
} from './local-date';
import type { Ledger } from './schedules/ledger';
import {
  compareOccurrences,
  listUnpaidOccurrences,
  type Occurrence,
} from './schedules/occurrences';
import { listEarliestOccurrences } from './schedules/projection';

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
export const REMINDER_HOUR = 9;

export type Reminder = {
  type: 'due' | 'advance';
  occurrence: Occurrence;
  /** It fires at `REMINDER_HOUR` on this date. */
  fireDate: LocalDate;
};

/** The first date whose `REMINDER_HOUR` is after `instant`. */
function getFirstFireDate(instant: Date): LocalDate {
  const date = toLocalDate(instant);
  return instant.getHours() < REMINDER_HOUR ? date : addDays(date, 1);
}

function getLeadDayCount(
  { schedule }: Ledger,
  type: Reminder['type'],
): number | null {
  return type === 'due'
    ? schedule.reminderDaysBefore
    : schedule.advanceNoticeDays;
}

/** With equal lead days, the earliest due dates fire first, so each group lists only `MAX_REMINDER_COUNT`. */
function listLeadReminders(
  ledgers: readonly Ledger[],
  type: Reminder['type'],
  firstFireDate: LocalDate,
  today: LocalDate,
): Reminder[] {
  const groups = groupByKey(ledgers, (ledger) => getLeadDayCount(ledger, type));
  return [...groups].flatMap(([leadDayCount, group]) => {
    if (leadDayCount === null) return [];
    const range = { from: addDays(firstFireDate, leadDayCount), to: MAX_DATE };
    return listEarliestOccurrences(group, range, today, MAX_REMINDER_COUNT).map(
      (occurrence) => ({
        type,
        occurrence,
        fireDate: addDays(occurrence.date, -leadDayCount),
      }),
    );
  });
}

/** When the occurrence's schedule was last saved, or the occurrence was moved. */
function getSaveTime(
  { schedule, overrides }: Ledger,
  { occurrenceDate }: Occurrence,
): Date {
  const move = overrides.find(
    (override) =>
      override.action === 'move' && override.occurrenceDate === occurrenceDate,
  );
  return new Date(
    move && move.updatedAt > schedule.updatedAt
      ? move.updatedAt
      : schedule.updatedAt,
  );
}

/** An occurrence saved after its reminder time reminds on its due date. One whose reminder has fired does not. */
function listDueDateReminders(
  ledger: Ledger,
  firstFireDate: LocalDate,
  today: LocalDate,
): Reminder[] {
  const leadDayCount = ledger.schedule.reminderDaysBefore;
  if (leadDayCount === 0) return [];
  const range = {
    from: firstFireDate,
    to: addDays(firstFireDate, leadDayCount - 1),
  };
  return listUnpaidOccurrences(ledger, range, today)
    .filter(
      (occurrence) =>
        addDays(occurrence.date, -leadDayCount) <
        getFirstFireDate(getSaveTime(ledger, occurrence)),
    )
    .map((occurrence) => ({
      type: 'due',
      occurrence,
      fireDate: occurrence.date,
    }));
}

/** The `MAX_REMINDER_COUNT` earliest reminders that fire after `now`. */
export function planReminders(
  allLedgers: readonly Ledger[],
  now: Date,
): Reminder[] {
  const ledgers = allLedgers.filter(({ schedule }) => schedule.reminderEnabled);
  const today = toLocalDate(now);
  const firstFireDate = getFirstFireDate(now);
  return [
    ...listLeadReminders(ledgers, 'due', firstFireDate, today),
    ...listLeadReminders(ledgers, 'advance', firstFireDate, today),
    ...ledgers.flatMap((ledger) =>
      listDueDateReminders(ledger, firstFireDate, today),
    ),
  ]
    .sort(
      (left, right) =>
        compareDates(left.fireDate, right.fireDate) ||
        compareOccurrences(left.occurrence, right.occurrence),
    )
    .slice(0, MAX_REMINDER_COUNT);
}
