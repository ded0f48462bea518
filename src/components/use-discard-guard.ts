import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useServices } from '../stores/services-context';
import { closeScreen } from './close-screen';

type DiscardGuard = {
  /** Leaves without the question, such as after a successful save. `navigate` defaults to `closeScreen`. */
  leaveScreen: (navigate?: () => void) => void;
};

/** While `isDirty`, asks before the close button, a back gesture or a swipe down removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowedRef.current ||
      (await dialogs.confirm({
        title: 'Discard changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  const leaveScreen = useCallback((navigate: () => void = closeScreen) => {
    isLeaveAllowedRef.current = true;
    navigate();
  }, []);

  return { leaveScreen };
}
