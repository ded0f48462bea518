import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSetToastClearance } from '../stores/toast-store';

/** Keeps toasts above a view at the bottom of the focused screen. Returns that view's `onLayout`. */
export function useToastClearance(
  bottomInset = 0,
): (event: LayoutChangeEvent) => void {
  const setClearance = useSetToastClearance();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(
      () => setClearance(height + bottomInset),
      [bottomInset, height, setClearance],
    ),
  );

  return (event) => setHeight(event.nativeEvent.layout.height);
}
