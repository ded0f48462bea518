import { randomUUID } from 'node:crypto';
import { createFakeAppState } from '../../../dev/app-state.fake';
import { createFakeAppearance } from '../../../dev/appearance.fake';
import { createFakeBiometrics } from '../../../dev/biometrics.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeDialogs } from '../../../dev/dialogs.fake';
import { createFakeFiles } from '../../../dev/files.fake';
import { createFakeHaptics } from '../../../dev/haptics.fake';
import { createFakeKeyValueStorage } from '../../../dev/key-value-storage.fake';
import { createFakeLocale } from '../../../dev/locale.fake';
import { createFakeNotifications } from '../../../dev/notifications.fake';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { createFakeWidgetBridge } from '../../../dev/widget-bridge.fake';

/** Every service except the database connection. As in production, `entitlements` is absent. */
export function createFakeServices(localTime = '2027-01-10T08:00') {
  const clock = createFakeClock(localTime);
  const appState = createFakeAppState();
  return {
    appVersion: '1.0.0',
    clock,
    createId: () => randomUUID(),
    locale: createFakeLocale(),
    appState,
    settingsStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    dialogs: createFakeDialogs(),
    notifications: createFakeNotifications(clock),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    appearance: createFakeAppearance(),
    biometrics: createFakeBiometrics(appState),
    widgetBridge: createFakeWidgetBridge(),
    syncStore: createFakeCloud().connectDevice(),
  };
}
