// The rider's paired sensors.

import { idParams, sensorRequest, asSinglePage } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  listSensors,
  removeSensor,
  saveSensor,
} from '../../services/accounts/sensors';

export function sensorRoutes(context: Context): Router {
  const router = Router();

  router.get('/sensors', async ({ userId }, response) => {
    response.json(asSinglePage(await listSensors(context, userId)));
  });

  router.put('/sensors/:id', async ({ userId, params, body }, response) => {
    const { id } = idParams.parse(params);
    response.json(
      await saveSensor(context, userId, id, sensorRequest.parse(body))
    );
  });

  router.delete('/sensors/:id', async ({ userId, params }, response) => {
    await removeSensor(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
