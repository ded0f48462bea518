export type CoalescedTask = {
  /** Runs the task after the delay. Requests made meanwhile share that run. */
  request(): void;
  /** Starts a requested run without waiting for the delay. */
  flush(): void;
  /** Drops a requested run. A run in progress continues. */
  cancel(): void;
};

/** Runs never overlap: a request during a run starts another after it. `task` must not reject. */
export function createCoalescedTask(
  task: () => Promise<void>,
  delayMilliseconds: number,
): CoalescedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isQueued = false;
  let lastRun = Promise.resolve();

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush(): void {
    if (timer === undefined) return;
    cancel();
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun.then(() => {
      isQueued = false;
      return task();
    });
  }

  function request(): void {
    timer ??= setTimeout(flush, delayMilliseconds);
  }

  return { request, flush, cancel };
}
