import { PUBLISH_DELAY_MILLISECONDS } from '../../features/reminders/use-system-publisher';
import { advanceTimers } from './interactions';
import { renderApp } from './render-app';
import { addBill } from './test-database';

/** Waits until the reminders and the widget snapshot are rebuilt. */
export const waitForPublish = () => advanceTimers(PUBLISH_DELAY_MILLISECONDS);

/** Starts the app with notifications allowed and rent of 1,234.56 due tomorrow, which reminds today at 09:00. */
export async function renderWithReminder(options = {}) {
  let scheduleId;
  const app = await renderApp({
    async seed(database, { services }) {
      services.notifications.permission = 'granted';
      scheduleId = await addBill(database, {
        amountMinor: 123_456,
        startDate: '2027-01-11',
        reminderEnabled: true,
        reminderDaysBefore: 1,
      });
    },
    ...options,
  });
  await waitForPublish();
  return { app, scheduleId, ...app.services };
}
