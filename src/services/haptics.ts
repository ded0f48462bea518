export type HapticFeedback =
  'success' | 'warning' | 'error' | 'selection' | 'impact';

export type Haptics = { playFeedback(feedback: HapticFeedback): void };
