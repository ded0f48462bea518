import type { WidgetBridge } from '../src/services/widget-bridge';
import { createListenerSet } from './listener-set';

export type FakeWidgetBridge = WidgetBridge & {
  /** The JSON text of every written snapshot, oldest first. */
  snapshots: string[];
  /** Stores `route` as an App Intent does, whether or not the app is running. */
  requestRoute(route: string): void;
};

export function createFakeWidgetBridge(): FakeWidgetBridge {
  const listeners = createListenerSet<void>();
  const snapshots: string[] = [];
  let pendingRoute: string | null = null;
  return {
    snapshots,
    writeSnapshot(snapshotJson) {
      snapshots.push(snapshotJson);
    },
    consumePendingRoute() {
      const route = pendingRoute;
      pendingRoute = null;
      return route;
    },
    subscribeToPendingRoute: listeners.subscribe,
    requestRoute(route) {
      pendingRoute = route;
      listeners.emit();
    },
  };
}
