// Reads a multipart form, streaming its one `file` part to disk.

import { mkdir } from 'node:fs';
import { LIMITS } from '@softpedal/shared';
import type { RequestHandler } from 'express';
import multer from 'multer';
import type { Context } from '../context';
import { ApiError } from '../helpers/errors';
import { mediaFolder } from '../services/media/files';
import { photoTooLarge, voiceTooLong } from '../services/media/refusals';
import { isDiskFailure } from './errors';

function describeFormError(error: unknown, kind: unknown): unknown {
  if (isDiskFailure(error)) return error;
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
    return kind === 'voice' ? voiceTooLong() : photoTooLarge();
  return new ApiError(
    'invalid_input',
    'Send a complete multipart form with one file, in the part named "file".'
  );
}

export function receiveFile(context: Context): RequestHandler {
  const folder = mediaFolder(context, 'incoming');
  const readForm = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, done) =>
        mkdir(folder, { recursive: true }, error => done(error, folder)),
    }),
    limits: { fileSize: LIMITS.photoBytes, fields: 20, fieldSize: 1000 },
  }).single('file');

  return (request, response, next) =>
    readForm(request, response, (error: unknown) =>
      next(error && describeFormError(error, request.body?.kind))
    );
}
