// Reads JSON bodies. A small one, such as an SOS, is read at once. A large one is
// read only for a signed-in rider, and in their turn.

import { LIMITS } from '@softpedal/shared';
import { json, type Request, type RequestHandler } from 'express';
import { takeTurn } from './takeTurn';

const SMALL_BYTES = 16_000;

const parseSmall = json({ limit: SMALL_BYTES });
const parseLarge = json({ limit: LIMITS.jsonBytes });

function isKnownToBeSmall(request: Request): boolean {
  const bytes = Number(request.get('Content-Length'));
  return bytes <= SMALL_BYTES && !request.get('Content-Encoding');
}

export const readSmallJson: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') && !isKnownToBeSmall(request)) return next();
  parseSmall(request, response, next);
};

/** Goes after `requireSignIn`, and reads what `readSmallJson` has left. */
export const readLargeJson: RequestHandler = (request, response, next) => {
  if (request.body !== undefined || !request.is('json')) return next();
  return takeTurn(request, response, () => parseLarge(request, response, next));
};
