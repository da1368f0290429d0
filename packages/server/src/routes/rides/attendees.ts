// Who is on a ride.

import {
  idField,
  idParams,
  invitationRequest,
  rsvpRequest,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { answerRide, removeAttendee } from '../../services/rides/attendance';
import { inviteToRide } from '../../services/rides/invitations';
import { whoIsHome } from '../../services/rides/silence';

export const riderParams = idParams.extend({ riderId: idField });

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

  router.delete('/rides/:id/attendees/:riderId', async (request, response) => {
    const { id, riderId } = riderParams.parse(request.params);
    await removeAttendee(context, request.userId, id, riderId);
    response.sendStatus(204);
  });

  router.get('/rides/:id/home', async ({ userId, params }, response) => {
    const { id } = idParams.parse(params);
    response.json(asSinglePage(await whoIsHome(context, userId, id)));
  });

  return router;
}
