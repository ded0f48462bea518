import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import type { Presentation } from '../../src/features/app-shell/presentation';
import { getAppVersion } from '../../src/services/app-version';
import type { AppearanceService } from '../../src/services/appearance';
import { type Clock, systemClock } from '../../src/services/clock';
import type { Entitlements } from '../../src/services/entitlements';
import type { Services } from '../../src/services/services';
import { systemAppState } from '../../src/services/system-app-state';
import { createDialogs } from '../dialogs.fake';
import {
  createFakeEntitlements,
  type FakeEntitlementsOptions,
} from '../entitlements.fake';
import { createFakeHaptics } from '../haptics.fake';
import { createFakeLocale } from '../locale.fake';
import { createFakeNotifications } from '../notifications.fake';
import { createSqlFaults, injectSqlFaults } from '../sql-faults';
import { createFakeWidgetBridge } from '../widget-bridge.fake';
import { createBrowserFiles } from './browser-files';
import { createBrowserStorage } from './browser-storage';
import { createDialogQueue } from './dialog-queue';
import { createPreviewSyncStore } from './preview-cloud';
import { getSqlFaults, openPreviewConnection } from './preview-database';
import type { PreviewOptions } from './preview-options';
import { createPreviewPresentation } from './preview-presentation';
import { createPreviewSettingsStorage } from './preview-settings';
import {
  createPromptingBiometrics,
  createPromptingNotifications,
} from './system-prompts';

const ENTITLEMENTS_OPTIONS = {
  succeed: {},
  refuse: { behavior: 'refuse' },
  fail: { behavior: 'fail' },
  slow: { delayMilliseconds: 8000 },
  restorable: { hasPastPurchase: true },
  active: { status: 'active', hasPastPurchase: true },
} satisfies Record<string, Partial<FakeEntitlementsOptions>>;

const browserAppearance: AppearanceService = {
  setColorScheme(theme) {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
  setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
};

/** Starts at `today` and `time` on each page load, and runs from there. */
function createPreviewClock({ today, time }: PreviewOptions): Clock {
  if (!today) return systemClock;
  const offsetMilliseconds = dayjs(`${today}T${time}`).valueOf() - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMilliseconds) };
}

function createPreviewEntitlements({
  entitlements,
}: PreviewOptions): Entitlements | undefined {
  if (entitlements === 'absent') return undefined;
  return createFakeEntitlements({
    delayMilliseconds: 600,
    ...ENTITLEMENTS_OPTIONS[entitlements],
  });
}

/** Uses the real service wherever it works in a browser, and a stand-in elsewhere. */
export function createPreview(options: PreviewOptions): {
  services: Services;
  presentation: Presentation;
} {
  const clock = createPreviewClock(options);
  const dialogQueue = createDialogQueue();
  const dialogs = createDialogs(dialogQueue.getState().presentDialog);
  const notifications = createFakeNotifications(clock);
  const sqlFaults = createSqlFaults();

  const services: Services = {
    appVersion: getAppVersion(),
    openSqlConnection: async () =>
      injectSqlFaults(
        await openPreviewConnection(options, services),
        sqlFaults,
      ),
    clock,
    createId: randomUUID,
    locale: createFakeLocale(options.region),
    appState: systemAppState,
    settingsStorage: createPreviewSettingsStorage(options),
    secureStorage: createBrowserStorage(`${options.data}/secure`),
    dialogs,
    notifications: createPromptingNotifications(
      notifications,
      dialogs,
      options.notifications,
    ),
    files: createBrowserFiles(options.data),
    haptics: createFakeHaptics(),
    appearance: browserAppearance,
    biometrics: createPromptingBiometrics(options.biometrics, dialogs),
    widgetBridge: createFakeWidgetBridge(),
    syncStore: createPreviewSyncStore(options.sync),
    entitlements: createPreviewEntitlements(options),
  };

  const presentation = createPreviewPresentation({
    insets: options.insets,
    dialogQueue,
    notifications,
    // Faults begin after startup, which would otherwise fail before any screen shows.
    onStarted: () => void Object.assign(sqlFaults, getSqlFaults(options)),
  });

  return { services, presentation };
}
