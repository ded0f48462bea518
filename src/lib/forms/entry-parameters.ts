import { z } from 'zod';
import type { EntryEditorParameters } from '../routes';
import { dateSchema } from './field-rules';

// A repeated id becomes a string that matches no record.
const idSchema = z.coerce.string().optional();

const parametersSchema = z.object({
  repeat: z.literal('monthly').optional().catch(undefined),
  date: dateSchema.optional().catch(undefined),
  transactionId: idSchema,
  convertedTransactionId: idSchema,
  scheduleId: idSchema,
});

/** Drops a malformed preselection. */
export function parseEntryParameters(
  parameters: object,
): EntryEditorParameters {
  return parametersSchema.parse(parameters);
}
