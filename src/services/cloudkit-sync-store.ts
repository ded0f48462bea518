import { requireNativeModule } from 'expo';
import { z } from 'zod';
import { RECORD_TYPES } from '../lib/records';
import type {
  PushItemResult,
  SyncOutcome,
  SyncRecord,
  SyncStore,
} from './sync-store';

/** modules/cloudkit-sync/ios/CloudKitSyncModule.swift. Each function resolves with an outcome as JSON text. */
type CloudKitSyncModule = {
  getAccount(): Promise<string>;
  push(recordsJson: string, createZone: boolean): Promise<string>;
  pullSince(token: string | null): Promise<string>;
  deleteZone(): Promise<string>;
};

/** Bounds a whole call. The native timeouts bound each database request, but no account request. */
export const NATIVE_CALL_TIMEOUT_MS = 120_000;

const failureSchema = z.discriminatedUnion('reason', [
  z.object({
    reason: z.enum([
      'offline',
      'signedOut',
      'accountUnavailable',
      'quotaFull',
      'limitExceeded',
      'tokenExpired',
      'zoneMissing',
    ]),
  }),
  z.object({
    reason: z.literal('rateLimited'),
    retryAfterSeconds: z.number().nonnegative(),
  }),
  z.object({ reason: z.literal('unexpected'), message: z.string() }),
]);

const recordKeySchema = z.object({
  recordType: z.enum(RECORD_TYPES),
  id: z.string().min(1),
});

const recordSchema = recordKeySchema.extend({
  updatedAt: z.iso.datetime({ precision: 3 }),
  // Swift's JSONEncoder omits a nil property.
  payload: z.string().nullable().default(null),
});

const accountSchema = z.object({ accountId: z.string().min(1) });

const pushResultSchema = z.union([
  recordKeySchema.extend({ status: z.literal('saved') }),
  recordKeySchema.extend({
    status: z.literal('superseded'),
    serverRecord: recordSchema,
  }),
  recordKeySchema.extend({
    status: z.literal('failed'),
    failure: failureSchema,
  }),
  // A malformed result fails its own record and not the batch.
  recordKeySchema.transform((key): PushItemResult => ({
    ...key,
    status: 'failed',
    failure: { reason: 'unexpected', message: 'The push result is malformed.' },
  })),
]);

const pushResultsSchema = z.object({ results: z.array(pushResultSchema) });

const pulledPageSchema = z.object({
  records: z.array(z.unknown()).transform(filterValidRecords),
  token: z.string().min(1),
  hasMore: z.boolean(),
});

/** A malformed record stays in the cloud and does not fail its page. */
function filterValidRecords(candidates: unknown[]): SyncRecord[] {
  return candidates.flatMap(
    (candidate) => recordSchema.safeParse(candidate).data ?? [],
  );
}

const outcomeSchema = z.union([
  z.object({ failure: failureSchema }),
  z.object({ value: z.looseObject({}) }),
]);

async function parseOutcome<Value extends object>(
  callNative: () => Promise<string>,
  valueSchema: z.ZodType<Value>,
): Promise<SyncOutcome<Value>> {
  try {
    const outcome = outcomeSchema.parse(JSON.parse(await callNative()));
    return 'failure' in outcome
      ? { ok: false, failure: outcome.failure }
      : { ok: true, ...valueSchema.parse(outcome.value) };
  } catch (error) {
    return {
      ok: false,
      failure: { reason: 'unexpected', message: String(error) },
    };
  }
}

function requestOutcome<Value extends object>(
  callNative: () => Promise<string>,
  valueSchema: z.ZodType<Value>,
): Promise<SyncOutcome<Value>> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => resolve({ ok: false, failure: { reason: 'offline' } }),
      NATIVE_CALL_TIMEOUT_MS,
    );
    void parseOutcome(callNative, valueSchema).then((outcome) => {
      clearTimeout(timer);
      resolve(outcome);
    });
  });
}

/** Creating the store does not touch CloudKit or the network; only its methods do. */
export function createCloudKitSyncStore(): SyncStore {
  const nativeModule = requireNativeModule<CloudKitSyncModule>('CloudKitSync');

  return {
    status: () =>
      requestOutcome(() => nativeModule.getAccount(), accountSchema),
    push: (records, { createZone } = { createZone: false }) =>
      requestOutcome(
        () => nativeModule.push(JSON.stringify(records), createZone),
        pushResultsSchema,
      ),
    pullSince: (token) =>
      requestOutcome(() => nativeModule.pullSince(token), pulledPageSchema),
    deleteZone: () =>
      requestOutcome(() => nativeModule.deleteZone(), z.object({})),
  };
}
