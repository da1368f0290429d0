// Uploading, listing, sharing, downloading and deleting photos and voice notes.

import { rm } from 'node:fs/promises';
import {
  idParams,
  mediaChanges,
  mediaFileQuery,
  mediaListQuery,
  mediaUpload,
  pageQuery,
  type Media,
} from '@softpedal/shared';
import { Router, type Request } from 'express';
import type { Context } from '../../context';
import { invalidField } from '../../helpers/errors';
import { receiveFile } from '../../middleware/receiveFile';
import { takeTurn } from '../../middleware/takeTurn';
import { findStoragePath } from '../../services/media/access';
import { listAlbum, setInAlbum } from '../../services/media/album';
import { mediaFolder } from '../../services/media/files';
import { listMedia } from '../../services/media/library';
import { deleteOwnMedia } from '../../services/media/removal';
import { saveUpload } from '../../services/media/uploads';

// The phone may keep what it was allowed to fetch. A proxy may not.
const CACHE_CONTROL = 'private, max-age=86400';

async function saveForm(
  context: Context,
  { userId, body, file }: Request
): Promise<Media> {
  if (!file) throw invalidField('file', 'required');
  try {
    return await saveUpload(
      context,
      userId,
      mediaUpload.parse(body),
      file.path
    );
  } finally {
    await rm(file.path, { force: true });
  }
}

export function mediaRoutes(context: Context): Router {
  const router = Router();

  router.post(
    '/media',
    takeTurn,
    receiveFile(context),
    async (request, response) => {
      response.status(201).json(await saveForm(context, request));
    }
  );

  router.get('/media', async ({ userId, query }, response) => {
    response.json(
      await listMedia(context, userId, mediaListQuery.parse(query))
    );
  });

  router.get('/media/:id', async ({ userId, params, query }, response) => {
    const { id } = idParams.parse(params);
    const { size } = mediaFileQuery.parse(query);
    response.sendFile(await findStoragePath(context, userId, id), {
      root: mediaFolder(context, size),
      headers: { 'Cache-Control': CACHE_CONTROL },
    });
  });

  router.patch('/media/:id', async ({ userId, params, body }, response) => {
    const { id } = idParams.parse(params);
    const { inAlbum } = mediaChanges.parse(body);
    response.json(await setInAlbum(context, userId, id, inAlbum));
  });

  router.delete('/media/:id', async ({ userId, params }, response) => {
    await deleteOwnMedia(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  router.get(
    '/rides/:id/album',
    async ({ userId, params, query }, response) => {
      const { id } = idParams.parse(params);
      const { cursor } = pageQuery.parse(query);
      response.json(await listAlbum(context, userId, id, cursor));
    }
  );

  return router;
}
