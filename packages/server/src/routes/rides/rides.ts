// Planning rides and finding them.

import {
  cancelRequest,
  idParams,
  newPaceGroup,
  newRide,
  rideChanges,
  rideListQuery,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { getRide } from '../../services/rides/detail';
import { listRides } from '../../services/rides/lists';
import { addPaceGroup } from '../../services/rides/planning/addPaceGroup';
import { cancelRide } from '../../services/rides/planning/cancelRide';
import { createRide } from '../../services/rides/planning/createRide';
import { deleteRide } from '../../services/rides/planning/deleteRide';
import { saveSoloRide } from '../../services/rides/planning/saveSoloRide';
import { updateRide } from '../../services/rides/planning/updateRide';

export function rideRoutes(context: Context): Router {
  const router = Router();

  router.get('/rides', async ({ userId, query }, response) => {
    response.json(await listRides(context, userId, rideListQuery.parse(query)));
  });

  router.post('/rides', async ({ userId, body }, response) => {
    const ride = await createRide(context, userId, newRide.parse(body));
    response.status(201).json(ride);
  });

  router.get('/rides/:id', async ({ userId, params }, response) => {
    response.json(await getRide(context, userId, idParams.parse(params).id));
  });

  router.patch('/rides/:id', async ({ userId, params, body }, response) => {
    const { id } = idParams.parse(params);
    const changes = rideChanges.parse(body);
    response.json(await updateRide(context, userId, id, changes));
  });

  router.delete('/rides/:id', async ({ userId, params }, response) => {
    await deleteRide(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  router.post('/rides/:id/cancel', async (request, response) => {
    const { id } = idParams.parse(request.params);
    const wish = cancelRequest.parse(request.body);
    response.json(await cancelRide(context, request.userId, id, wish));
  });

  router.post('/rides/:id/pace-groups', async (request, response) => {
    const { id } = idParams.parse(request.params);
    const group = newPaceGroup.parse(request.body);
    const ride = await addPaceGroup(context, request.userId, id, group);
    response.status(201).json(ride);
  });

  router.post('/rides/:id/save', async ({ userId, params }, response) => {
    response.json(
      await saveSoloRide(context, userId, idParams.parse(params).id)
    );
  });

  return router;
}
