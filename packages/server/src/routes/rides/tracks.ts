// Uploading a recording, and reading it back.

import { idParams, sampleBatch } from '@softpedal/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../context';
import { trackAsGpx, trackFor } from '../../services/tracks/tracks';
import { uploadSamples } from '../../services/tracks/uploads';
import { riderParams } from './attendees';

const compiledBatch = z.compile(sampleBatch);

export function trackRoutes(context: Context): Router {
  const router = Router();

  router.post('/rides/:id/samples', async (request, response) => {
    const { id } = idParams.parse(request.params);
    const { samples } = compiledBatch.parse(request.body);
    const { userId } = request;
    await uploadSamples(context, userId, id, samples);
    // A phone in mid-ride has its track already, and pays for every byte.
    if (request.get('Prefer') === 'return=minimal') response.sendStatus(204);
    else response.json(await trackFor(context, userId, id, userId));
  });

  router.get('/rides/:id/tracks/:riderId', async (request, response) => {
    const { id, riderId } = riderParams.parse(request.params);
    response.json(await trackFor(context, request.userId, id, riderId));
  });

  router.get('/rides/:id/tracks/:riderId/gpx', async (request, response) => {
    const { id, riderId } = riderParams.parse(request.params);
    const file = await trackAsGpx(context, request.userId, id, riderId);
    response.attachment(file.fileName).send(file.gpx);
  });

  return router;
}
