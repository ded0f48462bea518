import { createCoalescedTask } from '../../lib/coalesced-task';

const DELAY = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs once for the requests within the delay', async () => {
  const run = jest.fn(async () => {});
  const task = createCoalescedTask(run, DELAY);
  task.request();
  task.request();
  await jest.advanceTimersByTimeAsync(DELAY * 3);

  expect(run).toHaveBeenCalledTimes(1);
});

it('does nothing on a flush with no request', async () => {
  const run = jest.fn(async () => {});
  createCoalescedTask(run, DELAY).flush();
  await jest.advanceTimersByTimeAsync(DELAY);

  expect(run).not.toHaveBeenCalled();
});

it('runs once more, afterwards, for the requests made during a run', async () => {
  const events = [];
  const task = createCoalescedTask(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, DELAY * 10));
    events.push('end');
  }, DELAY);
  for (let count = 0; count < 3; count += 1) {
    task.request();
    await jest.advanceTimersByTimeAsync(DELAY);
  }
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
