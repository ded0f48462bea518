import type { HapticFeedback, Haptics } from '../src/services/haptics';

export type FakeHaptics = Haptics & { playedFeedback: HapticFeedback[] };

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
  };
}
