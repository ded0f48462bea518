import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsToastRecord } from '../../stores/toast-store';
import { durations } from '../../theme';

const LIFTED_SCALE = 1.03;

type SettleTransitionProps = { recordId: string; children: ReactNode };

/** Lifts the row of a record that was just saved and sets it down. Reanimated skips it under Reduce Motion. */
export function SettleTransition({
  recordId,
  children,
}: SettleTransitionProps): ReactElement {
  const isJustSaved = useIsToastRecord(recordId);
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (!isJustSaved) return;
    scale.set(
      withSequence(
        withTiming(LIFTED_SCALE, { duration: durations.short }),
        withTiming(1, { duration: durations.long }),
      ),
    );
  }, [isJustSaved, scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
