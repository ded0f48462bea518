import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  type ControllerRenderProps,
  useController,
  useForm,
  useFormContext,
  type UseFormReturn,
} from 'react-hook-form';
import { useFormatter } from '../../components/use-formatter';
import {
  createEntrySchema,
  type Entry,
  type EntryFormValues,
  type EntryIssue,
} from '../../lib/forms/entry-form';
import { useLocale } from '../../stores/device-store';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, Entry>;

type EntryFormOptions = {
  /** Read once, so a refetch never resets the draft. */
  initialValues: EntryFormValues;
  findIssue?: (entry: Entry) => EntryIssue | null;
  /** Shows errors before the first Save, for a form that opens complete. */
  validatesAtOnce?: boolean;
};

export function useEntryForm({
  initialValues,
  findIssue,
  validatesAtOnce = false,
}: EntryFormOptions): EntryForm {
  const { decimalSeparator } = useLocale();
  const { describeAmountError } = useFormatter();
  const form = useForm<EntryFormValues, unknown, Entry>({
    defaultValues: initialValues,
    resolver: (values, context, options) => {
      const { currency } = values;
      const amountOptions = { currency, decimalSeparator, describeAmountError };
      const schema = createEntrySchema(amountOptions, findIssue);
      return zodResolver(schema)(values, context, options);
    },
  });

  // A change can resolve another field's error, as a currency does for the amount's decimals.
  const { subscribe, trigger } = form;
  const isValidating = validatesAtOnce || form.formState.isSubmitted;
  useEffect(() => {
    if (!isValidating) return undefined;
    return subscribe({
      formState: { values: true },
      callback: () => void trigger(),
    });
  }, [isValidating, subscribe, trigger]);

  return form;
}

export function useEntryFormContext(): EntryForm {
  return useFormContext<EntryFormValues, unknown, Entry>();
}

/** Subscribes to one field, so typing re-renders only the components that show it. */
export function useEntryField<Name extends keyof EntryFormValues>(
  name: Name,
): ControllerRenderProps<EntryFormValues, Name> & { error?: string } {
  const { field, fieldState } = useController<EntryFormValues, Name>({ name });
  return { ...field, error: fieldState.error?.message };
}
