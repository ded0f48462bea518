import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './interactions';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** The accessibility labels of the buttons whose label matches `pattern`, in render order. */
export function listButtonLabels(pattern) {
  return screen
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel ?? '')
    .filter((label) => pattern.test(label));
}

/** Runs a swipe action, through the VoiceOver action that has the same handler. */
export async function runRowAction(rowName, actionName) {
  fireEvent(getButton(rowName), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}
