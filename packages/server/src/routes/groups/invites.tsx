// Invites. The code is the key, so its preview and its page need no sign-in.

import { ERROR_STATUS, idParams, LINKS } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import InvitePage, { DeadInvitePage } from '../../pages/InvitePage';
import { sendPage } from '../../pages/sendPage';
import {
  previewInvite,
  resetInvite,
} from '../../services/groups/membership/invites';

export function openInviteRoutes(context: Context): Router {
  const router = Router();

  router.get('/invites/:code', async ({ params }, response) => {
    response.set('Cache-Control', 'no-store');
    response.json(await previewInvite(context, params.code));
  });

  router.get(LINKS.invite.path, async ({ params }, response) => {
    try {
      const invite = await previewInvite(context, params.code);
      sendPage(context, response, <InvitePage invite={invite} />);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const cause = error.code === 'invite_expired' ? 'expired' : 'unknown';
      response.status(ERROR_STATUS[error.code]);
      sendPage(context, response, <DeadInvitePage cause={cause} />);
    }
  });

  return router;
}

export function inviteRoutes(context: Context): Router {
  const router = Router();

  router.post(
    '/groups/:id/invite/reset',
    async ({ userId, params }, response) => {
      const { id } = idParams.parse(params);
      response.json(await resetInvite(context, userId, id));
    }
  );

  return router;
}
