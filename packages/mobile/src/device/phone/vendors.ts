// Where store billing and a push vendor plug in. Neither is connected.

import type { BillingGateway } from '../billing';
import type { PushTokens } from '../notifications';

/** With no plans on offer, the Paywall says that purchases are unavailable. */
export const noStore: BillingGateway = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => ({ status: 'none' }),
  status: async () => ({ status: 'none' }),
};

/** With no token, notifications arrive on the socket. */
export const noPushVendor: PushTokens = { token: async () => null };
