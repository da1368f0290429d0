// Whether the rider's plan has room for one more ride.

import { TIER_LIMITS } from '@softpedal/shared';
import { useGetSubscriptionQuery } from '../../services/account/subscription';

export function useRideAllowance(): 'unknown' | 'hasRoom' | 'full' {
  const plan = useGetSubscriptionQuery().currentData;
  if (!plan) return 'unknown';
  return plan.usage.rides < TIER_LIMITS[plan.tier].rides ? 'hasRoom' : 'full';
}
