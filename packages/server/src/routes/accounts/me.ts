// The signed-in rider's own account, settings and progress.

import { settingsChanges, userChanges } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { getProgress } from '../../services/accounts/progress';
import { getSettings, updateSettings } from '../../services/accounts/settings';
import { getUser, updateUser } from '../../services/accounts/users';

export function meRoutes(context: Context): Router {
  const router = Router();

  router.get('/me', async ({ userId }, response) => {
    response.json(await getUser(context, userId));
  });

  router.patch('/me', async ({ userId, body }, response) => {
    response.json(await updateUser(context, userId, userChanges.parse(body)));
  });

  router.get('/me/settings', async ({ userId }, response) => {
    response.json(await getSettings(context, userId));
  });

  router.patch('/me/settings', async ({ userId, body }, response) => {
    const changes = settingsChanges.parse(body);
    response.json(await updateSettings(context, userId, changes));
  });

  router.get('/me/progress', async ({ userId }, response) => {
    response.json(await getProgress(context, userId));
  });

  return router;
}
