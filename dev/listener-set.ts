export type ListenerSet<Event> = {
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
  hasListeners(): boolean;
};

export function createListenerSet<Event>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
    hasListeners: () => listeners.size > 0,
  };
}
