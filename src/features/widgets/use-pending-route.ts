import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../stores/services-context';

/** Opens the route that the control, the Action Button or Siri requested. Mount it once. */
export function usePendingRoute(): void {
  const { widgetBridge, appState } = useServices();

  useEffect(() => {
    function openPendingRoute(): void {
      const route = widgetBridge.consumePendingRoute();
      // Unlike `push`, `navigate` keeps the screen when it is already open.
      if (route) router.navigate(route);
    }

    openPendingRoute();
    const unsubscribeFromRoute =
      widgetBridge.subscribeToPendingRoute(openPendingRoute);
    const unsubscribeFromStatus = appState.subscribe((status) => {
      if (status === 'active') openPendingRoute();
    });
    return () => {
      unsubscribeFromRoute();
      unsubscribeFromStatus();
    };
  }, [widgetBridge, appState]);
}
