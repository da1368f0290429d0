// Messages: history, catching up, sending, deleting and reacting.

import {
  catchUpQuery,
  idParams,
  newMessage,
  pageQuery,
  reactionRequest,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { takeMessageTurn } from '../../middleware/takeTurn';
import { throttle } from '../../middleware/throttle';
import { deleteMessage } from '../../services/chat/messages/deleting';
import {
  catchUp,
  getMessage,
  listMessages,
} from '../../services/chat/messages/history';
import { setReaction } from '../../services/chat/messages/reactions';
import { sendMessage } from '../../services/chat/messages/sending';

export function messageRoutes(context: Context): Router {
  const router = Router();

  router
    .route('/channels/:id/messages')
    .get(async ({ userId, params, query }, response) => {
      const { id } = idParams.parse(params);
      const { cursor } = pageQuery.parse(query);
      response.json(await listMessages(context, userId, id, cursor));
    })
    .post(
      throttle(),
      takeMessageTurn,
      async ({ userId, params, body }, response) => {
        const { id } = idParams.parse(params);
        const draft = newMessage.parse(body);
        response
          .status(201)
          .json(await sendMessage(context, userId, id, draft));
      }
    );

  router.get(
    '/channels/:id/changes',
    async ({ userId, params, query }, response) => {
      const { id } = idParams.parse(params);
      const checkpoint = catchUpQuery.parse(query);
      response.json(await catchUp(context, userId, id, checkpoint));
    }
  );

  router
    .route('/messages/:id')
    .get(async ({ userId, params }, response) => {
      const { id } = idParams.parse(params);
      response.json(await getMessage(context, userId, id));
    })
    .delete(async ({ userId, params }, response) => {
      await deleteMessage(context, userId, idParams.parse(params).id);
      response.sendStatus(204);
    });

  router
    .route('/messages/:id/reaction')
    .put(async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const { emoji } = reactionRequest.parse(body);
      response.json(await setReaction(context, userId, id, emoji));
    })
    .delete(async ({ userId, params }, response) => {
      const { id } = idParams.parse(params);
      response.json(await setReaction(context, userId, id, null));
    });

  return router;
}
