// Writing to whoever runs the server.

import { supportRequest } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { sendToSupport } from '../../services/accounts/support';

export function supportRoutes(context: Context): Router {
  const router = Router();

  router.post('/support', async ({ userId, body }, response) => {
    await sendToSupport(context, userId, supportRequest.parse(body));
    response.sendStatus(204);
  });

  return router;
}
