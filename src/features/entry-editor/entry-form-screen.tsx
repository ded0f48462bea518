import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { SegmentedControl } from '../../components/segmented-control';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import type { Kind } from '../../lib/records';
import type { EditorSubmission } from '../schedule-fields/use-editor-submit';
import type { EntryForm } from './use-entry-form';

const KIND_OPTIONS: { value: Kind; label: string }[] = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
];

// The navigator renders the header outside the `FormProvider`.
function KindControl({ form }: { form: EntryForm }): ReactElement {
  const kind = useWatch({ control: form.control, name: 'kind' });

  function selectKind(nextKind: Kind): void {
    const options = { shouldDirty: true };
    const initialValues = form.formState.defaultValues;
    // A category belongs to one kind. Switching back restores the saved one.
    const restored = initialValues?.kind === nextKind ? initialValues : null;
    form.setValue('kind', nextKind, options);
    form.setValue(
      'categoryId',
      restored?.categoryId ?? UNCATEGORIZED_ID,
      options,
    );
    form.setValue(
      'isCategoryChosen',
      restored?.isCategoryChosen ?? false,
      options,
    );
  }

  return (
    <SegmentedControl
      isCompact
      label="Kind"
      options={KIND_OPTIONS}
      value={kind}
      onChange={selectKind}
    />
  );
}

type EntryFormScreenProps = {
  form: EntryForm;
  submission: EditorSubmission;
  /** Visible when the kind is locked; otherwise the kind's control replaces it. */
  title: string;
  isKindLocked?: boolean;
  children: ReactNode;
};

export function EntryFormScreen({
  form,
  submission,
  title,
  isKindLocked = false,
  children,
}: EntryFormScreenProps): ReactElement {
  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        headerCenter={isKindLocked ? undefined : <KindControl form={form} />}
        footer={
          <Button
            label="Save"
            isBusy={submission.isBusy}
            onPress={submission.submitForm}
          />
        }
      >
        {children}
      </FormScreen>
    </FormProvider>
  );
}
