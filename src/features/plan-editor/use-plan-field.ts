import type { Ref } from 'react';
import {
  type FieldPath,
  type FieldPathValue,
  useController,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { PlanInput } from '../../lib/forms/plan-input';

type PlanField<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** A failed save focuses the first input that has an error. */
  inputRef: Ref<TextInput>;
};

/** One field of the enclosing `FormProvider`. Only its component re-renders when it changes. */
export function usePlanField<Name extends FieldPath<PlanInput>>(
  name: Name,
): PlanField<FieldPathValue<PlanInput, Name>> {
  const { field, fieldState } = useController<PlanInput, Name>({ name });
  const { value, onChange, ref: inputRef } = field;
  return { value, onChange, inputRef, error: fieldState.error?.message };
}
