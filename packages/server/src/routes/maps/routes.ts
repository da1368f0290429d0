// Planning routes, and the library of saved ones.

import {
  asSinglePage,
  idParams,
  loopRequest,
  newRoute,
  planRequest,
  routeChanges,
  routeListQuery,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { takeTurn } from '../../middleware/takeTurn';
import { deleteRoute, updateRoute } from '../../services/routes/changeRoute';
import { getRoute, listRoutes } from '../../services/routes/library';
import { planRoute } from '../../services/routes/planRoute';
import { saveRoute } from '../../services/routes/saveRoute';
import { planOuting } from '../../services/stops/outing';

export function routeRoutes(context: Context): Router {
  const router = Router();

  router.post('/routes/plan', takeTurn, async ({ userId, body }, response) => {
    response.json(await planRoute(context, userId, planRequest.parse(body)));
  });

  router.post('/routes/loops', takeTurn, async ({ userId, body }, response) => {
    const request = loopRequest.parse(body);
    const outing = await planOuting(context, userId, request);
    const wish = { ...request, userId, outing };
    const loops = await context.workers.run('findLoops', wish, userId);
    response.json(asSinglePage(loops));
  });

  router.post('/routes', takeTurn, async ({ userId, body }, response) => {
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
    takeTurn,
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
