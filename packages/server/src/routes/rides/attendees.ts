// Who is on a ride.

import {
  attendeeChanges,
  homeTickRequest,
  idField,
  idParams,
  invitationRequest,
  rsvpRequest,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { answerRide } from '../../services/rides/attendance/answers';
import { inviteToRide } from '../../services/rides/attendance/invitations';
import { removeAttendee } from '../../services/rides/attendance/removal';
import { changeAttendee } from '../../services/rides/attendance/roles';
import { tickOff, whoIsHome } from '../../services/rides/riding/everyoneHome';

export const attendeeParams = idParams.extend({ riderId: idField });

export function attendeeRoutes(context: Context): Router {
  const router = Router();

  router.put('/rides/:id/rsvp', async ({ userId, params, body }, response) => {
    const { id } = idParams.parse(params);
    const answer = rsvpRequest.parse(body);
    response.json(await answerRide(context, userId, id, answer));
  });

  router.post('/rides/:id/invitations', async (request, response) => {
    const { id } = idParams.parse(request.params);
    const invitees = invitationRequest.parse(request.body);
    response.json(await inviteToRide(context, request.userId, id, invitees));
  });

  router.patch('/rides/:id/attendees/:riderId', async (request, response) => {
    const { id: rideId, riderId } = attendeeParams.parse(request.params);
    const changes = attendeeChanges.parse(request.body);
    const who = { rideId, riderId };
    response.json(await changeAttendee(context, request.userId, who, changes));
  });

  router.delete('/rides/:id/attendees/:riderId', async (request, response) => {
    const { id, riderId } = attendeeParams.parse(request.params);
    await removeAttendee(context, request.userId, id, riderId);
    response.sendStatus(204);
  });

  router.get('/rides/:id/home', async ({ userId, params }, response) => {
    const { id } = idParams.parse(params);
    response.json(asSinglePage(await whoIsHome(context, userId, id)));
  });

  router.put('/rides/:id/home/:riderId', async (request, response) => {
    const { id: rideId, riderId } = attendeeParams.parse(request.params);
    const tick = homeTickRequest.parse(request.body);
    await tickOff(context, request.userId, { rideId, riderId }, tick);
    response.sendStatus(204);
  });

  return router;
}
