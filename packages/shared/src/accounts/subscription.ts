// A rider's plan, and how much of it is used.

import { z } from 'zod';
import { storableText } from '../common/fields';
import type { Tier } from './users';

export type SubscriptionStatus = 'active' | 'past_due' | 'cancelled';
export type SubscriptionSource = 'store' | 'operator';

/** `source`, `status` and `renewsAt` are null if the rider never had Plus. */
export interface Subscription {
  userId: string;
  tier: Tier;
  source: SubscriptionSource | null;
  status: SubscriptionStatus | null;
  /** For a cancelled purchase or the operator's gift, when it ends. */
  renewsAt: string | null;
  /** To set against `TIER_LIMITS[tier]`. */
  usage: { rides: number; routes: number; storageBytes: number };
}

export const purchaseRequest = z.object({
  receipt: storableText.min(1, 'required').max(200_000, 'tooLong'),
});
