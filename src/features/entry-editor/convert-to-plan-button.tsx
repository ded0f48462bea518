import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/button';
import { pickEntryDetails } from '../../lib/forms/entry-drafts';
import { getPlanEditorRoute } from '../../lib/routes';
import { useLedger } from '../../queries/ledger';
import { useServices } from '../../stores/services-context';
import { useEntryFormContext } from './use-entry-form';

type ConvertToPlanButtonProps = {
  /** Called when the editor is on top again and the plan exists. */
  onPlanSaved: () => void;
};

/** Opens the Installment Editor over this one, so that closing it returns to the draft. */
export function ConvertToPlanButton({
  onPlanSaved,
}: ConvertToPlanButtonProps): ReactElement {
  const { getValues } = useEntryFormContext();
  const { createId } = useServices();
  const [draftId] = useState(createId);
  const isFocused = useIsFocused();
  const isPlanSaved = Boolean(useLedger(draftId).data);

  useEffect(() => {
    if (isFocused && isPlanSaved) onPlanSaved();
  }, [isFocused, isPlanSaved, onPlanSaved]);

  function openPlanEditor(): void {
    const values = getValues();
    Keyboard.dismiss();
    // Unlike `push`, `navigate` opens one editor for a double tap.
    router.navigate(
      getPlanEditorRoute({
        ...pickEntryDetails(values),
        amountText: values.amount,
        date: values.date,
        draftId,
      }),
    );
  }

  return (
    <Button
      variant="text"
      label="Convert to installment plan"
      onPress={openPlanEditor}
    />
  );
}
