import type { Database } from '../db/database';
import type { AppStateService } from '../services/app-state';
import type { SyncEngine } from './sync-engine';
import { isSyncQuestion, type SyncProblem } from './sync-status';

export const SYNC_DELAYS_MS = {
  /** Lets the first screen load first. */
  launch: 1000,
  afterEdit: 2000,
  /** No push notification announces another device's edit. */
  poll: 60_000,
  firstRetry: 2000,
  /** The app has no connectivity listener, so a retry is what notices a connection. */
  maxOfflineRetry: 30_000,
  maxRetry: 300_000,
} as const;

type SchedulerDependencies = {
  engine: SyncEngine;
  database: Database;
  appState: AppStateService;
};

/** `failureCount` counts the consecutive failed runs, including the one with `problem`. */
export function getRetryDelay(
  problem: SyncProblem,
  failureCount: number,
): number {
  const { firstRetry, maxOfflineRetry, maxRetry } = SYNC_DELAYS_MS;
  const delay = Math.min(
    firstRetry * 2 ** (failureCount - 1),
    problem.reason === 'offline' ? maxOfflineRetry : maxRetry,
  );
  return problem.reason === 'rateLimited'
    ? Math.max(delay, problem.retryAfterSeconds * 1000)
    : delay;
}

/** Runs the engine on launch, on foreground, after edits and on timers. Returns the function that stops it. */
export function startSyncScheduler({
  engine,
  database,
  appState,
}: SchedulerDependencies): () => void {
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRateLimited = false;

  function runEngine(): void {
    clearTimeout(editTimer);
    editTimer = undefined;
    // The retry timer ends the wait that the server asked for.
    if (!isRateLimited) void engine.sync();
  }

  function scheduleNextRun(delay: number): void {
    nextRunTimer = setTimeout(() => {
      isRateLimited = false;
      if (appState.getStatus() !== 'background') runEngine();
    }, delay);
  }

  function handleRunEnd(problem: SyncProblem | null): void {
    clearTimeout(nextRunTimer);
    failureCount = problem ? failureCount + 1 : 0;
    isRateLimited = engine.isEnabled() && problem?.reason === 'rateLimited';
    if (!engine.isEnabled() || isSyncQuestion(problem)) return;
    scheduleNextRun(
      problem ? getRetryDelay(problem, failureCount) : SYNC_DELAYS_MS.poll,
    );
  }

  const unsubscribeFunctions = [
    engine.statusStore.subscribe((status, previous) => {
      if (previous.progress && !status.progress) handleRunEnd(status.problem);
    }),
    database.subscribe(({ origin }) => {
      if (origin !== 'local' || !engine.isEnabled()) return;
      clearTimeout(editTimer);
      editTimer = setTimeout(runEngine, SYNC_DELAYS_MS.afterEdit);
    }),
    appState.subscribe((status) => {
      // Timers stop in the background, so an edit that is still waiting goes out now.
      if (status === 'active' || editTimer !== undefined) runEngine();
    }),
  ];
  scheduleNextRun(SYNC_DELAYS_MS.launch);

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    clearTimeout(nextRunTimer);
    clearTimeout(editTimer);
  };
}
