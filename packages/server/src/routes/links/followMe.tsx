// A rider's follow-me link, and the page that it opens for someone at home.

import { idParams, LINKS, linkTokenParams } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import FollowPage from '../../pages/FollowPage';
import { MAP_REACH_M } from '../../pages/parts/roadLayout';
import { sendPage } from '../../pages/sendPage';
import {
  getFollowLink,
  makeFollowLink,
  withdrawFollowLink,
} from '../../services/links/followLinks';
import { viewFollowed } from '../../services/links/followView';
import { roadsAround } from '../../services/places/roads';

export function followPageRoutes(context: Context): Router {
  return Router().get(LINKS.followMe.path, async ({ params }, response) => {
    const view = await viewFollowed(
      context,
      linkTokenParams.parse(params).token
    );
    const roads = view.position
      ? await roadsAround(context, view.position, MAP_REACH_M.x)
      : [];
    sendPage(context, response, <FollowPage view={view} roads={roads} />);
  });
}

export function followLinkRoutes(context: Context): Router {
  const router = Router();

  router.get('/rides/:id/follow-link', async ({ userId, params }, response) => {
    response.json(
      await getFollowLink(context, userId, idParams.parse(params).id)
    );
  });

  router.post(
    '/rides/:id/follow-link',
    async ({ userId, params }, response) => {
      response.json(
        await makeFollowLink(context, userId, idParams.parse(params).id)
      );
    }
  );

  router.delete(
    '/rides/:id/follow-link',
    async ({ userId, params }, response) => {
      await withdrawFollowLink(context, userId, idParams.parse(params).id);
      response.sendStatus(204);
    }
  );

  return router;
}
