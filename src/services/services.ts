import type { AppStateService } from './app-state';
import type { AppearanceService } from './appearance';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Dialogs } from './dialogs';
import type { Entitlements } from './entitlements';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './key-value-storage';
import type { LocaleService } from './locale';
import type { Notifications } from './notifications';
import type { SqlConnection } from './sql-connection';
import type { SyncStore } from './sync-store';
import type { WidgetBridge } from './widget-bridge';

/** Everything that belongs to the device. An entry point builds it and passes it to `registerApp`. */
export type Services = {
  appVersion: string;
  openSqlConnection(): Promise<SqlConnection>;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  locale: LocaleService;
  appState: AppStateService;
  settingsStorage: KeyValueStorage;
  /** The Keychain. Its values can outlive a reinstall. */
  secureStorage: KeyValueStorage;
  dialogs: Dialogs;
  notifications: Notifications;
  files: Files;
  haptics: Haptics;
  appearance: AppearanceService;
  biometrics: Biometrics;
  widgetBridge: WidgetBridge;
  syncStore: SyncStore;
  /** Absent in a build that sells nothing. */
  entitlements?: Entitlements;
};
