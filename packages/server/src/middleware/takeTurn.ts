// One rider has only a few requests under way, so that nobody's burst fills the
// database pool or the memory. More of them wait, or are refused.

import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import type { RequestHandler } from 'express';
import { createTurns } from '../helpers/turns';

interface RequestLimits {
  atOncePerRider: number;
  waitingPerRider: number;
  /** A request that lasts longer, as on a dead connection, gives up its turn. */
  turnMs: number;
}

/** A request has one turn at a time, and gives it up to wait for another kind. */
function takingTurns({ turnMs, ...limits }: RequestLimits): RequestHandler {
  // A shared limit would let slow uploads keep everyone else waiting.
  const inTurn = createTurns({ ...limits, atOnce: Infinity });

  return ({ userId }, response, next) => {
    if (response.locals.turn?.kind === inTurn) return next();
    response.locals.turn?.end();
    return inTurn(userId, async () => {
      if (response.closed) return;
      let timer: NodeJS.Timeout | undefined;
      await new Promise(end => {
        timer = setTimeout(end, turnMs);
        response.once('close', end);
        response.locals.turn = { kind: inTurn, end };
        next();
      });
      clearTimeout(timer);
    });
  };
}

/** For every request that is signed in. */
export const takeQuickTurn = takingTurns({
  atOncePerRider: 2,
  waitingPerRider: 1000,
  turnMs: SECOND_MS,
});

/** Goes first on every route that leads to heavy work. */
export const takeTurn = takingTurns({
  atOncePerRider: 4,
  waitingPerRider: 28,
  turnMs: 2 * MINUTE_MS,
});

/** A long message costs the main thread at each step, so they go one by one. */
export const takeMessageTurn = takingTurns({
  atOncePerRider: 1,
  waitingPerRider: 1000,
  turnMs: SECOND_MS,
});

/** An SOS waits only for the same rider's earlier one, and is never refused. */
export const takeSosTurn = takingTurns({
  atOncePerRider: 1,
  waitingPerRider: Infinity,
  turnMs: SECOND_MS,
});
