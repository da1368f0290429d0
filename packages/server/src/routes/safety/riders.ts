// Finding other riders, and the lists that they appear in.

import { riderListQuery, riderParams } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  getProfile,
  listRiders,
  searchRiders,
  type RiderList,
} from '../../services/safety/profiles';

const LIST_PATHS: Record<string, RiderList> = {
  '/follows': 'following',
  '/followers': 'followers',
  '/followers/requests': 'requests',
  '/followers/restricted': 'restricted',
  '/friends': 'friends',
  '/fellow-members': 'fellowMembers',
  '/blocks': 'blocked',
};

export function riderRoutes(context: Context): Router {
  const router = Router();

  router.get('/riders', async ({ userId, query }, response) => {
    const search = riderListQuery.parse(query);
    response.json(await searchRiders(context, userId, search));
  });

  router.get('/riders/:userId', async ({ userId, params }, response) => {
    const riderId = riderParams.parse(params).userId;
    response.json(await getProfile(context, userId, riderId));
  });

  for (const [path, list] of Object.entries(LIST_PATHS)) {
    router.get(path, async ({ userId, query }, response) => {
      const search = riderListQuery.parse(query);
      response.json(await listRiders(context, userId, list, search));
    });
  }

  return router;
}
