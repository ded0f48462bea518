import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { DeviceLocale } from '../lib/device-locale';
import { type LocalDate, toLocalDate } from '../lib/local-date';
import type { AppStatus } from '../services/app-state';
import type { Services } from '../services/services';
import { useRequiredContext } from './required-context';

type DeviceState = {
  today: LocalDate;
  locale: DeviceLocale;
  appStatus: AppStatus;
};

export type DeviceStore = StoreApi<DeviceState>;

type DeviceServices = Pick<Services, 'clock' | 'locale' | 'appState'>;

const MILLISECONDS_PER_MINUTE = 60_000;

function readDeviceState(services: DeviceServices): DeviceState {
  return {
    today: toLocalDate(services.clock.getNow()),
    locale: services.locale.getLocale(),
    appStatus: services.appState.getStatus(),
  };
}

export function createDeviceStore(services: DeviceServices): DeviceStore {
  return createStore(() => readDeviceState(services));
}

/**
 * Refreshes `store` when the app's status changes and at the start of every minute. A timer set for
 * midnight would miss a change of time zone or of the clock. Returns the function that stops it.
 */
export function watchDevice(
  store: DeviceStore,
  services: DeviceServices,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshState(): void {
    const state = readDeviceState(services);
    const { locale } = store.getState();
    store.setState(
      shallow(locale, state.locale) ? { ...state, locale } : state,
    );

    const elapsedMilliseconds =
      services.clock.getNow().getTime() % MILLISECONDS_PER_MINUTE;
    clearTimeout(timer);
    timer = setTimeout(
      refreshState,
      MILLISECONDS_PER_MINUTE - elapsedMilliseconds,
    );
  }

  refreshState();
  const unsubscribe = services.appState.subscribe(refreshState);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export const DeviceStoreContext = createContext<DeviceStore | null>(null);

function useDeviceState<Value>(selector: (state: DeviceState) => Value): Value {
  const store = useRequiredContext(DeviceStoreContext, 'DeviceStoreContext');
  return useStore(store, selector);
}

export function useToday(): LocalDate {
  return useDeviceState((state) => state.today);
}

/** The object's identity changes only when the region settings do. */
export function useLocale(): DeviceLocale {
  return useDeviceState((state) => state.locale);
}

export function useAppStatus(): AppStatus {
  return useDeviceState((state) => state.appStatus);
}
