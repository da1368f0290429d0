// Moves this phone, and its clock.

import {
  decodeLine,
  MINUTE_MS,
  SAMPLE_INTERVAL_MS,
  type Route,
} from '@softpedal/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { devTools } from '../devTools';
import type { PreviewPhone } from '../phone';
import { followDirections, rideOn, standStill, turnOff } from './steering';

interface RidingProps {
  phone: PreviewPhone;
  loop: Route;
}

export default function Riding({ phone, loop }: RidingProps): ReactElement {
  const { world, clock } = phone;
  const [isSkipping, setIsSkipping] = useState(false);

  useEffect(() => followDirections(phone), [phone]);
  useEffect(() => {
    const [position] = decodeLine(loop.polyline);
    if (!world.get().journey) world.set({ position });
  }, [loop, world]);

  /** In steps, so that the club keeps up and its signal is not lost. */
  async function skipTime(ms: number): Promise<void> {
    setIsSkipping(true);
    const end = clock.now() + ms;
    while (clock.now() < end) {
      const skippedBefore = world.get().skippedMs;
      await clock.skip(SAMPLE_INTERVAL_MS);
      await devTools.post('/outing/skip', {
        ms: world.get().skippedMs - skippedBefore,
      });
    }
    setIsSkipping(false);
  }

  return (
    <section>
      <h2>You, on the bike</h2>
      <button onClick={() => rideOn(phone, loop.polyline)}>Ride on</button>
      <button onClick={() => standStill(phone)}>Stand still</button>
      <button onClick={() => turnOff(phone)}>Leave the route</button>
      {[3, 15].map(minutes => (
        <button
          key={minutes}
          disabled={isSkipping}
          onClick={() => skipTime(minutes * MINUTE_MS)}
        >
          Skip {minutes} min
        </button>
      ))}
    </section>
  );
}
