import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../db/database';
import { countUnreadablePayloads } from '../db/sync-preserved-payloads';
import { countPushableEntries } from '../db/sync-queue';
import { selectSyncState } from '../db/sync-state';
import type { Services } from '../services/services';
import { linkAccount, verifyAccount } from './account';
import { exchangeChanges } from './exchange';
import { pullChanges } from './pull';
import type { RunContext } from './run-context';
import {
  INITIAL_SYNC_STATUS,
  type SyncQuestion,
  type SyncResult,
  type SyncStatus,
} from './sync-status';
import { removeToken } from './sync-token';
import { purgeTombstones } from './tombstone-purge';

export type SyncSetting = {
  isEnabled(): boolean;
  /** Resolves with false when the setting could not be saved. */
  setEnabled(isEnabled: boolean): Promise<boolean>;
};

export type SyncEngineDependencies = Pick<
  Services,
  'clock' | 'secureStorage' | 'syncStore'
> & { database: Database; setting: SyncSetting };

/** `upload` merges this device's records into the cloud. `erase` empties this device, which then pulls. */
export type SyncAnswer = 'upload' | 'erase';

/** Its operations run one at a time. Only `runAfterPull` can reject, with its task's error. */
export type SyncEngine = {
  statusStore: StoreApi<SyncStatus>;
  isEnabled(): boolean;
  /** Turns sync on, unless no account is signed in, and resolves after the first run. */
  enable(): Promise<SyncResult>;
  disable(): Promise<SyncResult>;
  /** Pulls, pushes and purges tombstones. With sync off it only purges. */
  sync(): Promise<SyncResult>;
  answerQuestion(
    question: SyncQuestion,
    answer: SyncAnswer,
  ): Promise<SyncResult>;
  /** Runs `task` on all that the cloud has, with no run in between. When the pull fails, `task` never runs. */
  runAfterPull<Value>(
    task: () => Promise<Value>,
  ): Promise<SyncResult<{ value: Value }>>;
  /** Turns sync off and erases the database. The cloud keeps its copy. */
  eraseThisDevice(): Promise<SyncResult>;
  /** Removes the cloud's copy, then erases this device. When the removal fails, nothing is erased. */
  eraseEverywhere(): Promise<SyncResult>;
};

const SUCCESS = { ok: true } as const;
const STORAGE_FAILURE = {
  ok: false,
  problem: { reason: 'storageFailed' },
} as const;

