// The links that riders send to people who may have no account: an SOS and a
// profile.

import { ERROR_STATUS, idField } from '@softpedal/shared';
import { Router, type Request } from 'express';
import type { Context } from '../../context';
import { ApiError, notFound } from '../../helpers/errors';
import { browserLanguage } from '../../pages/page';
import { profilePage } from '../../pages/profilePage';
import { SOS_PAGE_POLICY } from '../../pages/sosHead';
import { MAP_REACH_M } from '../../pages/sosMap';
import { deadSosPage, sosPage } from '../../pages/sosPage';
import { roadsAround } from '../../services/places/roads';
import { viewSos } from '../../services/safety/sosView';

async function liveSosPage(
  context: Context,
  request: Request<{ token: string }>
): Promise<string> {
  const { token } = request.params;
  // A messenger fetches the page for its preview, but never refreshes it.
  const byPerson = 'refresh' in request.query;
  const view = await viewSos(context, token, { byPerson });
  const { position } = view;
  return sosPage({
    language: browserLanguage(request),
    userAgent: request.get('User-Agent') ?? '',
    token,
    now: context.clock.now(),
    view,
    roads: position ? await roadsAround(context, position, MAP_REACH_M.x) : [],
  });
}

export function linkRoutes(context: Context): Router {
  const router = Router();

  router.get('/sos/:token', async (request, response) => {
    response.set('Cache-Control', 'no-store');
    response.set('Content-Security-Policy', SOS_PAGE_POLICY);
    try {
      response.send(await liveSosPage(context, request));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const cause = error.code === 'link_expired' ? 'expired' : 'unknown';
      response
        .status(ERROR_STATUS[error.code])
        .send(deadSosPage(browserLanguage(request), cause));
    }
  });

  router.get('/sos/:token/live', async ({ params }, response) => {
    response.set('Cache-Control', 'no-store');
    response.json(await viewSos(context, params.token, { byPerson: true }));
  });

  router.get('/r/:id', (request, response) => {
    const { data: riderId } = idField.safeParse(request.params.id);
    if (!riderId) throw notFound('rider');
    response.send(profilePage(browserLanguage(request), riderId));
  });

  return router;
}
