/** The app's side of the App Group that it shares with its widgets, control and App Intents. */
export type WidgetBridge = {
  /** Stores the snapshot's JSON text and reloads every widget timeline. */
  writeSnapshot(snapshotJson: string): void;
  /** Returns and clears the route, such as `/quick-entry`, that an App Intent asked to open. */
  consumePendingRoute(): string | null;
  /** Fires when an App Intent stores a route while the app is running. Returns the unsubscribe function. */
  subscribeToPendingRoute(listener: () => void): () => void;
};
