// Uploading a recording, and reading, editing and deleting its track.

import {
  idParams,
  sampleBatch,
  trackChanges,
  trackQuery,
} from '@softpedal/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../context';
import { sendGzipped } from '../../helpers/gzipped';
import { takeTurn } from '../../middleware/takeTurn';
import { deleteTrack, editTrack } from '../../services/tracks/changeTrack';
import type { TrackKey } from '../../services/tracks/samples';
import {
  trackAsGpx,
  trackAsJson,
  trackAsRoute,
} from '../../services/tracks/tracks';
import { uploadSamples } from '../../services/tracks/uploads';
import { attendeeParams } from './attendees';

const compiledBatch = z.compile(sampleBatch);

function keyIn(params: unknown): TrackKey {
  const { id, riderId } = attendeeParams.parse(params);
  return { rideId: id, userId: riderId };
}

export function trackRoutes(context: Context): Router {
  const router = Router();

  router.post('/rides/:id/samples', takeTurn, async (request, response) => {
    const { id } = idParams.parse(request.params);
    const { samples } = compiledBatch.parse(request.body);
    const { userId } = request;
    await uploadSamples(context, userId, id, samples);
    // A phone in mid-ride has its track already, and pays for every byte.
    if (request.get('Prefer') === 'return=minimal') {
      response.sendStatus(204);
      return;
    }
    const track = await trackAsJson(context, userId, { rideId: id, userId });
    sendGzipped(response.type('json'), track);
  });

  router
    .route('/rides/:id/tracks/:riderId')
    .get(takeTurn, async ({ userId, params, query }, response) => {
      const { whole } = trackQuery.parse(query);
      const track = await trackAsJson(context, userId, keyIn(params), whole);
      sendGzipped(response.type('json'), track);
    })
    .patch(takeTurn, async ({ userId, params, body }, response) => {
      const key = keyIn(params);
      await editTrack(context, userId, key, trackChanges.parse(body));
      const track = await trackAsJson(context, userId, key);
      sendGzipped(response.type('json'), track);
    })
    .delete(takeTurn, async ({ userId, params }, response) => {
      await deleteTrack(context, userId, keyIn(params));
      response.sendStatus(204);
    });

  router.get(
    '/rides/:id/tracks/:riderId/gpx',
    takeTurn,
    async ({ userId, params }, response) => {
      const file = await trackAsGpx(context, userId, keyIn(params));
      sendGzipped(response.attachment(file.fileName), file);
    }
  );

  router.get(
    '/rides/:id/tracks/:riderId/route',
    takeTurn,
    async ({ userId, params }, response) => {
      response.json(await trackAsRoute(context, userId, keyIn(params)));
    }
  );

  return router;
}
