// Goes first on every route that leads to heavy work. One rider has only a few
// such requests under way; more wait with their bodies unread, or are refused.

import type { RequestHandler } from 'express';
import { createTurns } from '../helpers/turns';

const inTurn = createTurns({
  // A shared limit would let slow uploads keep everyone else waiting.
  atOnce: Infinity,
  atOncePerRider: 4,
  waitingPerRider: 28,
});

export const takeTurn: RequestHandler = ({ userId }, response, next) => {
  if (response.locals.hasTurn) return next();
  const closed = new Promise(resolve => response.once('close', resolve));
  return inTurn(userId, async () => {
    if (response.closed) return;
    response.locals.hasTurn = true;
    next();
    await closed;
  });
};
