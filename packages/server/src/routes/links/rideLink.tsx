// A ride's link. The token is the key, so its page and picture need no sign-in.

import { idParams, LINKS, linkTokenParams } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import RidePage from '../../pages/RidePage';
import { pageLanguage, sendPage } from '../../pages/sendPage';
import {
  findLinkedRide,
  listPaceGroups,
} from '../../services/links/linkedRide';
import {
  acceptRideLink,
  getRideLink,
  makeRideLink,
  previewRideLink,
  withdrawRideLink,
} from '../../services/links/rideLinks';
import { previewPicture } from '../../services/links/ridePreview';

export function ridePageRoutes(context: Context): Router {
  const router = Router();
  const { path } = LINKS.rideLink;

  router.get(path, async ({ params }, response) => {
    const { token } = linkTokenParams.parse(params);
    const ride = await findLinkedRide(context, token);
    const groups = await listPaceGroups(context, ride);
    sendPage(
      context,
      response,
      <RidePage token={token} ride={ride} groups={groups} />
    );
  });

  router.get(`${path}/picture.png`, async (request, response) => {
    const { token } = linkTokenParams.parse(request.params);
    const picture = await previewPicture(context, token, pageLanguage(request));
    response
      .set('Cache-Control', 'no-cache')
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .type('png')
      .send(picture);
  });

  return router;
}

export function rideLinkRoutes(context: Context): Router {
  const router = Router();

  router.get('/rides/:id/link', async ({ userId, params }, response) => {
    response.json(
      await getRideLink(context, userId, idParams.parse(params).id)
    );
  });

  router.post('/rides/:id/link', async ({ userId, params }, response) => {
    response.json(
      await makeRideLink(context, userId, idParams.parse(params).id)
    );
  });

  router.delete('/rides/:id/link', async ({ userId, params }, response) => {
    await withdrawRideLink(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  router.get('/ride-links/:token', async ({ userId, params }, response) => {
    const { token } = linkTokenParams.parse(params);
    response.json(await previewRideLink(context, userId, token));
  });

  router.post(
    '/ride-links/:token/accept',
    async ({ userId, params }, response) => {
      const { token } = linkTokenParams.parse(params);
      response.json(await acceptRideLink(context, userId, token));
    }
  );

  return router;
}
