// Routes and rides from FIT, TCX and GPX files, and routes to them.

import {
  FILE_FORMATS,
  FILE_MIME_TYPES,
  idParams,
  importQuery,
  LIMITS,
} from '@softpedal/shared';
import { Router, type RequestHandler } from 'express';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { sendGzipped } from '../../helpers/gzipped';
import { withBodyFile, type BodyLimit } from '../../middleware/bodyFile';
import { takeTurn } from '../../middleware/takeTurn';
import { exportRoute } from '../../services/files/exportRoute';
import { importRoute } from '../../services/files/importRoute';
import type { FileToImport } from '../../services/files/readRouteFile';
import { importRide } from '../../services/files/rides/importRide';

const FILE_LIMIT: BodyLimit = {
  bytes: LIMITS.fileBytes,
  refusal: () =>
    new ApiError(
      'gpx_too_large',
      `A file can be at most ${LIMITS.fileBytes / 1e6} MB.`
    ),
};

type Import = (
  context: Context,
  userId: string,
  upload: FileToImport
) => Promise<object>;

function importing(context: Context, importFile: Import): RequestHandler {
  return async (request, response) => {
    if (request.body !== undefined) {
      throw new ApiError('gpx_broken', 'Send the file itself, not JSON.');
    }
    const { part } = importQuery.parse(request.query);
    const imported = await withBodyFile(context, request, FILE_LIMIT, file =>
      importFile(context, request.userId, { file, part })
    );
    response.json(imported);
  };
}

export function fileRoutes(context: Context): Router {
  const router = Router();

  router.post('/routes/import', takeTurn, importing(context, importRoute));
  router.post('/rides/import', takeTurn, importing(context, importRide));

  for (const format of FILE_FORMATS) {
    router.get(`/routes/:id/${format}`, takeTurn, async (request, response) => {
      const { id } = idParams.parse(request.params);
      const file = await exportRoute(context, request.userId, id, format);
      response.attachment(file.fileName).type(FILE_MIME_TYPES[format]);
      sendGzipped(response, file);
    });
  }

  return router;
}
