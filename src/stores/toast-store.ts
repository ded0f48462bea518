import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useRequiredContext } from './required-context';

export type ToastRequest = {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress(): void };
  /** The first record that the announced write changed. Its row animates into place. */
  recordId?: string;
};

export type Toast = ToastRequest & { id: number };

type ToastState = {
  toast: Toast | null;
  /** The height of the controls at the bottom of the focused screen, or null when it has only the tab bar or none. */
  clearance: { height: number } | null;
  /** Returns a function that removes this clearance, unless a later one has replaced it. */
  setClearance(height: number): () => void;
  /** Replaces the current toast. */
  showToast(request: ToastRequest): void;
  /** Does nothing when a later toast has replaced the one with this `id`. */
  dismissToast(id: number): void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let lastId = 0;
  return createStore<ToastState>((set, get) => ({
    toast: null,
    clearance: null,
    setClearance(height) {
      const clearance = { height };
      set({ clearance });
      return () => {
        if (get().clearance === clearance) set({ clearance: null });
      };
    },
    showToast(request) {
      lastId += 1;
      set({ toast: { ...request, id: lastId } });
    },
    dismissToast(id) {
      if (get().toast?.id === id) set({ toast: null });
    },
  }));
}

export const ToastStoreContext = createContext<ToastStore | null>(null);

function useToastState<Value>(selector: (state: ToastState) => Value): Value {
  const store = useRequiredContext(ToastStoreContext, 'ToastStoreContext');
  return useStore(store, selector);
}

export function useToast(): Toast | null {
  return useToastState((state) => state.toast);
}

export function useIsToastRecord(id: string): boolean {
  return useToastState((state) => state.toast?.recordId === id);
}

export function useToastClearanceHeight(): number | undefined {
  return useToastState((state) => state.clearance?.height);
}

export function useSetToastClearance(): ToastState['setClearance'] {
  return useToastState((state) => state.setClearance);
}

export function useShowToast(): ToastState['showToast'] {
  return useToastState((state) => state.showToast);
}

export function useDismissToast(): ToastState['dismissToast'] {
  return useToastState((state) => state.dismissToast);
}
