import type { Database } from '../../db/database';
import {
  hasAmountInText,
  readReminderPlan,
  readStaleNotificationIds,
} from '../../db/reminders';
import { readWidgetSnapshot } from '../../db/widget-snapshot';
import { createFormatter } from '../../lib/formatting';
import { toLocalDate } from '../../lib/local-date';
import type { Services } from '../../services/services';

export type SystemPublisher = {
  /** Never rejects: a step that fails leaves the others unaffected and runs again at the next call. Calls must not overlap. */
  publish(isPrivate: boolean): Promise<void>;
  /** Makes the next `publish` write even what has not changed. */
  invalidate(): void;
};

/** Writes what iOS shows while the app is closed: the widget snapshot and the reminders. */
export function createSystemPublisher(
  database: Database,
  { clock, locale, notifications, widgetBridge }: Services,
): SystemPublisher {
  // Most commits change neither, and each write costs a widget reload or 60 native calls.
  let snapshotJson: string | null = null;
  let planJson: string | null = null;

  async function publishSnapshot(isPrivate: boolean): Promise<void> {
    const snapshot = await readWidgetSnapshot(database, {
      today: toLocalDate(clock.getNow()),
      isPrivate,
      formatter: createFormatter(locale.getLocale()),
    });
    const json = JSON.stringify(snapshot);
    if (json === snapshotJson) return;
    widgetBridge.writeSnapshot(json);
    snapshotJson = json;
  }

  async function scheduleReminders(isPrivate: boolean): Promise<void> {
    const plan = await readReminderPlan(database, {
      now: clock.getNow(),
      isPrivate,
      formatter: createFormatter(locale.getLocale()),
    });
    const json = JSON.stringify(plan);
    if (json === planJson) return;
    // A failure can leave any part of the plan scheduled.
    planJson = null;
    await notifications.replaceScheduled(plan);
    planJson = json;
  }

  async function clearDelivered(isPrivate: boolean): Promise<void> {
    const ids = await notifications.listDeliveredIds();
    if (ids.length === 0) return;
    if (isPrivate)
      await notifications.clearDelivered(ids.filter(hasAmountInText));
    await notifications.clearDelivered(
      await readStaleNotificationIds(
        database,
        ids,
        toLocalDate(clock.getNow()),
      ),
    );
  }

  return {
    async publish(isPrivate) {
      for (const runStep of [
        publishSnapshot,
        scheduleReminders,
        clearDelivered,
      ]) {
        await runStep(isPrivate).catch(() => undefined);
      }
    },
    invalidate() {
      snapshotJson = null;
      planJson = null;
    },
  };
}
