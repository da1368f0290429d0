// What an emergency contact's SOS link opens, in a browser or in the app.

import { ERROR_STATUS, LINKS } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { MAP_REACH_M } from '../../pages/parts/roadLayout';
import { sendPage } from '../../pages/sendPage';
import SosPage, { DeadSosPage } from '../../pages/SosPage';
import { roadsAround } from '../../services/places/roads';
import { viewSos } from '../../services/sos/sosView';

export function sosPageRoutes(context: Context): Router {
  const router = Router();

  router.get(LINKS.sos.path, async ({ params: { token }, query }, response) => {
    try {
      // A messenger fetches the page for its preview, but never refreshes it.
      const byPerson = 'refresh' in query;
      const view = await viewSos(context, token, { byPerson });
      const roads = view.position
        ? await roadsAround(context, view.position, MAP_REACH_M.x)
        : [];
      sendPage(
        context,
        response,
        <SosPage token={token} view={view} roads={roads} />
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const cause = error.code === 'link_expired' ? 'expired' : 'unknown';
      response.status(ERROR_STATUS[error.code]);
      sendPage(context, response, <DeadSosPage cause={cause} />);
    }
  });

  router.get('/sos/:token/live', async ({ params }, response) => {
    response.set('Cache-Control', 'no-store');
    response.json(await viewSos(context, params.token, { byPerson: true }));
  });

  return router;
}
