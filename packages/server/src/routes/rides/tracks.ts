// Uploading a recording, and reading it back.

import { idParams, sampleBatch } from '@softpedal/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../context';
import { sendGzipped } from '../../helpers/gzipped';
import { takeTurn } from '../../middleware/takeTurn';
import { trackAsGpx, trackAsJson } from '../../services/tracks/tracks';
import { uploadSamples } from '../../services/tracks/uploads';
import { riderParams } from './attendees';

const compiledBatch = z.compile(sampleBatch);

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
    const track = await trackAsJson(context, userId, id, userId);
    sendGzipped(response.type('json'), track);
  });

  router.get(
    '/rides/:id/tracks/:riderId',
    takeTurn,
    async (request, response) => {
      const { id, riderId } = riderParams.parse(request.params);
      const track = await trackAsJson(context, request.userId, id, riderId);
      sendGzipped(response.type('json'), track);
    }
  );

  router.get(
    '/rides/:id/tracks/:riderId/gpx',
    takeTurn,
    async (request, response) => {
      const { id, riderId } = riderParams.parse(request.params);
      const file = await trackAsGpx(context, request.userId, id, riderId);
      sendGzipped(response.attachment(file.fileName), file);
    }
  );

  return router;
}
