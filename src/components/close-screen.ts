import { router } from 'expo-router';

/** Goes back, or to the first tab when a deep link left no history. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
