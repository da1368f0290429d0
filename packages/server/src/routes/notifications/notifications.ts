// The notifications that wait for a rider, and their phone's push token.

import {
  pushTokenRequest,
  takenNotifications,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  acknowledgeNotifications,
  listWaiting,
} from '../../services/notifications/waiting';

export function notificationRoutes(context: Context): Router {
  const router = Router();

  router.get('/notifications', async ({ userId }, response) => {
    response.json(asSinglePage(await listWaiting(context, userId)));
  });

  router.post('/notifications/taken', async ({ userId, body }, response) => {
    const { ids } = takenNotifications.parse(body);
    await acknowledgeNotifications(context, userId, ids);
    response.sendStatus(204);
  });

  router.put('/me/push-token', async ({ sessionId, body }, response) => {
    const { token } = pushTokenRequest.parse(body);
    await context.push.register({ sessionId, value: token });
    response.sendStatus(204);
  });

  return router;
}
