import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type {
  EntitlementResult,
  Entitlements,
  EntitlementStatus,
} from '../services/entitlements';
import type { KeyValueStorage } from '../services/key-value-storage';

const SUPPORTER_PRODUCT_ID = 'supporter';
const STATUS_KEY = 'entitlementStatus';

export type EntitlementAction = 'purchase' | 'restore';

export type EntitlementOutcome =
  | 'running'
  /** The call is slow, and `onChange` reports its result. */
  | 'pending'
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'refused'
  | 'failed';

export type EntitlementRequest = {
  action: EntitlementAction;
  outcome: EntitlementOutcome;
};

type EntitlementsState = {
  /** The last known status. Only a completed call changes it. */
  status: EntitlementStatus;
  lastRequest: EntitlementRequest | null;
  sendRequest(action: EntitlementAction): Promise<void>;
  /** Loads the status and follows its changes. Returns the function that stops it. */
  watchStatus(): () => void;
};

export type EntitlementsStore = StoreApi<EntitlementsState>;

function getOutcome(
  action: EntitlementAction,
  result: EntitlementResult,
): EntitlementOutcome {
  if (result.outcome !== 'completed') return result.outcome;
  const isActive = result.status === 'active';
  if (action === 'restore') return isActive ? 'restored' : 'nothingToRestore';
  // A purchase that is not active yet still awaits approval.
  return isActive ? 'purchased' : 'pending';
}

export function createEntitlementsStore(
  entitlements: Entitlements,
  storage: KeyValueStorage,
): EntitlementsStore {
  return createStore<EntitlementsState>((set, get) => {
    let isStatusConfirmed = false;

    function applyResult(
      result: EntitlementResult,
      action?: EntitlementAction,
    ): void {
      if (action) {
        set({ lastRequest: { action, outcome: getOutcome(action, result) } });
      }
      if (result.outcome !== 'completed') return;
      isStatusConfirmed = true;
      set({ status: result.status });
      // The stored status is a cache that the next completed call writes again.
      storage.setItem(STATUS_KEY, result.status).catch(() => undefined);
    }

    async function loadStatus(): Promise<void> {
      const storedStatus = await storage.getItem(STATUS_KEY).catch(() => null);
      if (storedStatus === 'active' && !isStatusConfirmed) {
        set({ status: storedStatus });
      }
      applyResult(await entitlements.getStatus());
    }

    return {
      status: 'inactive',
      lastRequest: null,
      async sendRequest(action) {
        if (get().lastRequest?.outcome === 'running') return;
        set({ lastRequest: { action, outcome: 'running' } });
        const result = await (action === 'purchase'
          ? entitlements.purchase(SUPPORTER_PRODUCT_ID)
          : entitlements.restore());
        applyResult(result, action);
      },
      watchStatus() {
        void loadStatus();
        return entitlements.onChange((result) => {
          const { lastRequest } = get();
          const isPending = lastRequest?.outcome === 'pending';
          applyResult(result, isPending ? lastRequest.action : undefined);
        });
      },
    };
  });
}

/** Null in a build that sells nothing. */
export const EntitlementsStoreContext = createContext<EntitlementsStore | null>(
  null,
);
