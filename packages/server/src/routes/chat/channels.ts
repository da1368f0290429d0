// A rider's conversations: the list, opening one, receipts, muting and pinning.

import {
  deliveryReceipts,
  directChannelRequest,
  idParams,
  muteRequest,
  pageQuery,
  pinRequest,
  receiptRequest,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  openDirectChannel,
  openRideChannel,
} from '../../services/chat/conversations';
import { pinMessage } from '../../services/chat/pinning';
import { markDelivered, markRead } from '../../services/chat/messages/receipts';
import {
  getChannel,
  listThreads,
  setMuted,
  summarizeUnread,
} from '../../services/chat/threads';

export function channelRoutes(context: Context): Router {
  const router = Router();

  router.get('/channels', async ({ userId, query }, response) => {
    const { cursor } = pageQuery.parse(query);
    response.json(await listThreads(context, userId, cursor));
  });

  router.get('/channels/unread', async ({ userId }, response) => {
    response.json(await summarizeUnread(context, userId));
  });

  router.post('/channels/direct', async ({ userId, body }, response) => {
    const other = directChannelRequest.parse(body);
    response.json(await openDirectChannel(context, userId, other.userId));
  });

  router.post('/rides/:id/channel', async ({ userId, params }, response) => {
    const { id } = idParams.parse(params);
    response.json(await openRideChannel(context, userId, id));
  });

  router.get('/channels/:id', async ({ userId, params }, response) => {
    const { id } = idParams.parse(params);
    response.json(await getChannel(context, userId, id));
  });

  router.post('/channels/delivered', async ({ userId, body }, response) => {
    await markDelivered(context, userId, deliveryReceipts.parse(body));
    response.sendStatus(204);
  });

  router.put(
    '/channels/:id/read',
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      await markRead(context, userId, id, receiptRequest.parse(body).seq);
      response.sendStatus(204);
    }
  );

  router.put(
    '/channels/:id/mute',
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const { muted } = muteRequest.parse(body);
      response.json(await setMuted(context, userId, id, muted));
    }
  );

  router.put(
    '/channels/:id/pin',
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const { messageId } = pinRequest.parse(body);
      response.json(await pinMessage(context, userId, id, messageId));
    }
  );

  return router;
}
