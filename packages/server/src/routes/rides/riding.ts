// What a rider does on the road.

import {
  idField,
  idParams,
  newRegroupPoint,
  pressRequest,
  RIDE_PRESSES,
  signalRequest,
  type RideFrame,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { throttle } from '../../middleware/throttle';
import { liveSnapshot } from '../../services/live/snapshot';
import { findVisibleRide } from '../../services/rides/access';
import { findRide, getRide } from '../../services/rides/detail';
import { pressButton } from '../../services/rides/riding/presses';
import {
  dropRegroupPoint,
  removeRegroupPoint,
} from '../../services/rides/riding/regroupPoints';
import { setSignal } from '../../services/rides/riding/signals';

/** Each one is spoken on everyone's phone. */
const SIGNALS_A_MINUTE = 20;

const pointParams = idParams.extend({ pointId: idField });

export function ridingRoutes(context: Context): Router {
  const router = Router();

  for (const press of RIDE_PRESSES) {
    router.post(`/rides/:id/${press}`, async (request, response) => {
      const { id } = idParams.parse(request.params);
      const { at } = pressRequest.parse(request.body);
      await pressButton(context, request.userId, id, press, at);
      // A removed rider can still record, but no longer sees the ride.
      const ride = await findRide(context, request.userId, id);
      if (ride && !ride.trackOnly) response.json(ride);
      else response.sendStatus(204);
    });
  }

  router.put(
    '/rides/:id/signal',
    throttle(SIGNALS_A_MINUTE),
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      await setSignal(context, userId, id, signalRequest.parse(body));
      response.json(await getRide(context, userId, id));
    }
  );

  router.get('/rides/:id/live', async ({ userId, params }, response) => {
    const { id } = idParams.parse(params);
    await findVisibleRide(context, userId, id);
    const riders = await liveSnapshot(context, userId, id);
    const frame: RideFrame = { type: 'location', rideId: id, riders };
    response.json(frame);
  });

  router.post('/rides/:id/regroup-points', async (request, response) => {
    const { id } = idParams.parse(request.params);
    const wanted = newRegroupPoint.parse(request.body);
    const point = await dropRegroupPoint(context, request.userId, id, wanted);
    response.status(201).json(point);
  });

  router.delete(
    '/rides/:id/regroup-points/:pointId',
    async ({ userId, params }, response) => {
      const { id, pointId } = pointParams.parse(params);
      await removeRegroupPoint(context, userId, id, pointId);
      response.sendStatus(204);
    }
  );

  return router;
}
