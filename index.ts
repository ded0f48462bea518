import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { registerApp } from './src/register-app';
import { createAppGroupWidgetBridge } from './src/services/app-group-widget-bridge';
import { getAppVersion } from './src/services/app-version';
import { systemClock } from './src/services/clock';
import { createCloudKitSyncStore } from './src/services/cloudkit-sync-store';
import { expoBiometrics } from './src/services/expo-biometrics';
import { createExpoFiles } from './src/services/expo-files';
import { expoHaptics } from './src/services/expo-haptics';
import { expoLocale } from './src/services/expo-locale';
import { createExpoNotifications } from './src/services/expo-notifications';
import { expoSecureStorage } from './src/services/expo-secure-storage';
import { openExpoSqlConnection } from './src/services/expo-sql-connection';
import { systemAppState } from './src/services/system-app-state';
import { systemAppearance } from './src/services/system-appearance';
import { systemDialogs } from './src/services/system-dialogs';

registerApp({
  appVersion: getAppVersion(),
  openSqlConnection: () => openExpoSqlConnection('dueline.db'),
  clock: systemClock,
  createId: randomUUID,
  locale: expoLocale,
  appState: systemAppState,
  settingsStorage: AsyncStorage,
  secureStorage: expoSecureStorage,
  dialogs: systemDialogs,
  notifications: createExpoNotifications(),
  files: createExpoFiles(),
  haptics: expoHaptics,
  appearance: systemAppearance,
  biometrics: expoBiometrics,
  widgetBridge: createAppGroupWidgetBridge(),
  syncStore: createCloudKitSyncStore(),
});
