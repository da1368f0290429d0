// Cafés and other stops: lists of them, their hours, saving them, and groups' notes.

import {
  idParams,
  stopDetailQuery,
  stopListQuery,
  stopNoteFields,
  stopNoteParams,
  stopsAlongRequest,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { takeTurn } from '../../middleware/takeTurn';
import { listStops, listStopsAlongLine } from '../../services/stops/lists';
import { deleteNote, saveNote } from '../../services/stops/notes';
import { getStop, saveStop, unsaveStop } from '../../services/stops/stops';

export function stopRoutes(context: Context): Router {
  const router = Router();

  router.get('/pois', takeTurn, async ({ userId, query }, response) => {
    const stops = await listStops(context, userId, stopListQuery.parse(query));
    response.json(asSinglePage(stops));
  });

  router.post('/pois/along', takeTurn, async ({ userId, body }, response) => {
    const line = stopsAlongRequest.parse(body);
    response.json(
      asSinglePage(await listStopsAlongLine(context, userId, line))
    );
  });

  router.get('/pois/:id', async ({ userId, params, query }, response) => {
    const { id } = idParams.parse(params);
    const visit = stopDetailQuery.parse(query);
    response.json(await getStop(context, userId, id, visit));
  });

  router.put('/pois/:id/saved', async ({ userId, params }, response) => {
    response.json(await saveStop(context, userId, idParams.parse(params).id));
  });

  router.delete('/pois/:id/saved', async ({ userId, params }, response) => {
    await unsaveStop(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  router.put(
    '/pois/:id/notes/:groupId',
    async ({ userId, params, body }, response) => {
      const note = stopNoteParams.parse(params);
      await saveNote(context, userId, note, stopNoteFields.parse(body));
      response.json(await getStop(context, userId, note.id));
    }
  );

  router.delete(
    '/pois/:id/notes/:groupId',
    async ({ userId, params }, response) => {
      await deleteNote(context, userId, stopNoteParams.parse(params));
      response.sendStatus(204);
    }
  );

  return router;
}
