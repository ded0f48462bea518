import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';
import { getDayOfMonth, getMonthNumber, getYear } from '../lib/local-date';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from './notifications';

// iOS requires that these identifiers contain no `:` or `-`.
const PAYABLE_CATEGORY_ID = 'payable';
const MARK_PAID_ACTION_ID = 'markPaid';

function toPermission({
  status,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  return `${status}`;
}

function toRequest(
  notification: LocalNotification,
): ExpoNotifications.NotificationRequestInput {
  const { id, title, body, data, date, hour, minute } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: true,
      ...(notification.hasMarkPaidAction && {
        categoryIdentifier: PAYABLE_CATEGORY_ID,
      }),
    },
    // A calendar trigger with no time zone follows the device; a date trigger is a countdown.
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.CALENDAR,
      year: getYear(date),
      month: (getMonthNumber(date) % 12) + 1,
      day: getDayOfMonth(date),
      hour,
      minute,
    },
  };
}

async function registerPayableCategory(): Promise<void> {
  await ExpoNotifications.setNotificationCategoryAsync(PAYABLE_CATEGORY_ID, [
    {
      identifier: MARK_PAID_ACTION_ID,
      buttonTitle: 'Mark paid',
      options: { opensAppToForeground: true },
    },
  ]);
}

export function createExpoNotifications(): Notifications {
  // Without a handler, iOS shows nothing while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastResponseKey: string | undefined;

  return {
    getPermission: async () =>
      toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermission(await ExpoNotifications.requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),

    async replaceScheduled(notifications) {
      // Cancelling comes first, so that no later failure leaves outdated text scheduled.
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      // iOS can reject a request from an app that has no permission.
      if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
      await registerPayableCategory();
      // Unlike `Promise.all`, this leaves no request in flight for the next call to miss.
      const results = await Promise.allSettled(
        notifications.map((notification) =>
          ExpoNotifications.scheduleNotificationAsync(toRequest(notification)),
        ),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },

    async listDeliveredIds() {
      const delivered =
        await ExpoNotifications.getPresentedNotificationsAsync();
      return delivered.map(({ request }) => request.identifier);
    },

    async clearDelivered(ids) {
      if (!ids) return ExpoNotifications.dismissAllNotificationsAsync();
      await Promise.all(ids.map(ExpoNotifications.dismissNotificationAsync));
    },

    subscribeToResponses(listener) {
      function reportResponse({
        actionIdentifier,
        notification: { request, date },
      }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        // The launching response can arrive both as the last response and as an event.
        const responseKey = `${request.identifier} ${date} ${actionIdentifier}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        listener({
          action:
            actionIdentifier === MARK_PAID_ACTION_ID ? 'markPaid' : 'open',
          data: request.content.data ?? {},
        });
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(
          reportResponse,
        );
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
