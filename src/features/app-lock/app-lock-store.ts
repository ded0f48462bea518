import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { AppStatus } from '../../services/app-state';
import type { Services } from '../../services/services';
import { useRequiredContext } from '../../stores/required-context';

type AppLockState = {
  isLocked: boolean;
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  /** Whether the last attempt failed, as opposed to being cancelled. */
  hasFailed: boolean;
  /** Shows the system prompt, unless it is already showing. */
  requestUnlock(): Promise<void>;
  /** Locks in the background and prompts on return. Returns the function that stops it. */
  watchAppStatus(): () => void;
};

export type AppLockStore = StoreApi<AppLockState>;

export function createAppLockStore(
  { appState, biometrics }: Pick<Services, 'appState' | 'biometrics'>,
  isLockEnabled: () => boolean,
): AppLockStore {
  // The prompt itself makes the app inactive and then active, so only a launch or the background sets this.
  let isPromptDue = isLockEnabled();
  let isPrompting = false;

  return createStore<AppLockState>((set, get) => {
    function handleAppStatus(status: AppStatus): void {
      if (status === 'background' && isLockEnabled()) {
        isPromptDue = true;
        set({ isLocked: true, hasFailed: false });
      } else if (status === 'active' && isPromptDue) {
        void get().requestUnlock();
      }
    }

    return {
      isLocked: isPromptDue,
      hasBeenUnlocked: !isPromptDue,
      hasFailed: false,
      async requestUnlock() {
        if (isPrompting) return;
        isPromptDue = false;
        isPrompting = true;
        const result = await biometrics
          .authenticate('Unlock Dueline')
          .catch(() => ({ ok: false, reason: 'failed' }) as const);
        isPrompting = false;

        if (isPromptDue) {
          // The app went to the background during the prompt, so its result is stale.
          handleAppStatus(appState.getStatus());
        } else if (result.ok || result.reason === 'unavailable') {
          // A device whose passcode was removed cannot authenticate, and must not lock its owner out.
          set({ isLocked: false, hasBeenUnlocked: true, hasFailed: false });
        } else {
          set({ hasFailed: result.reason === 'failed' });
        }
      },
      watchAppStatus() {
        const unsubscribe = appState.subscribe(handleAppStatus);
        handleAppStatus(appState.getStatus());
        return unsubscribe;
      },
    };
  });
}

export const AppLockStoreContext = createContext<AppLockStore | null>(null);

export function useAppLock(): AppLockState {
  return useStore(
    useRequiredContext(AppLockStoreContext, 'AppLockStoreContext'),
  );
}
