import {
  createCloudKitSyncStore,
  NATIVE_CALL_TIMEOUT_MS,
} from '../../services/cloudkit-sync-store';

const mockNativeModule = {
  getAccount: jest.fn(),
  push: jest.fn(),
  pullSince: jest.fn(),
  deleteZone: jest.fn(),
};

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ CloudKitSync: mockNativeModule })[name],
}));

const KEY = { recordType: 'schedule', id: 'rent' };
const NATIVE_TOMBSTONE = { ...KEY, updatedAt: '2027-01-10T09:00:00.000Z' };
const RECORD = { ...NATIVE_TOMBSTONE, payload: '{"name":"Rent"}' };
const UNEXPECTED_FAILURE = {
  reason: 'unexpected',
  message: expect.any(String),
};

function mockEveryNativeFunction(implementation) {
  for (const nativeFunction of Object.values(mockNativeModule)) {
    nativeFunction.mockImplementation(implementation);
  }
}

function mockOutcome(outcome) {
  mockEveryNativeFunction(async () => JSON.stringify(outcome));
}

const store = createCloudKitSyncStore();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('createCloudKitSyncStore', () => {
  it('calls no native function', () => {
    createCloudKitSyncStore();

    expect(
      Object.values(mockNativeModule).flatMap(({ mock }) => mock.calls),
    ).toEqual([]);
  });
});

describe('status', () => {
  it('returns the account id', async () => {
    mockOutcome({ value: { accountId: '_a1' } });

    expect(await store.status()).toEqual({ ok: true, accountId: '_a1' });
  });

  it.each([
    { reason: 'offline' },
    { reason: 'signedOut' },
    { reason: 'accountUnavailable' },
    { reason: 'quotaFull' },
    { reason: 'rateLimited', retryAfterSeconds: 12.5 },
    { reason: 'limitExceeded' },
    { reason: 'tokenExpired' },
    { reason: 'zoneMissing' },
    { reason: 'unexpected', message: 'CKError 1' },
  ])('returns the failure $reason as a value', async (failure) => {
    mockOutcome({ failure });

    expect(await store.status()).toEqual({ ok: false, failure });
  });
});

describe('push', () => {
  it.each([
    [undefined, false],
    [{ createZone: false }, false],
    [{ createZone: true }, true],
  ])('with options %j passes createZone %p', async (options, createZone) => {
    mockOutcome({ value: { results: [] } });

    await store.push([RECORD], options);

    expect(mockNativeModule.push).toHaveBeenCalledWith(
      JSON.stringify([RECORD]),
      createZone,
    );
  });

  it.each([
    { ...KEY, status: 'saved' },
    { ...KEY, status: 'superseded', serverRecord: RECORD },
    { ...KEY, status: 'failed', failure: { reason: 'quotaFull' } },
  ])('returns a $status result', async (result) => {
    mockOutcome({ value: { results: [result] } });

    expect(await store.push([RECORD])).toEqual({ ok: true, results: [result] });
  });

  it('fails only the record whose server version is malformed', async () => {
    const savedResult = { ...KEY, id: 'gym', status: 'saved' };
    const serverRecord = { ...RECORD, updatedAt: 'yesterday' };
    mockOutcome({
      value: {
        results: [{ ...KEY, status: 'superseded', serverRecord }, savedResult],
      },
    });

    const { results } = await store.push([RECORD, { ...RECORD, id: 'gym' }]);

    expect(results).toEqual([
      { ...KEY, status: 'failed', failure: UNEXPECTED_FAILURE },
      savedResult,
    ]);
  });
});

describe('pullSince', () => {
  function mockPage(records) {
    mockOutcome({ value: { records, token: 'next', hasMore: true } });
  }

  it('returns the page that follows the token', async () => {
    mockPage([RECORD]);

    expect(await store.pullSince('previous')).toEqual({
      ok: true,
      records: [RECORD],
      token: 'next',
      hasMore: true,
    });
    expect(mockNativeModule.pullSince).toHaveBeenCalledWith('previous');
  });

  it('reads a record without a payload as a tombstone', async () => {
    mockPage([NATIVE_TOMBSTONE]);

    const { records } = await store.pullSince(null);

    expect(records).toEqual([{ ...NATIVE_TOMBSTONE, payload: null }]);
  });

  it.each([
    { recordType: 'budget' },
    { id: '' },
    { updatedAt: '2027-01-10' },
    { payload: 7 },
  ])('omits a record with %j and keeps the rest', async (invalidFields) => {
    mockPage([{ ...RECORD, ...invalidFields }, RECORD]);

    const { records } = await store.pullSince(null);

    expect(records).toEqual([RECORD]);
  });
});

describe('deleteZone', () => {
  it('succeeds with no value', async () => {
    mockOutcome({ value: {} });

    expect(await store.deleteZone()).toEqual({ ok: true });
  });
});

describe.each([
  ['status', () => store.status()],
  ['push', () => store.push([RECORD])],
  ['pullSince', () => store.pullSince(null)],
  ['deleteZone', () => store.deleteZone()],
])('%s never rejects', (_methodName, callMethod) => {
  it.each([
    ['rejects', () => Promise.reject(new Error('ERR_UNEXPECTED'))],
    [
      'throws',
      () => {
        throw new Error('ERR_ARGUMENT_CAST');
      },
    ],
    ['returns invalid JSON', async () => '{'],
    ['returns no outcome', async () => '{}'],
    ['returns an unknown reason', async () => '{"failure":{"reason":"x"}}'],
  ])('when the native function %s', async (_description, implementation) => {
    mockEveryNativeFunction(implementation);

    expect(await callMethod()).toEqual({
      ok: false,
      failure: UNEXPECTED_FAILURE,
    });
  });

  it('when the native function times out', async () => {
    mockEveryNativeFunction(() => new Promise(() => {}));

    const outcome = callMethod();
    jest.advanceTimersByTime(NATIVE_CALL_TIMEOUT_MS);

    expect(await outcome).toEqual({
      ok: false,
      failure: { reason: 'offline' },
    });
  });
});
