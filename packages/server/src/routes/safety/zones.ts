// The signed-in rider's security zones.

import { idParams, newZone, asSinglePage } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { takeTurn } from '../../middleware/takeTurn';
import { addZone, removeZone } from '../../services/safety/changeZones';
import { listZones } from '../../services/safety/zones';

export function zoneRoutes(context: Context): Router {
  const router = Router();

  router.get('/zones', async ({ userId }, response) => {
    response.json(asSinglePage(await listZones(context, userId)));
  });

  router.post('/zones', takeTurn, async ({ userId, body }, response) => {
    const zone = await addZone(context, userId, newZone.parse(body));
    response.status(201).json(zone);
  });

  router.delete('/zones/:id', async ({ userId, params }, response) => {
    await removeZone(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
