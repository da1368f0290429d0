// The signed-in rider's own SOS, and those of the others on their rides.

import { idParams, pressRequest, asSinglePage } from '@softpedal/shared';
import { json, Router, type Request } from 'express';
import type { Context } from '../../context';
import { requireSignIn } from '../../middleware/signIn';
import { takeSosTurn } from '../../middleware/takeTurn';
import { clearSos, raiseSos } from '../../services/sos/sos';
import {
  getSos,
  listOpenSos,
  type RiderOnRide,
} from '../../services/sos/sosAlerts';
import { listSosAlerts } from '../../services/sos/sosRecipients';

function riderOnRide({ userId, params }: Request): RiderOnRide {
  return { userId, rideId: idParams.parse(params).id };
}

/** A date that cannot be read is no reason to refuse a call for help. */
const sosRequest = pressRequest.catch({});

/** Mounted ahead of every area, with its own sign-in check, so that it joins no queue. */
export function sosPressRoutes(context: Context): Router {
  const urgent = { ...context, db: context.urgentDb };
  return Router().post(
    '/rides/:id/sos',
    requireSignIn(urgent),
    takeSosTurn,
    json(),
    async (request, response) => {
      const { at } = sosRequest.parse(request.body);
      response.json(await raiseSos(urgent, riderOnRide(request), at));
    }
  );
}

export function sosRoutes(context: Context): Router {
  const router = Router();

  router.get('/me/sos', async ({ userId }, response) => {
    response.json(asSinglePage(await listOpenSos(context, userId)));
  });

  router.get('/me/sos-alerts', async ({ userId }, response) => {
    response.json(asSinglePage(await listSosAlerts(context, userId)));
  });

  router.get('/rides/:id/sos', async (request, response) => {
    response.json(await getSos(context, riderOnRide(request)));
  });

  router.post('/rides/:id/sos/clear', async (request, response) => {
    const { at } = pressRequest.parse(request.body);
    response.json(await clearSos(context, riderOnRide(request), at));
  });

  return router;
}