export function createSyncEngine(
  dependencies: SyncEngineDependencies,
): SyncEngine {
  const { clock, database, secureStorage, setting, syncStore } = dependencies;
  const statusStore = createStore(() => INITIAL_SYNC_STATUS);
  let lastOperation: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<SyncResult> | null = null;
  let runController = new AbortController();

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Aborts the runs ahead of `operation`, since a first sync can take minutes. */
  function preemptRuns<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    runController.abort();
    runController = new AbortController();
    waitingRun = null;
    return enqueueOperation(operation);
  }

  function createRunContext(signal: AbortSignal): RunContext {
    return {
      ...dependencies,
      signal,
      reportProgress: (progress) => statusStore.setState({ progress }),
    };
  }

  async function refreshStatus(): Promise<void> {
    const status = await database.read(async (session) => ({
      lastSyncedAt: (await selectSyncState(session)).lastSyncedAt,
      pendingCount: await countPushableEntries(session),
      unreadableCount: await countUnreadablePayloads(session),
    }));
    statusStore.setState(status);
  }

  /** Shows the progress and the outcome of `step` in the status. */
  async function trackStep(
    step: () => Promise<SyncResult>,
  ): Promise<SyncResult> {
    statusStore.setState({ progress: { step: 'connecting' } });
    let result: SyncResult;
    try {
      if (statusStore.getState().lastSyncedAt === null) await refreshStatus();
      result = await step();
      await refreshStatus();
    } catch {
      result = STORAGE_FAILURE;
    }
    const problem = result.ok ? null : result.problem;
    if (problem?.reason === 'signedOut') await setting.setEnabled(false);
    statusStore.setState({ progress: null, problem });
    return result.ok ? SUCCESS : result;
  }

  async function executeRun(signal: AbortSignal): Promise<SyncResult> {
    if (signal.aborted) return SUCCESS;
    const result = setting.isEnabled()
      ? await trackStep(() => exchangeChanges(createRunContext(signal)))
      : SUCCESS;
    // A failed purge loses nothing, and the next run repeats it.
    await purgeTombstones(database, clock.getNow()).catch(() => undefined);
    return result;
  }

  /** Requests during a run share the one run that follows it. */
  function requestRun(): Promise<SyncResult> {
    const { signal } = runController;
    waitingRun ??= enqueueOperation(() => {
      if (!signal.aborted) waitingRun = null;
      return executeRun(signal);
    });
    return waitingRun;
  }

  /** The toggle stays off until the account is checked. Other failures are the first run's to report. */
  async function enableSync(signal: AbortSignal): Promise<SyncResult> {
    statusStore.setState({ progress: { step: 'connecting' }, problem: null });
    const status = await syncStore.status();
    let result: SyncResult = SUCCESS;
    if (!status.ok && status.failure.reason === 'signedOut') {
      result = { ok: false, problem: status.failure };
    } else if (!signal.aborted && !(await setting.setEnabled(true))) {
      result = STORAGE_FAILURE;
    }
    const problem = result.ok ? null : result.problem;
    statusStore.setState({ progress: null, problem });
    return result;
  }

  async function eraseDatabase(): Promise<void> {
    await database.erase();
    statusStore.setState(INITIAL_SYNC_STATUS);
    // A token that stays behind names a `databaseId` that no longer exists.
    await removeToken(secureStorage).catch(() => undefined);
  }

  /** Sync goes off first: an erased device that still syncs would pull everything back. */
  async function disableSyncAndErase(): Promise<SyncResult> {
    const wasEnabled = setting.isEnabled();
    if (!(await setting.setEnabled(false))) return STORAGE_FAILURE;
    try {
      await eraseDatabase();
      return SUCCESS;
    } catch {
      await setting.setEnabled(wasEnabled);
      return STORAGE_FAILURE;
    }
  }

  async function deleteCloudCopy(): Promise<SyncResult> {
    const account = await verifyAccount(dependencies);
    if (!account.ok) return account;
    const outcome = await syncStore.deleteZone();
    return outcome.ok ? SUCCESS : { ok: false, problem: outcome.failure };
  }

  return {
    statusStore,
    isEnabled: setting.isEnabled,
    sync: requestRun,
    async enable() {
      const { signal } = runController;
      const result = await enqueueOperation(() => enableSync(signal));
      return result.ok ? requestRun() : result;
    },
    async disable() {
      // The setting changes at once; a request in flight can take a minute to end.
      const isSaved = setting.setEnabled(false);
      await preemptRuns(async () => statusStore.setState({ problem: null }));
      return (await isSaved) ? SUCCESS : STORAGE_FAILURE;
    },
    async answerQuestion({ accountId }, answer) {
      const result = await preemptRuns(async () => {
        if (answer === 'erase') await eraseDatabase();
        await linkAccount(database, accountId);
        statusStore.setState({ problem: null });
        return SUCCESS;
      }).catch(() => STORAGE_FAILURE);
      return result.ok ? requestRun() : result;
    },
    runAfterPull: (task) =>
      preemptRuns(async () => {
        if (setting.isEnabled()) {
          const context = createRunContext(new AbortController().signal);
          const pull = await trackStep(() => pullChanges(context));
          if (!pull.ok) return pull;
        }
        return { ok: true, value: await task() };
      }),
    eraseThisDevice: () => preemptRuns(disableSyncAndErase),
    eraseEverywhere: () =>
      preemptRuns(async () => {
        const result = await deleteCloudCopy().catch(() => STORAGE_FAILURE);
        return result.ok ? disableSyncAndErase() : result;
      }),
  };
}
