import type { Formatter } from '../lib/formatting';
import {
  countDaysBetween,
  isLocalDate,
  type LocalDate,
} from '../lib/local-date';
import {
  planReminders,
  type Reminder,
  REMINDER_HOUR,
} from '../lib/reminder-plan';
import {
  findOccurrence,
  hasAutopay,
  isUnpaid,
} from '../lib/schedules/occurrences';
import type { LocalNotification } from '../services/notifications';
import type { Database } from './database';

export type ReminderPlanOptions = {
  now: Date;
  isPrivate: boolean;
  formatter: Formatter;
};

// An id is `scheduleId/occurrenceDate/type/visibility`, which is all that a delivered notification reports.
const ID_SEPARATOR = '/';
const PRIVATE_VISIBILITY = 'private';
const AMOUNT_VISIBILITY = 'amount';

/** "Due tomorrow", "Expected today", "Autopay in 3 days, on Wed, Jan 13". */
function describeReminder(reminder: Reminder, formatter: Formatter): string {
  const { occurrence, fireDate } = reminder;
  const expenseLabel = hasAutopay(occurrence) ? 'Autopay' : 'Due';
  const label =
    occurrence.schedule.kind === 'income' ? 'Expected' : expenseLabel;
  const text = `${label} ${formatter.formatRelativeDate(occurrence.date, fireDate).toLowerCase()}`;
  return countDaysBetween(fireDate, occurrence.date) > 1
    ? `${text}, on ${formatter.formatWeekdayDate(occurrence.date, fireDate)}`
    : text;
}

function buildNotification(
  reminder: Reminder,
  { isPrivate, formatter }: ReminderPlanOptions,
): LocalNotification {
  const { schedule, occurrenceDate, amountMinor, isEstimated } =
    reminder.occurrence;
  const description = describeReminder(reminder, formatter);
  const visibility = isPrivate ? PRIVATE_VISIBILITY : AMOUNT_VISIBILITY;
  return {
    id: [schedule.id, occurrenceDate, reminder.type, visibility].join(
      ID_SEPARATOR,
    ),
    title: schedule.name,
    body: isPrivate
      ? description
      : `${description} · ${isEstimated ? '~' : ''}${formatter.formatMoney(amountMinor, schedule.currency)}`,
    date: reminder.fireDate,
    hour: REMINDER_HOUR,
    minute: 0,
    hasMarkPaidAction:
      schedule.kind === 'expense' && !hasAutopay(reminder.occurrence),
    data: { scheduleId: schedule.id, occurrenceDate },
  };
}

/** The notifications to schedule, earliest first. */
export async function readReminderPlan(
  database: Database,
  options: ReminderPlanOptions,
): Promise<LocalNotification[]> {
  const ledgers = await database.read((session) => session.listLedgers());
  return planReminders(ledgers, options.now).map((reminder) =>
    buildNotification(reminder, options),
  );
}

export function hasAmountInText(notificationId: string): boolean {
  return !notificationId.endsWith(ID_SEPARATOR + PRIVATE_VISIBILITY);
}

/** The `notificationIds` whose occurrence is paid, skipped or deleted. */
export function readStaleNotificationIds(
  database: Database,
  notificationIds: readonly string[],
  today: LocalDate,
): Promise<string[]> {
  return database.read(async (session) => {
    const staleIds: string[] = [];
    for (const id of notificationIds) {
      const [scheduleId = '', occurrenceDate = ''] = id.split(ID_SEPARATOR);
      const ledger =
        isLocalDate(occurrenceDate) && (await session.findLedger(scheduleId));
      const occurrence =
        ledger && findOccurrence(ledger, occurrenceDate, today);
      if (!occurrence || !isUnpaid(occurrence)) staleIds.push(id);
    }
    return staleIds;
  });
}
