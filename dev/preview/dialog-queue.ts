import { createStore, type StoreApi } from 'zustand';
import type { DialogDescription, DialogPresenter } from '../dialogs.fake';

export type OpenDialog = DialogDescription & {
  close(buttonIndex: number): void;
};

/** The first dialog is on screen, and the others wait for it to close. */
export type DialogQueue = StoreApi<{
  dialogs: OpenDialog[];
  presentDialog: DialogPresenter;
}>;

export function createDialogQueue(): DialogQueue {
  return createStore((set, get) => ({
    dialogs: [],
    presentDialog: (description) =>
      new Promise((resolve) => {
        function close(buttonIndex: number): void {
          set({ dialogs: get().dialogs.slice(1) });
          resolve(buttonIndex);
        }
        set({ dialogs: [...get().dialogs, { ...description, close }] });
      }),
  }));
}
