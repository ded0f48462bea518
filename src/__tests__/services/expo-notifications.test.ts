import * as ExpoNotifications from 'expo-notifications';
import { createExpoNotifications } from '../../services/expo-notifications';

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = {
  id: 'rent',
  title: 'Rent',
  body: 'Due tomorrow',
  date: '2027-12-31',
  hour: 9,
  minute: 0,
  hasMarkPaidAction: true,
  data: { scheduleId: 'rent' },
};

const scheduleReminder = () =>
  createExpoNotifications().replaceScheduled([REMINDER]);

beforeEach(() => {
  jest.resetAllMocks();
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('replaceScheduled', () => {
  it('uses a calendar trigger with a 1-based month and no time zone', async () => {
    await scheduleReminder();

    const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 12,
      day: 31,
      hour: 9,
      minute: 0,
    });
  });

  it('schedules nothing without permission', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    await scheduleReminder();

    expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['the category', ExpoNotifications.setNotificationCategoryAsync],
    ['a request', ExpoNotifications.scheduleNotificationAsync],
  ])(
    'rejects with the earlier notifications cancelled when iOS refuses %s',
    async (_, nativeFunction) => {
      nativeFunction.mockRejectedValue(new Error('Native error'));

      await expect(scheduleReminder()).rejects.toThrow('Native error');
      expect(
        ExpoNotifications.cancelAllScheduledNotificationsAsync,
      ).toHaveBeenCalled();
    },
  );
});

it('reports the launching response once when it also arrives as an event', () => {
  const response = {
    actionIdentifier: 'markPaid',
    notification: {
      date: 1,
      request: { identifier: 'rent', content: REMINDER },
    },
  };
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createExpoNotifications().subscribeToResponses(listener);
  const [emitResponse] =
    ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(response);

  expect(listener.mock.calls).toEqual([
    [{ action: 'markPaid', data: REMINDER.data }],
  ]);
});
