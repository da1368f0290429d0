// Streams a request's body to a file for a worker to read, so that no upload is
// ever held in the server's memory.

import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { finished, PassThrough, type Transform } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import type { Request } from 'express';
import type { Context } from '../context';
import { ApiError } from '../helpers/errors';
import { mediaFolder } from '../services/media/files';

/** Each piece costs the main thread a write, and zlib's own are only 16 kB. */
const IN_LARGE_PIECES = { chunkSize: 256 * 1024 };

const DECODERS = new Map<string, () => Transform>([
  ['identity', () => new PassThrough()],
  ['gzip', () => createUnzip(IN_LARGE_PIECES)],
  ['deflate', () => createUnzip(IN_LARGE_PIECES)],
  ['br', () => createBrotliDecompress(IN_LARGE_PIECES)],
]);

export interface BodyLimit {
  /** Counted after decompression. */
  bytes: number;
  refusal(): ApiError;
}

function unreadable(): ApiError {
  return new ApiError('invalid_input', 'The request could not be read.');
}

async function* readBody(
  request: Request,
  limit: BodyLimit
): AsyncGenerator<Buffer> {
  const encoding = request.get('Content-Encoding') ?? 'identity';
  const decoder = DECODERS.get(encoding.toLowerCase())?.();
  if (!decoder) throw unreadable();
  finished(request, error => error && decoder.destroy(error));
  let bytes = 0;
  try {
    for await (const piece of request.pipe(decoder)) {
      bytes += piece.length;
      if (bytes > limit.bytes) break;
      yield piece;
    }
  } catch {
    throw unreadable();
  } finally {
    // The rest is dropped, or the sender might never read our answer.
    request.unpipe().resume();
  }
  if (bytes > limit.bytes) throw limit.refusal();
}

/** The file is removed once `use` is done with it. Put `takeTurn` on the route. */
export async function withBodyFile<Result>(
  context: Context,
  request: Request,
  limit: BodyLimit,
  use: (file: string) => Promise<Result>
): Promise<Result> {
  if (Number(request.get('Content-Length')) > limit.bytes)
    throw limit.refusal();
  const folder = mediaFolder(context, 'incoming');
  const file = path.join(folder, randomUUID());
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(file, readBody(request, limit));
    return await use(file);
  } finally {
    await rm(file, { force: true });
  }
}
