/** A computation that yields its progress, 0 to 1, wherever it may be suspended. */
export type SlicedTask<Result> = Generator<number, Result, void>;

export type ProgressListener = (progress: number) => void;

const ITEMS_PER_SLICE = 1000;

export function runTask<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns to the event loop after each slice, so that the UI can render. Rejects once `signal` aborts. */
export async function runTaskInSlices<Result>(
  task: SlicedTask<Result>,
  onProgress?: ProgressListener,
  signal?: AbortSignal,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('The task was aborted.');
    step = task.next();
  }
  return step.value;
}

/** Maps the progress of `task` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  start: number,
  end: number,
): SlicedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

export function* mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  sliceSize = ITEMS_PER_SLICE,
): SlicedTask<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += sliceSize) {
    if (start > 0) yield start / items.length;
    const slice = items.slice(start, start + sliceSize);
    results.push(...slice.map((item) => mapItem(item)));
  }
  return results;
}
