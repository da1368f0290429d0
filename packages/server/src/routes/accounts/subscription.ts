// The rider's plan, and handing in an app store's receipt.

import { purchaseRequest } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  getSubscription,
  redeemReceipt,
} from '../../services/plans/subscriptions';

export function subscriptionRoutes(context: Context): Router {
  const router = Router();

  router.get('/me/subscription', async ({ userId }, response) => {
    response.json(await getSubscription(context, userId));
  });

  router.post('/me/subscription', async ({ userId, body }, response) => {
    const { receipt } = purchaseRequest.parse(body);
    response.json(await redeemReceipt(context, userId, receipt));
  });

  return router;
}
