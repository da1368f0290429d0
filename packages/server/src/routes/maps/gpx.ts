// Routes from and to GPX files.

import { idParams, LIMITS } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { sendGzipped } from '../../helpers/gzipped';
import { withBodyFile, type BodyLimit } from '../../middleware/bodyFile';
import { takeTurn } from '../../middleware/takeTurn';
import { exportRoute } from '../../services/routes/exportRoute';

const FILE_LIMIT: BodyLimit = {
  bytes: LIMITS.gpxBytes,
  refusal: () =>
    new ApiError(
      'gpx_too_large',
      `A GPX file can be at most ${LIMITS.gpxBytes / 1e6} MB.`
    ),
};

export function gpxRoutes(context: Context): Router {
  const router = Router();

  router.post('/routes/import', takeTurn, async (request, response) => {
    const { userId, body } = request;
    if (body !== undefined) {
      throw new ApiError('gpx_broken', 'Send the GPX file itself, not JSON.');
    }
    const line = await withBodyFile(context, request, FILE_LIMIT, file =>
      context.workers.run('readRouteFile', file, userId)
    );
    response.json(await context.maps.describeLine(line, userId));
  });

  router.get(
    '/routes/:id/gpx',
    takeTurn,
    async ({ userId, params }, response) => {
      const { id } = idParams.parse(params);
      const file = await exportRoute(context, userId, id);
      sendGzipped(response.attachment(file.fileName), file);
    }
  );

  return router;
}
