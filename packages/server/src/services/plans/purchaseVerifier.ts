// Where an app store plugs in. A tier changes only on what this vouches for.

import type { SubscriptionStatus } from '@softpedal/shared';

export interface VerifiedPurchase {
  /** The store's own id, the same across renewals. */
  purchaseId: string;
  status: SubscriptionStatus;
  renewsAt: Date;
}

export interface PurchaseVerifier {
  /** Null when the store does not know the receipt. Rejects if it is away. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** With no store connected, no receipt is good. */
export const noStore: PurchaseVerifier = { verify: async () => null };
