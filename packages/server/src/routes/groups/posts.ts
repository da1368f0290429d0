// A group's feed, and the rides that one rider has posted.

import { idParams, newPost, pageQuery, riderParams } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { listPostedRides, listPosts } from '../../services/groups/feed';
import { createPost, deletePost } from '../../services/groups/posts';

export function postRoutes(context: Context): Router {
  const router = Router();

  router
    .route('/groups/:id/posts')
    .get(async ({ userId, params, query }, response) => {
      const { id } = idParams.parse(params);
      const { cursor } = pageQuery.parse(query);
      response.json(await listPosts(context, userId, id, cursor));
    })
    .post(async ({ userId, params, body }, response) => {
      const { id } = idParams.parse(params);
      const post = await createPost(context, userId, id, newPost.parse(body));
      response.status(201).json(post);
    });

  router.get(
    '/riders/:userId/posts',
    async ({ userId, params, query }, response) => {
      const authorId = riderParams.parse(params).userId;
      const { cursor } = pageQuery.parse(query);
      response.json(await listPostedRides(context, userId, authorId, cursor));
    }
  );

  router.delete('/posts/:id', async ({ userId, params }, response) => {
    await deletePost(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
