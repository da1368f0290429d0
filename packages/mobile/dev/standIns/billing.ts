// A store whose checkout ends as it is told to. The dev server accepts its receipts.

import { v4 as uuid } from 'uuid';
import type { BillingGateway, StoreAnswer } from '../../src/device/billing';

export type StoreMood = 'active' | 'cancelled' | 'refused' | 'unreachable';

export function createFakeBilling(mood: () => StoreMood): BillingGateway {
  let owned: StoreAnswer = { status: 'none' };

  async function reach(): Promise<Exclude<StoreMood, 'unreachable'>> {
    const status = mood();
    if (status === 'unreachable')
      throw new Error('The store cannot be reached.');
    return status;
  }

  return {
    async getPlans() {
      await reach();
      return [
        { id: 'plus.monthly', price: '€3.99', period: 'month' },
        { id: 'plus.yearly', price: '€34.99', period: 'year' },
      ];
    },
    async purchase() {
      const status = await reach();
      if (status !== 'active') return { status };
      owned = { status, receipt: `fake-receipt:${uuid()}` };
      return owned;
    },
    restore: () => reach().then(() => owned),
    status: () => reach().then(() => owned),
  };
}
