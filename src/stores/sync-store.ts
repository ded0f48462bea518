import { createContext } from 'react';
import { useStore } from 'zustand';
import type { SyncEngine } from '../sync/sync-engine';
import type { SyncStatus } from '../sync/sync-status';
import { useRequiredContext } from './required-context';
import { useSettings } from './settings-store';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

/** Re-renders on each step of a run. For the toggle's state alone, read the `syncEnabled` setting. */
export function useSyncStatus(): SyncStatus & { isEnabled: boolean } {
  const status = useStore(useSyncEngine().statusStore);
  const isEnabled = useSettings((settings) => settings.syncEnabled);
  return { ...status, isEnabled };
}
