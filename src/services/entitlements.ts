export type EntitlementStatus = 'inactive' | 'active';

export type EntitlementResult =
  | { outcome: 'completed'; status: EntitlementStatus }
  /** The call is slow. `onChange` reports its final result. */
  | { outcome: 'pending' }
  | { outcome: 'refused' }
  | { outcome: 'failed' };

/** Purchases. Only a `completed` result changes the status, and no method rejects. */
export type Entitlements = {
  getStatus(): Promise<EntitlementResult>;
  purchase(productId: string): Promise<EntitlementResult>;
  /** Completes with the status `inactive` when there is nothing to restore. */
  restore(): Promise<EntitlementResult>;
  /** Reports status changes and the final result of a pending call. Returns the unsubscribe function. */
  onChange(listener: (result: EntitlementResult) => void): () => void;
};
