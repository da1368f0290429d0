// A large answer leaves its worker compressed, so that the main thread neither
// holds nor encodes the whole of it.

import { Readable } from 'node:stream';
import { constants, createGunzip, gzipSync } from 'node:zlib';
import type { Response } from 'express';

export interface Gzipped {
  gzip: Buffer;
}

export interface GzippedFile extends Gzipped {
  fileName: string;
}

export function toGzipped(content: string | Uint8Array): Gzipped {
  return { gzip: gzipSync(content, { level: constants.Z_BEST_SPEED }) };
}

export function streamUnzipped({ gzip }: Gzipped): Readable {
  return Readable.from(gzip).pipe(createGunzip());
}

/** Set the content type first. */
export function sendGzipped(response: Response, body: Gzipped): void {
  response.vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(body.gzip);
  } else {
    streamUnzipped(body).pipe(response);
  }
}
