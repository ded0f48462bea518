import { z } from 'zod';
import type { CurrencyCode } from '../currencies';
import { isLocalDate } from '../local-date';
import { type AmountErrorReason, parseAmount, toAsciiDigits } from '../money';
import { LIMITS } from '../records';

// Each rule takes an input's text and gives the value to store. Its messages are shown at the field.

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`);

export const noteSchema = z
  .string()
  .trim()
  .max(LIMITS.noteLength, `Use at most ${LIMITS.noteLength} characters`);

export const dateSchema = z.string().refine(isLocalDate, 'Choose a date');

export const kindSchema = z.enum(['expense', 'income']);

export type AmountRuleOptions = {
  currency: CurrencyCode;
  decimalSeparator: string;
  describeAmountError(
    reason: AmountErrorReason,
    currency: CurrencyCode,
  ): string;
};

/** Gives the amount in the minor unit of `currency`. */
export function createAmountSchema(
  options: AmountRuleOptions,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, options);
    if (result.ok) return result.amountMinor;
    context.addIssue(
      options.describeAmountError(result.reason, options.currency),
    );
    return z.NEVER;
  });
}

/** Gives a whole number from `min` to `max`, inclusive. */
export function createCountSchema(
  min: number,
  max: number,
): z.ZodType<number, string> {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z
    .string()
    .trim()
    .overwrite(toAsciiDigits)
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}
