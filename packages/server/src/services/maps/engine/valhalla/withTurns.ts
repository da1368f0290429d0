// Shares Valhalla's threads between riders call by call, so that one leg never
// waits behind the hundred legs of somebody else's route.

import { AsyncLocalStorage } from 'node:async_hooks';
import { createTurns } from '../../../../helpers/turns';
import type { Valhalla } from './valhalla';

/** The rider whose task is running. */
export const askingRider = new AsyncLocalStorage<string>();

export function withTurns(valhalla: Valhalla): Valhalla {
  const inTurn = createTurns({
    // The size of Node's thread pool, on which Valhalla runs.
    atOnce: 4,
    atOncePerRider: 2,
    waitingPerRider: Infinity,
  });

  function queued<Inputs extends unknown[], Answer>(
    call: (...inputs: Inputs) => Promise<Answer>
  ): (...inputs: Inputs) => Promise<Answer> {
    return (...inputs) =>
      inTurn(askingRider.getStore() ?? '', () => call(...inputs));
  }

  return {
    region: valhalla.region,
    isMiniRoundabout: valhalla.isMiniRoundabout,
    roadsNear: queued(valhalla.roadsNear),
    route: queued(valhalla.route),
    match: queued(valhalla.match),
    trace: queued(valhalla.trace),
    heightsAt: queued(valhalla.heightsAt),
    nearBridgeOrTunnel: queued(valhalla.nearBridgeOrTunnel),
  };
}
