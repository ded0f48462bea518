import {
  mapInSlices,
  runTask,
  runTaskInSlices,
  scaleProgress,
} from '../../lib/sliced-task';

const ITEMS = Array.from({ length: 4000 }, (_, index) => index);

it('maps every item in order', () => {
  expect(runTask(mapInSlices(ITEMS, String))).toEqual(ITEMS.map(String));
});

it('reports scaled progress between slices', async () => {
  const onProgress = jest.fn();
  await runTaskInSlices(
    scaleProgress(mapInSlices(ITEMS, String), 0.5, 1),
    onProgress,
  );
  expect(onProgress.mock.calls.flat()).toEqual([0.625, 0.75, 0.875]);
});

it('runs no further slice after an abort', async () => {
  const controller = new AbortController();
  const mapItem = jest.fn();
  const result = runTaskInSlices(
    mapInSlices(ITEMS, mapItem),
    () => controller.abort(),
    controller.signal,
  );
  await expect(result).rejects.toThrow('aborted');
  expect(mapItem).toHaveBeenCalledTimes(1000);
});
