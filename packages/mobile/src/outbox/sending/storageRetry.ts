// Retries uploads that the plan refused, once the rider has more free storage.

import { TIER_LIMITS } from '@softpedal/shared';
import type { Core } from '../../services/core';
import { selectUnsentEntries } from '../../store/outbox';
import type { RootState } from '../../store/reducer';

function selectFreeBytes({ account: { user } }: RootState): number {
  return user ? TIER_LIMITS[user.tier].storageBytes - user.storageUsedBytes : 0;
}

export function retryWhenStorageGrows(
  { store, watch }: Core,
  retry: (id: string) => void
): void {
  let lastFreeBytes = Infinity;
  watch(selectFreeBytes, freeBytes => {
    const hasGrown = freeBytes > lastFreeBytes;
    lastFreeBytes = freeBytes;
    if (!hasGrown) return;
    for (const { id, failure } of selectUnsentEntries(store.getState())) {
      if (failure?.code === 'tier_limit') retry(id);
    }
  });
}
