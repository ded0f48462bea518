import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { Settings } from '../lib/settings';
import type { Services } from '../services/services';
import {
  createDeviceStore,
  DeviceStoreContext,
  watchDevice,
} from './device-store';
import { ServicesContext } from './services-context';
import { createSettingsStore, SettingsStoreContext } from './settings-store';
import { createToastStore, ToastStoreContext } from './toast-store';

type StoresProviderProps = {
  services: Services;
  initialSettings: Settings;
  children: ReactNode;
};

/** Creates the stores of one app instance. No store is a module-level singleton. */
export function StoresProvider({
  services,
  initialSettings,
  children,
}: StoresProviderProps): ReactElement {
  const [toastStore] = useState(createToastStore);
  const [deviceStore] = useState(() => createDeviceStore(services));
  const [settingsStore] = useState(() =>
    createSettingsStore(services, initialSettings, () =>
      toastStore.getState().showToast({
        message: 'Couldn’t save that setting. Please try again.',
        tone: 'error',
      }),
    ),
  );

  useEffect(() => watchDevice(deviceStore, services), [deviceStore, services]);

  return (
    <ServicesContext value={services}>
      <DeviceStoreContext value={deviceStore}>
        <SettingsStoreContext value={settingsStore}>
          <ToastStoreContext value={toastStore}>{children}</ToastStoreContext>
        </SettingsStoreContext>
      </DeviceStoreContext>
    </ServicesContext>
  );
}
