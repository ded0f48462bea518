import type {
  EntitlementResult,
  Entitlements,
  EntitlementStatus,
} from '../src/services/entitlements';
import { waitForDelay } from './delay';
import { createListenerSet } from './listener-set';

/** A call that takes longer resolves as `pending`, and `onChange` reports its result. */
export const PENDING_THRESHOLD_MILLISECONDS = 2000;

export type FakeEntitlementsOptions = {
  status: EntitlementStatus;
  /** Whether `restore` finds a purchase. */
  hasPastPurchase: boolean;
  /** `fail` applies to every call; `refuse` applies to `purchase` and `restore`. */
  behavior: 'succeed' | 'refuse' | 'fail';
  delayMilliseconds: number;
};

/** The options stay writable, so a test can change them between calls. */
export type FakeEntitlements = Entitlements & FakeEntitlementsOptions;

export function createFakeEntitlements(
  options: Partial<FakeEntitlementsOptions> = {},
): FakeEntitlements {
  const listeners = createListenerSet<EntitlementResult>();

  function readStatus(): EntitlementResult {
    if (fake.behavior === 'fail') return { outcome: 'failed' };
    return { outcome: 'completed', status: fake.status };
  }

  function changeStatus(isEntitled: boolean): EntitlementResult {
    if (fake.behavior === 'refuse') return { outcome: 'refused' };
    if (fake.behavior === 'succeed' && isEntitled) {
      fake.status = 'active';
      fake.hasPastPurchase = true;
    }
    return readStatus();
  }

  async function runCall(
    getResult: () => EntitlementResult,
  ): Promise<EntitlementResult> {
    const isSlow = fake.delayMilliseconds > PENDING_THRESHOLD_MILLISECONDS;
    const finalResult = waitForDelay(fake.delayMilliseconds).then(() => {
      const previousStatus = fake.status;
      const result = getResult();
      if (isSlow || fake.status !== previousStatus) listeners.emit(result);
      return result;
    });
    if (!isSlow) return finalResult;
    await waitForDelay(PENDING_THRESHOLD_MILLISECONDS);
    return { outcome: 'pending' };
  }

  const fake: FakeEntitlements = {
    status: 'inactive',
    hasPastPurchase: false,
    behavior: 'succeed',
    delayMilliseconds: 0,
    ...options,
    getStatus: () => runCall(readStatus),
    purchase: () => runCall(() => changeStatus(true)),
    restore: () => runCall(() => changeStatus(fake.hasPastPurchase)),
    onChange: listeners.subscribe,
  };
  return fake;
}
