// A group's channels, and their management by its admins.

import {
  channelChanges,
  channelOrder,
  idParams,
  newChannel,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  createChannel,
  deleteChannel,
  listGroupChannels,
  renameChannel,
  reorderChannels,
} from '../../services/chat/groupChannels';

export function groupChannelRoutes(context: Context): Router {
  const router = Router();

  router
    .route('/groups/:id/channels')
    .get(async ({ userId, params }, response) => {
      const { id } = idParams.parse(params);
      response.json(asSinglePage(await listGroupChannels(context, userId, id)));
    })
    .post(async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const draft = newChannel.parse(body);
      response
        .status(201)
        .json(await createChannel(context, userId, id, draft));
    });

  router.put(
    '/groups/:id/channels/order',
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const { channelIds } = channelOrder.parse(body);
      const channels = await reorderChannels(context, userId, id, channelIds);
      response.json(asSinglePage(channels));
    }
  );

  router
    .route('/channels/:id')
    .patch(async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const { name } = channelChanges.parse(body);
      response.json(await renameChannel(context, userId, id, name));
    })
    .delete(async ({ userId, params }, response) => {
      await deleteChannel(context, userId, idParams.parse(params).id);
      response.sendStatus(204);
    });

  return router;
}
