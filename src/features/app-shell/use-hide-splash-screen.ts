import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component has mounted. */
export function useHideSplashScreen(): void {
  useEffect(() => hide(), []);
}
