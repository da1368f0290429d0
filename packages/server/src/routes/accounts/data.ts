// Taking a copy of one's account, and deleting it.

import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import type { Context } from '../../context';
import { deleteAccount } from '../../services/accounts/deletion';
import { exportAccount } from '../../services/accounts/export';

export function dataRoutes(context: Context): Router {
  const router = Router();

  router.get('/me/export', async ({ userId }, response) => {
    const zip = await exportAccount(context, userId);
    await pipeline(zip, response.attachment('softpedal.zip'));
  });

  router.delete('/me', async ({ userId }, response) => {
    await deleteAccount(context, userId);
    response.sendStatus(204);
  });

  return router;
}
