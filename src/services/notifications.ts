import type { LocalDate } from '../lib/local-date';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, string>;

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** `date`, `hour` and `minute` are wall-clock time in whichever time zone the device is then in. */
  date: LocalDate;
  hour: number;
  minute: number;
  hasMarkPaidAction: boolean;
  /** Returned in the response. */
  data: NotificationData;
};

export type NotificationResponse = {
  action: 'open' | 'markPaid';
  /** May have been written by another app version, so validate it. */
  data: Record<string, unknown>;
};

/** Local notifications. Nothing here uses the network. */
export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only while the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the system's Settings. */
  openSystemSettings(): Promise<void>;
  /**
   * Cancels every scheduled notification and schedules `notifications`, whose times must be in the future.
   * Without permission none is delivered, so call it again once permission is granted.
   * The caller awaits one call before it starts the next.
   */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** The ids of the notifications that Notification Center still shows. */
  listDeliveredIds(): Promise<string[]>;
  /** Removes the notifications with these `ids` from Notification Center, or all when omitted. */
  clearDelivered(ids?: readonly string[]): Promise<void>;
  /**
   * Reports each response once, starting with the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToResponses(
    listener: (response: NotificationResponse) => void,
  ): () => void;
};
