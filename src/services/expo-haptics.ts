import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticFeedback, Haptics } from './haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    void FEEDBACK_PLAYERS[feedback]();
  },
};
