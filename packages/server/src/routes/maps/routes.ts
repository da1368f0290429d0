// Planning routes, and the library of saved ones.

import {
  idParams,
  newRoute,
  planRequest,
  routeChanges,
  routeListQuery,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { throttle } from '../../middleware/throttle';
import { deleteRoute, updateRoute } from '../../services/routes/changeRoute';
import { getRoute, listRoutes } from '../../services/routes/library';
import { saveRoute } from '../../services/routes/saveRoute';

export function routeRoutes(context: Context): Router {
  const router = Router();
  const planning = throttle();

  router.post('/routes/plan', planning, async ({ body }, response) => {
    response.json(await context.maps.plan(planRequest.parse(body).waypoints));
  });

  router.post('/routes', planning, async ({ userId, body }, response) => {
    const route = await saveRoute(context, userId, newRoute.parse(body));
    response.status(201).json(route);
  });

  router.get('/routes', async ({ userId, query }, response) => {
    const asked = routeListQuery.parse(query);
    response.json(await listRoutes(context, userId, asked));
  });

  router.get('/routes/:id', async ({ userId, params }, response) => {
    response.json(await getRoute(context, userId, idParams.parse(params).id));
  });

  router.patch(
    '/routes/:id',
    planning,
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const changes = routeChanges.parse(body);
      response.json(await updateRoute(context, userId, id, changes));
    }
  );

  router.delete('/routes/:id', async ({ userId, params }, response) => {
    await deleteRoute(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
