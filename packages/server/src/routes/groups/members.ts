// Who is in a group: joining, leaving, roles and removal.

import {
  idField,
  idParams,
  joinRequest,
  memberChanges,
  memberListQuery,
  ownerRequest,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  joinByInvite,
  joinGroup,
} from '../../services/groups/membership/joining';
import { removeMember } from '../../services/groups/membership/leaving';
import {
  listMembers,
  updateMember,
} from '../../services/groups/membership/members';
import { handOverGroup } from '../../services/groups/membership/succession';

const memberParams = idParams.extend({ memberId: idField });

export function memberRoutes(context: Context): Router {
  const router = Router();

  router.post('/groups/join', async ({ userId, body }, response) => {
    const { inviteCode } = joinRequest.parse(body);
    response.json(await joinByInvite(context, userId, inviteCode));
  });

  router.post('/groups/:id/join', async ({ userId, params }, response) => {
    response.json(await joinGroup(context, userId, idParams.parse(params).id));
  });

  router.post('/groups/:id/leave', async ({ userId, params }, response) => {
    await removeMember(context, userId, idParams.parse(params).id, userId);
    response.sendStatus(204);
  });

  router.get(
    '/groups/:id/members',
    async ({ userId, params, query }, response) => {
      const { id } = idParams.parse(params);
      const search = memberListQuery.parse(query);
      response.json(await listMembers(context, userId, id, search));
    }
  );

  router
    .route('/groups/:id/members/:memberId')
    .patch(async ({ userId, params, body }, response) => {
      const { id, memberId } = memberParams.parse(params);
      const changes = memberChanges.parse(body);
      response.json(await updateMember(context, userId, id, memberId, changes));
    })
    .delete(async ({ userId, params }, response) => {
      const { id, memberId } = memberParams.parse(params);
      await removeMember(context, userId, id, memberId);
      response.sendStatus(204);
    });

  router.put(
    '/groups/:id/owner',
    async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const heir = ownerRequest.parse(body);
      response.json(await handOverGroup(context, userId, id, heir.userId));
    }
  );

  return router;
}
