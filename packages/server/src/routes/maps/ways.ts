// Ways for a rider on the road: back to the route, to the group, or to a stop.

import { waysRequest } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { takeTurn } from '../../middleware/takeTurn';

export function wayRoutes({ maps }: Context): Router {
  const router = Router();

  router.post('/routes/ways', takeTurn, async ({ userId, body }, response) => {
    response.json(await maps.findWays(waysRequest.parse(body), userId));
  });

  return router;
}
