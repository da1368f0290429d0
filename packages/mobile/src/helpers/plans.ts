// What a plan limits, and the status of the rider's subscription.

import type { Subscription } from '@softpedal/shared';

export const ALLOWANCES = ['rides', 'routes', 'storageBytes'] as const;
export type Allowance = (typeof ALLOWANCES)[number];

type PlanStatus = 'free' | 'lapsed' | 'renews' | 'ends' | 'pastDue';

export function planStatusOf({
  tier,
  source,
  status,
}: Subscription): PlanStatus {
  if (tier === 'free') return status ? 'lapsed' : 'free';
  if (status === 'past_due') return 'pastDue';
  return source === 'store' && status === 'active' ? 'renews' : 'ends';
}
