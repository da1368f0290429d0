// A group's weekly goal.

import { groupGoalQuery, idParams } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { getGroupGoal } from '../../services/groups/goals';

export function goalRoutes(context: Context): Router {
  const router = Router();

  router.get(
    '/groups/:id/goal',
    async ({ userId, params, query }, response) => {
      const { id } = idParams.parse(params);
      const week = groupGoalQuery.parse(query);
      response.json(await getGroupGoal(context, userId, id, week));
    }
  );

  return router;
}
