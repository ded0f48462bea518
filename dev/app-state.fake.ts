import type { AppStateService, AppStatus } from '../src/services/app-state';
import { createListenerSet } from './listener-set';

export type FakeAppState = AppStateService & {
  setStatus(status: AppStatus): void;
};

export function createFakeAppState(): FakeAppState {
  const listeners = createListenerSet<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe: listeners.subscribe,
    setStatus(status) {
      currentStatus = status;
      listeners.emit(status);
    },
  };
}
