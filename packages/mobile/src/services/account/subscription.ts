// The rider's plan, and handing the store's receipt to the server.

import type { Subscription } from '@softpedal/shared';
import { api } from '../api';

export const subscriptionApi = api.injectEndpoints({
  endpoints: build => ({
    getSubscription: build.query<Subscription, void>({
      query: () => ({ url: '/me/subscription', offlineCopy: 'subscription' }),
      providesTags: ['account'],
    }),
    redeemReceipt: build.mutation<Subscription, string>({
      query: receipt => ({
        method: 'POST',
        url: '/me/subscription',
        data: { receipt },
      }),
      invalidatesTags: redeemed => (redeemed ? ['account'] : []),
    }),
  }),
});

export const { useGetSubscriptionQuery } = subscriptionApi;
