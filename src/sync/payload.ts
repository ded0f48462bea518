import { z } from 'zod';
import { RECORD_SCHEMAS } from '../lib/record-schemas';
import type { RecordByType, RecordType, Timestamp } from '../lib/records';
import { isJsonObject, toCanonicalJson } from './canonical-json';

/** Adding a field keeps this number. Changing the meaning of a field raises it. */
const PAYLOAD_VERSION = 1;

const envelopeSchema = z.object({
  version: z.int().positive(),
  fields: z.record(z.string(), z.unknown()),
});

type AnyRecord = RecordByType[RecordType];

export type DecodedPayload =
  | {
      status: 'readable';
      record: AnyRecord;
      /** As in the payload, with any that this app version does not know. */
      fields: Record<string, unknown>;
    }
  /** A later format, or fields that fail validation, such as a new value of an enum. */
  | { status: 'unreadable' }
  /** No version of the app wrote it. */
  | { status: 'malformed' };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodePayload(
  recordType: RecordType,
  { id, updatedAt }: { id: string; updatedAt: Timestamp },
  payload: string,
): DecodedPayload {
  const envelope = envelopeSchema.safeParse(parseJson(payload)).data;
  if (!envelope) return { status: 'malformed' };
  if (envelope.version > PAYLOAD_VERSION) return { status: 'unreadable' };

  const { fields } = envelope;
  const candidate = { ...fields, id, updatedAt };
  const record = RECORD_SCHEMAS[recordType].safeParse(candidate).data;
  return record
    ? { status: 'readable', record, fields }
    : { status: 'unreadable' };
}

/** Returns `current` with the unknown fields of `original`. `known` is `original` without them. */
function restoreUnknownFields(
  current: unknown,
  original: unknown,
  known: unknown,
): unknown {
  if (isJsonObject(current) && isJsonObject(original) && isJsonObject(known)) {
    const entries = Object.entries(current).map(([key, value]) => [
      key,
      restoreUnknownFields(value, original[key], known[key]),
    ]);
    return { ...original, ...Object.fromEntries(entries) };
  }
  if (
    Array.isArray(current) &&
    Array.isArray(original) &&
    Array.isArray(known)
  ) {
    // Items have no ids, so only an unchanged item can be matched with its original.
    const knownItems = known.map(toCanonicalJson);
    return current.map(
      (item) => original[knownItems.indexOf(toCanonicalJson(item))] ?? item,
    );
  }
  return current;
}

/** `preservedPayload` is the cloud's version of the record, whose unknown fields carry over. */
export function encodePayload(
  recordType: RecordType,
  record: AnyRecord,
  preservedPayload?: string,
): string {
  const { id, updatedAt, ...ownFields } = record;
  const preserved =
    preservedPayload === undefined
      ? undefined
      : decodePayload(recordType, { id, updatedAt }, preservedPayload);
  const fields =
    preserved?.status === 'readable'
      ? restoreUnknownFields(ownFields, preserved.fields, preserved.record)
      : ownFields;
  return toCanonicalJson({ version: PAYLOAD_VERSION, fields });
}
