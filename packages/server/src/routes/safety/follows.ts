// Following, answering requests, scopes and blocks.

import { followRequest, riderParams, scopeRequest } from '@softpedal/shared';
import { Router, type Request } from 'express';
import type { Context } from '../../context';
import { block, unblock } from '../../services/safety/changeBlocks';
import {
  acceptFollower,
  changeScope,
  liftScope,
  removeFollower,
  requestFollow,
  unfollow,
  type Pair,
} from '../../services/safety/follows';

function otherId({ params }: Request): string {
  return riderParams.parse(params).userId;
}

function theirFollow(request: Request): Pair {
  return { followerId: otherId(request), followeeId: request.userId };
}

export function followRoutes(context: Context): Router {
  const router = Router();

  router.post('/follows', async ({ userId, body }, response) => {
    const { followeeId } = followRequest.parse(body);
    response.status(201).json(await requestFollow(context, userId, followeeId));
  });

  router.delete('/follows/:userId', async (request, response) => {
    const mine = { followerId: request.userId, followeeId: otherId(request) };
    await unfollow(context, mine);
    response.sendStatus(204);
  });

  router.post('/followers/:userId/accept', async (request, response) => {
    const { scope } = scopeRequest.parse(request.body);
    response.json(await acceptFollower(context, theirFollow(request), scope));
  });

  router.patch('/followers/:userId', async (request, response) => {
    const { scope } = scopeRequest.parse(request.body);
    response.json(await changeScope(context, theirFollow(request), scope));
  });

  router.delete('/followers/:userId', async (request, response) => {
    await removeFollower(context, theirFollow(request));
    response.sendStatus(204);
  });

  router.delete('/followers/:userId/scope', async (request, response) => {
    await liftScope(context, theirFollow(request));
    response.sendStatus(204);
  });

  router.put('/blocks/:userId', async (request, response) => {
    await block(context, request.userId, otherId(request));
    response.sendStatus(204);
  });

  router.delete('/blocks/:userId', async (request, response) => {
    await unblock(context, request.userId, otherId(request));
    response.sendStatus(204);
  });

  return router;
}
