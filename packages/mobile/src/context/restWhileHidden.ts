// Keeps the screens from rendering while the app is hidden. Android queues
// every update to a hidden view, without bound, and replays them all on unlock.

import type { Unsubscribe } from '@softpedal/shared';
import type { Display } from '../device/system';
import type { Runtime } from '../runtime/startRuntime';

type Subscribe = (listener: () => void) => Unsubscribe;

/** The calls that were missed while hidden become one call on return. */
function whileVisible(display: Display, subscribe: Subscribe): Subscribe {
  return listener => {
    let isVisible = false;
    let hasMissed = false;

    function hear(): void {
      hasMissed = !isVisible;
      if (isVisible) listener();
    }

    const stops = [
      display.watchVisible(visible => {
        isVisible = visible;
        if (hasMissed) hear();
      }),
      subscribe(hear),
    ];
    return () => stops.forEach(stop => stop());
  };
}

/** The store for Redux's hooks, which reports no change while hidden. */
export function restingStore({ device, store }: Runtime): Runtime['store'] {
  return { ...store, subscribe: whileVisible(device.display, store.subscribe) };
}

/** The runtime for screens, whose repeating timers are silent while hidden. */
export function withRestingClock(runtime: Runtime): Runtime {
  const { clock, display } = runtime.device;
  const every: typeof clock.every = (intervalMs, run) =>
    whileVisible(display, tick => clock.every(intervalMs, tick))(run);
  return {
    ...runtime,
    device: { ...runtime.device, clock: { ...clock, every } },
  };
}
