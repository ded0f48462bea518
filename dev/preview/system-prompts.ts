import type {
  AuthenticationMethod,
  AuthenticationResult,
  Biometrics,
} from '../../src/services/biometrics';
import type { Dialogs } from '../../src/services/dialogs';
import type {
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications';
import type { FakeNotifications } from '../notifications.fake';

const PERMISSION_KEY = 'notificationPermission';

const METHOD_NAMES = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  passcode: 'Passcode',
};

/** Asks for the outcome of each authentication in an action sheet. */
export function createPromptingBiometrics(
  method: AuthenticationMethod,
  dialogs: Dialogs,
): Biometrics {
  return {
    getMethod: async () => method,
    async authenticate(promptMessage) {
      if (method === 'none') return { ok: false, reason: 'unavailable' };
      const result = await dialogs.showActionSheet<AuthenticationResult>({
        title: METHOD_NAMES[method],
        message: promptMessage,
        options: [
          { label: 'Match', value: { ok: true } },
          { label: 'No match', value: { ok: false, reason: 'failed' } },
        ],
      });
      return result ?? { ok: false, reason: 'cancelled' };
    },
  };
}

/** Adds the system's permission prompt and Settings page to `fake`. The browser stores the answer. */
export function createPromptingNotifications(
  fake: FakeNotifications,
  dialogs: Dialogs,
  initialPermission?: NotificationPermission,
): Notifications {
  const storedPermission = localStorage.getItem(
    PERMISSION_KEY,
  ) as NotificationPermission | null;
  fake.permission = initialPermission ?? storedPermission ?? 'undetermined';

  async function promptForPermission(
    title: string,
    message: string,
  ): Promise<void> {
    const isAllowed = await dialogs.confirm({
      title,
      message,
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t Allow',
    });
    fake.permission = isAllowed ? 'granted' : 'denied';
    localStorage.setItem(PERMISSION_KEY, fake.permission);
  }

  return {
    ...fake,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        await promptForPermission(
          '“Dueline” Would Like to Send You Notifications',
          'Notifications may include alerts, sounds and icon badges.',
        );
      }
      return fake.permission;
    },
    async openSystemSettings() {
      await promptForPermission(
        'Settings',
        'Allow notifications from Dueline?',
      );
      // Returning from Settings brings the app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
