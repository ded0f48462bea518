export type AlertRequest = { title: string; message?: string };

export type ConfirmRequest = AlertRequest & {
  confirmLabel: string;
  /** Defaults to `DEFAULT_CANCEL_LABEL`. */
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type ActionSheetOption<Value> = {
  label: string;
  value: Value;
  isDestructive?: boolean;
};

export type ActionSheetRequest<Value> = {
  title?: string;
  message?: string;
  options: readonly ActionSheetOption<Value>[];
  /** Defaults to `DEFAULT_CANCEL_LABEL`. */
  cancelLabel?: string;
};

export const DEFAULT_CANCEL_LABEL = 'Cancel';

/** System alerts and action sheets. Each promise resolves when its dialog closes. */
export type Dialogs = {
  /** An alert with a single "OK" button. */
  showAlert(request: AlertRequest): Promise<void>;
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Resolves with the selected option's `value`, or null when cancelled. */
  showActionSheet<const Value>(
    request: ActionSheetRequest<Value>,
  ): Promise<Value | null>;
};
