import { DEFAULT_CANCEL_LABEL, type Dialogs } from '../src/services/dialogs';

export type DialogButton = {
  label: string;
  style: 'default' | 'cancel' | 'destructive';
};

export type DialogDescription = {
  kind: 'alert' | 'actionSheet';
  title?: string;
  message?: string;
  buttons: DialogButton[];
};

/** Shows `dialog` and resolves with the index of the pressed button. */
export type DialogPresenter = (dialog: DialogDescription) => Promise<number>;

function createActionButton(
  label: string,
  isDestructive = false,
): DialogButton {
  return { label, style: isDestructive ? 'destructive' : 'default' };
}

function createCancelButton(label = DEFAULT_CANCEL_LABEL): DialogButton {
  return { label, style: 'cancel' };
}

/** Implements every kind of dialog over one presenter, for tests and for the preview. */
export function createDialogs(presentDialog: DialogPresenter): Dialogs {
  return {
    async showAlert({ title, message }) {
      const buttons = [createActionButton('OK')];
      await presentDialog({ kind: 'alert', title, message, buttons });
    },
    async confirm({
      title,
      message,
      confirmLabel,
      cancelLabel,
      isDestructive,
    }) {
      const buttons = [
        createCancelButton(cancelLabel),
        createActionButton(confirmLabel, isDestructive),
      ];
      const buttonIndex = await presentDialog({
        kind: 'alert',
        title,
        message,
        buttons,
      });
      return buttons[buttonIndex]?.style !== 'cancel';
    },
    async showActionSheet({ title, message, options, cancelLabel }) {
      const buttons = [
        ...options.map(({ label, isDestructive }) =>
          createActionButton(label, isDestructive),
        ),
        createCancelButton(cancelLabel),
      ];
      const buttonIndex = await presentDialog({
        kind: 'actionSheet',
        title,
        message,
        buttons,
      });
      return options[buttonIndex]?.value ?? null;
    },
  };
}

export type FakeDialogs = Dialogs & {
  /** Every dialog so far, oldest first. */
  shownDialogs: DialogDescription[];
  getLastDialog(): DialogDescription | undefined;
  /** Whether a dialog is waiting for `pressButton`. */
  isOpen(): boolean;
  /** Answers the next dialogs, in order, with the buttons that have these labels. */
  queueAnswers(...buttonLabels: string[]): void;
  /** Answers the open dialog. A dialog with no queued answer stays open until then. */
  pressButton(buttonLabel: string): void;
};

function findButtonIndex(dialog: DialogDescription, label: string): number {
  const labels = dialog.buttons.map((button) => button.label);
  if (!labels.includes(label)) {
    throw new Error(`No button "${label}" among: ${labels.join(', ')}`);
  }
  return labels.indexOf(label);
}

export function createFakeDialogs(): FakeDialogs {
  const shownDialogs: DialogDescription[] = [];
  const queuedLabels: string[] = [];
  let answerOpenDialog: ((label: string) => void) | null = null;

  async function presentDialog(dialog: DialogDescription): Promise<number> {
    shownDialogs.push(dialog);
    const queuedLabel = queuedLabels.shift();
    if (queuedLabel !== undefined) return findButtonIndex(dialog, queuedLabel);
    return new Promise((resolve) => {
      answerOpenDialog = (label) => resolve(findButtonIndex(dialog, label));
    });
  }

  return {
    ...createDialogs(presentDialog),
    shownDialogs,
    getLastDialog: () => shownDialogs.at(-1),
    isOpen: () => answerOpenDialog !== null,
    queueAnswers(...buttonLabels) {
      queuedLabels.push(...buttonLabels);
    },
    pressButton(buttonLabel) {
      if (!answerOpenDialog) {
        throw new Error(`No dialog is open for button "${buttonLabel}"`);
      }
      answerOpenDialog(buttonLabel);
      answerOpenDialog = null;
    },
  };
}
