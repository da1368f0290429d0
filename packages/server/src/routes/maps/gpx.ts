// Routes from and to GPX files.

import { idParams, LIMITS } from '@softpedal/shared';
import { raw, Router, type RequestHandler } from 'express';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { throttle } from '../../middleware/throttle';
import { exportRoute } from '../../services/routes/exportRoute';

const readBytes = raw({ type: () => true, limit: LIMITS.gpxBytes });

const readGpxBody: RequestHandler = (request, response, next) => {
  readBytes(request, response, (error?: { type?: string }) => {
    if (error?.type !== 'entity.too.large') return next(error);
    const message = `A GPX file can be at most ${LIMITS.gpxBytes / 1e6} MB.`;
    next(new ApiError('gpx_too_large', message));
  });
};

export function gpxRoutes(context: Context): Router {
  const router = Router();

  router.post(
    '/routes/import',
    readGpxBody,
    throttle(),
    async ({ body }, response) => {
      const file: unknown = body ?? Buffer.alloc(0);
      if (!Buffer.isBuffer(file)) {
        throw new ApiError('gpx_broken', 'Send the GPX file itself, not JSON.');
      }
      response.json(await context.maps.importGpx(file));
    }
  );

  router.get('/routes/:id/gpx', async ({ userId, params }, response) => {
    const { id } = idParams.parse(params);
    const { fileName, gpx } = await exportRoute(context, userId, id);
    response.attachment(fileName).send(gpx);
  });

  return router;
}
