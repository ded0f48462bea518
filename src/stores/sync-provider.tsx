import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { createSyncEngine } from '../sync/sync-engine';
import { startSyncScheduler } from '../sync/sync-scheduler';
import { useDatabase } from './database-context';
import { useServices } from './services-context';
import { useSettingsStore } from './settings-store';
import { SyncEngineContext } from './sync-store';

/** Creates the sync engine and runs it for as long as it is mounted. */
export function SyncProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { appState, clock, secureStorage, syncStore } = useServices();
  const database = useDatabase();
  const settingsStore = useSettingsStore();
  const [engine] = useState(() =>
    createSyncEngine({
      clock,
      database,
      secureStorage,
      syncStore,
      setting: {
        isEnabled: () => settingsStore.getState().settings.syncEnabled,
        setEnabled: (syncEnabled) =>
          settingsStore.getState().updateSettings({ syncEnabled }),
      },
    }),
  );

  useEffect(
    () => startSyncScheduler({ engine, database, appState }),
    [engine, database, appState],
  );

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
