// Groups: listing, founding, editing and deleting them.

import {
  groupChanges,
  groupListQuery,
  idParams,
  newGroup,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  createGroup,
  deleteGroup,
  updateGroup,
} from '../../services/groups/groups';
import { getGroup, listGroups } from '../../services/groups/readGroups';

export function groupRoutes(context: Context): Router {
  const router = Router();

  router.get('/groups', async ({ userId, query }, response) => {
    response.json(
      await listGroups(context, userId, groupListQuery.parse(query))
    );
  });

  router.post('/groups', async ({ userId, body }, response) => {
    const group = await createGroup(context, userId, newGroup.parse(body));
    response.status(201).json(group);
  });

  router.get('/groups/:id', async ({ userId, params }, response) => {
    response.json(await getGroup(context, userId, idParams.parse(params).id));
  });

  router.patch('/groups/:id', async ({ userId, params, body }, response) => {
    const { id } = idParams.parse(params);
    const changes = groupChanges.parse(body);
    response.json(await updateGroup(context, userId, id, changes));
  });

  router.delete('/groups/:id', async ({ userId, params }, response) => {
    await deleteGroup(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
