import type { Database } from '../../db/database';
import {
  hasAmountInText,
  readReminderPlan,
  readStaleNotificationIds,
} from '../../db/reminders';
import { readWidgetSnapshot } from '../../db/widget-snapshot';
import { createFormatter } from '../../lib/formatting';
import { toLocalDate } from '../../lib/local-date';
import {
  EMPTY_WIDGET_SNAPSHOT,
  type WidgetSnapshot,
} from '../../lib/widget-snapshot';
import type { LocalNotification } from '../../services/notifications';
import type { Services } from '../../services/services';

export type SystemPublisher = {
  /** Resolves with false when a step failed; the other steps still run. Calls must not overlap. */
  publishState(isPrivate: boolean): Promise<boolean>;
  /** Makes the next `publishState` write even what has not changed. */
  invalidateCache(): void;
};

type PublishStep = {
  updateState(isPrivate: boolean): Promise<void>;
  /** Removes everything that `updateState` manages, without reading the database. */
  clearState(): Promise<void>;
};

/** Resolves with whether the update succeeded. */
async function runStep(
  step: PublishStep,
  isPrivate: boolean,
): Promise<boolean> {
  try {
    await step.updateState(isPrivate);
    return true;
  } catch {
    // What was published before Privacy mode was switched on contains amounts.
    if (isPrivate) await step.clearState().catch(() => undefined);
    return false;
  }
}

/** Writes what iOS shows while the app is closed: the widget snapshot and the reminders. */
export function createSystemPublisher(
  database: Database,
  { clock, locale, notifications, widgetBridge }: Services,
): SystemPublisher {
  // Most commits change neither, and each write costs a widget reload or 60 native calls.
  let snapshotJson: string | null = null;
  let planJson: string | null = null;

  function writeSnapshot(snapshot: WidgetSnapshot): void {
    const json = JSON.stringify(snapshot);
    if (json === snapshotJson) return;
    widgetBridge.writeSnapshot(json);
    snapshotJson = json;
  }

  async function schedulePlan(plan: LocalNotification[]): Promise<void> {
    const json = JSON.stringify(plan);
    if (json === planJson) return;
    // A failure can leave any part of the plan scheduled.
    planJson = null;
    await notifications.replaceScheduled(plan);
    planJson = json;
  }

  async function updateSnapshot(isPrivate: boolean): Promise<void> {
    const snapshot = await readWidgetSnapshot(database, {
      today: toLocalDate(clock.getNow()),
      isPrivate,
      formatter: createFormatter(locale.getLocale()),
    });
    writeSnapshot(snapshot);
  }

  async function updateScheduled(isPrivate: boolean): Promise<void> {
    const plan = await readReminderPlan(database, {
      now: clock.getNow(),
      isPrivate,
      formatter: createFormatter(locale.getLocale()),
    });
    await schedulePlan(plan);
  }

  async function updateDelivered(isPrivate: boolean): Promise<void> {
    const ids = await notifications.listDeliveredIds();
    if (ids.length === 0) return;
    if (isPrivate)
      await notifications.clearDelivered(ids.filter(hasAmountInText));
    const today = toLocalDate(clock.getNow());
    await notifications.clearDelivered(
      await readStaleNotificationIds(database, ids, today),
    );
  }

  const steps: PublishStep[] = [
    {
      updateState: updateSnapshot,
      clearState: async () => writeSnapshot(EMPTY_WIDGET_SNAPSHOT),
    },
    { updateState: updateScheduled, clearState: () => schedulePlan([]) },
    {
      updateState: updateDelivered,
      clearState: () => notifications.clearDelivered(),
    },
  ];

  return {
    async publishState(isPrivate) {
      const results: boolean[] = [];
      for (const step of steps) results.push(await runStep(step, isPrivate));
      return results.every(Boolean);
    },
    invalidateCache() {
      snapshotJson = null;
      planJson = null;
    },
  };
}
