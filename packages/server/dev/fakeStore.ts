// An app store that vouches for the receipts of the app's fake checkout.

import { DAY_MS } from '@softpedal/shared';
import { fromNow, type Clock } from '../src/helpers/clock';
import type { PurchaseVerifier } from '../src/services/plans/purchaseVerifier';

export function createFakeStore(clock: Clock): PurchaseVerifier {
  return {
    async verify(receipt) {
      if (!receipt.startsWith('fake-receipt:')) return null;
      return {
        purchaseId: receipt,
        status: 'active',
        renewsAt: fromNow(clock, 30 * DAY_MS),
      };
    },
  };
}
