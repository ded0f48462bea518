import { act, fireEvent, screen } from '@testing-library/react-native';

const FLUSH_ROUND_COUNT = 5;

/** Runs pending reads, writes and the renders that they cause. Timers longer than a few milliseconds stay pending. */
export async function flushUpdates() {
  // Each round ends with a render, whose effects can start another read.
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Runs `action`, such as a write or a call on a fake, and returns its result once the screen shows its effects. */
export async function runAndFlush(action) {
  let result;
  await act(async () => {
    result = action();
  });
  await flushUpdates();
  return result;
}

/** Fires the timers of the next `milliseconds`, such as a debounce or a toast's timeout. The fake clock does not move. */
export async function advanceTimers(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

/** Presses the control with this accessible `name`, a string or a RegExp. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the field with this accessibility `label`, a string or a RegExp. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
