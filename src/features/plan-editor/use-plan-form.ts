import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFormatter } from '../../components/use-formatter';
import {
  type PlanDetails,
  planDetailsSchema,
  type PlanFormContext,
  type PlanInput,
  type PlanTermsInput,
} from '../../lib/forms/plan-input';
import { useLocale, useToday } from '../../stores/device-store';

export type PlanOutput<Terms> = { terms: Terms; details: PlanDetails };

type TermsSchemaFactory<Terms> = (
  input: PlanTermsInput,
  context: PlanFormContext,
) => z.ZodType<Terms>;

type PlanForm<Terms> = {
  form: UseFormReturn<PlanInput, unknown, PlanOutput<Terms>>;
  termsInput: PlanTermsInput;
  /** Null while a term is invalid. It does not depend on the details, so typing a name leaves it unchanged. */
  terms: Terms | null;
  /** Why `terms` is null. Absent once a save has put the messages at their fields. */
  pendingMessage: string | undefined;
};

export function usePlanFormContext(): PlanFormContext {
  const today = useToday();
  const { decimalSeparator } = useLocale();
  const { describeAmountError } = useFormatter();
  return useMemo(
    () => ({ today, decimalSeparator, describeAmountError }),
    [today, decimalSeparator, describeAmountError],
  );
}

/** `createTermsSchema` must have a stable identity. */
export function usePlanForm<Terms>(
  defaultValues: PlanInput,
  createTermsSchema: TermsSchemaFactory<Terms>,
): PlanForm<Terms> {
  const context = usePlanFormContext();
  const form = useForm<PlanInput, unknown, PlanOutput<Terms>>({
    defaultValues,
    resolver: (input, _, options) => {
      const schema = z.object({
        terms: createTermsSchema(input.terms, context),
        details: planDetailsSchema,
      }) as z.ZodType<PlanOutput<Terms>, PlanInput>;
      return zodResolver(schema)(input, undefined, options);
    },
  });
  const { control, trigger } = form;
  const { isSubmitted } = form.formState;
  const termsInput = useWatch({ control, name: 'terms' });
  const result = useMemo(
    () => createTermsSchema(termsInput, context).safeParse(termsInput),
    [createTermsSchema, termsInput, context],
  );

  // The terms constrain each other, and the form revalidates only the field that changed.
  useEffect(() => {
    if (isSubmitted) void trigger('terms');
  }, [isSubmitted, trigger, termsInput]);

  return {
    form,
    termsInput,
    terms: result.success ? result.data : null,
    pendingMessage: isSubmitted ? undefined : result.error?.issues[0]?.message,
  };
}
