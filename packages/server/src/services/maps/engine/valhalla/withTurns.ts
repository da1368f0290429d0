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
  return new Proxy(valhalla, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...inputs: unknown[]) =>
        inTurn(askingRider.getStore() ?? '', () =>
          member.apply(target, inputs)
        );
    },
  });
}
