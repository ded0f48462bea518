import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { closeScreen } from '../../components/close-screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import type { Entry, EntryFormValues } from '../../lib/forms/entry-form';
import { useServices } from '../../stores/services-context';
import { useShowToast } from '../../stores/toast-store';
import type { EntryForm } from './use-entry-form';

/** `navigate` defaults to closing the editor. */
export type SaveResult = { ok: boolean; navigate?: () => void };

export type EntrySubmission = {
  submit: () => void;
  isBusy: boolean;
  /** Closes the editor without asking about its changes. */
  leaveScreen: () => void;
};

/** Validates, saves and leaves. Until then, leaving with changes asks first. */
export function useEntrySubmit(
  form: EntryForm,
  saveEntry: (entry: Entry) => Promise<SaveResult>,
): EntrySubmission {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { isDirty, isSubmitting } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);
  // The editor can still be tapped while it slides away.
  const [isSaved, setIsSaved] = useState(false);

  async function saveAndLeave(entry: Entry): Promise<void> {
    const { ok, navigate = closeScreen } = await saveEntry(entry);
    if (!ok) return;
    setIsSaved(true);
    leaveScreen(navigate);
  }

  function reportErrors(errors: FieldErrors<EntryFormValues>): void {
    haptics.playFeedback('error');
    // The amount and the name take the focus. Any other field may be off screen.
    if (!errors.amount && !errors.name) {
      showToast({
        message: 'Not saved yet. Check the marked field.',
        tone: 'error',
      });
    }
  }

  return {
    submit: () => void form.handleSubmit(saveAndLeave, reportErrors)(),
    isBusy: isSubmitting || isSaved,
    leaveScreen,
  };
}
