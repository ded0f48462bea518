import dayjs from 'dayjs';
import type { Clock } from '../src/services/clock';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '../src/services/notifications';
import { createListenerSet } from './listener-set';

/** iOS keeps this many pending notifications and drops the rest. */
const MAX_SCHEDULED_COUNT = 64;

export type FakeNotifications = Notifications & {
  permission: NotificationPermission;
  /** The answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  openSettingsCount: number;
  /** The notifications whose time the clock has not reached, earliest first. */
  getScheduled(): LocalNotification[];
  /** The notifications whose time the clock has reached and that were not cleared. */
  getDelivered(): LocalNotification[];
  /** Taps a notification or its action. With no subscriber, this is the response that launches the app. */
  sendResponse(
    notification: LocalNotification,
    action?: NotificationResponse['action'],
  ): void;
};

function getFireTime({ date, hour, minute }: LocalNotification): number {
  return dayjs(date).hour(hour).minute(minute).valueOf();
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const listeners = createListenerSet<NotificationResponse>();
  let scheduled: LocalNotification[] = [];
  let delivered: LocalNotification[] = [];
  let launchResponse: NotificationResponse | null = null;

  function isPending(notification: LocalNotification): boolean {
    return getFireTime(notification) > clock.getNow().getTime();
  }

  function deliverDueNotifications(): void {
    if (fake.permission === 'granted') {
      delivered = [
        ...delivered,
        ...scheduled.filter((item) => !isPending(item)),
      ];
    }
    scheduled = scheduled.filter(isPending);
  }

  function removeDelivered(ids?: readonly string[]): void {
    deliverDueNotifications();
    delivered = ids ? delivered.filter(({ id }) => !ids.includes(id)) : [];
  }

  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    openSettingsCount: 0,

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.promptCount += 1;
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async openSystemSettings() {
      fake.openSettingsCount += 1;
    },
    async replaceScheduled(notifications) {
      deliverDueNotifications();
      // As on iOS, a later request replaces an earlier one with the same id.
      const byId = new Map(notifications.map((item) => [item.id, item]));
      scheduled = [...byId.values()]
        .filter(isPending)
        .sort((left, right) => getFireTime(left) - getFireTime(right))
        .slice(0, MAX_SCHEDULED_COUNT);
    },
    listDeliveredIds: async () => fake.getDelivered().map(({ id }) => id),
    clearDelivered: async (ids) => removeDelivered(ids),
    subscribeToResponses(listener) {
      const response = launchResponse;
      launchResponse = null;
      if (response) listener(response);
      return listeners.subscribe(listener);
    },

    getScheduled() {
      deliverDueNotifications();
      return scheduled;
    },
    getDelivered() {
      deliverDueNotifications();
      return delivered;
    },
    sendResponse({ id, data }, action = 'open') {
      removeDelivered([id]);
      if (listeners.hasListeners()) listeners.emit({ action, data });
      else launchResponse = { action, data };
    },
  };
  return fake;
}
