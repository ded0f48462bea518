import { useState } from 'react';
import {
  type FieldErrors,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';
import { closeScreen } from '../../components/close-screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useServices } from '../../stores/services-context';
import { useShowToast } from '../../stores/toast-store';

const FOCUSED_FIELD_PATHS = [
  'amount',
  'name',
  'terms.amountText',
  'details.name',
];

/** `navigate` defaults to closing the editor. */
export type SaveResult = { ok: boolean; navigate?: () => void };

export type EditorSubmission = {
  submitForm: () => void;
  isBusy: boolean;
  /** Closes the editor without asking about its changes. */
  leaveScreen: () => void;
};

/** Validates, saves and leaves. Until then, leaving with changes asks first. */
export function useEditorSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveOutput: (output: Output) => Promise<SaveResult>,
): EditorSubmission {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { isDirty, isSubmitting } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);
  // The editor can still be tapped while it slides away.
  const [isSaved, setIsSaved] = useState(false);

  async function saveAndLeave(output: Output): Promise<void> {
    const { ok, navigate = closeScreen } = await saveOutput(output);
    if (!ok) return;
    setIsSaved(true);
    leaveScreen(navigate);
  }

  function reportErrors(errors: FieldErrors<Values>): void {
    haptics.playFeedback('error');
    // The amount and the name take the focus. Any other field may be off screen.
    if (!FOCUSED_FIELD_PATHS.some((path) => get(errors, path))) {
      showToast({
        message: 'Not saved yet. Check the marked field.',
        tone: 'error',
      });
    }
  }

  return {
    submitForm: () => void form.handleSubmit(saveAndLeave, reportErrors)(),
    isBusy: isSubmitting || isSaved,
    leaveScreen,
  };
}
