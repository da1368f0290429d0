// Where an app store plugs in. A tier changes only on what this vouches for.

export interface VerifiedPurchase {
  /** The store's own id, the same across renewals. */
  purchaseId: string;
  status: 'active' | 'past_due' | 'cancelled';
  renewsAt: Date;
}

export interface PurchaseVerifier {
  /** Null when the store does not know the receipt. Rejects if it is away. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** With no store connected, no receipt is good. */
export const noStore: PurchaseVerifier = { verify: async () => null };
