// Moves the phone and the demo club along a route.

import { MINUTE_MS, type Ride, type Route } from '@softpedal/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { selectRecording } from '../../../src/store/recording';
import { devTools, type Demo } from '../devTools';
import type { PreviewPhone } from '../phone';

const RIDING_KMH = 24;

interface RidingProps {
  phone: PreviewPhone;
  demo: Demo;
}

export default function Riding({
  phone: { world, clock, runtime },
  demo,
}: RidingProps): ReactElement {
  const [problem, setProblem] = useState('');

  useEffect(() => {
    const { meetLat: lat, meetLng: lng } = demo.ride ?? {};
    if (lat && lng && !world.get().journey)
      world.set({ position: { lat, lng } });
  }, [demo, world]);

  /** The ride being recorded if it has a route, or else the club's next one. */
  async function chosenRide(): Promise<{ ride: Ride | null; route: Route }> {
    const { http, store } = runtime;
    const rideId = selectRecording(store.getState())?.rideId;
    const own = rideId
      ? await http.request<Ride>({ url: `/rides/${rideId}` })
      : null;
    const ride = own?.routeId ? own : demo.ride;
    return {
      ride,
      route: await http.request({ url: `/routes/${ride?.routeId}` }),
    };
  }

  async function rideAlong(): Promise<void> {
    const { airplaneMode, journey } = world.get();
    const { polyline } =
      airplaneMode && journey ? journey : (await chosenRide()).route;
    const alongM = journey?.polyline === polyline ? journey.alongM : 0;
    world.set({ journey: { polyline, alongM, speedKmh: RIDING_KMH } });
  }

  function standStill(): void {
    const { journey } = world.get();
    world.set({ journey: journey && { ...journey, speedKmh: 0 } });
  }

  async function sendClubOut(): Promise<void> {
    await devTools.put('/outing', {
      ...(await chosenRide()),
      fromM: world.get().journey?.alongM ?? 0,
      withoutUserId: runtime.store.getState().account.user?.id,
    });
  }

  async function skipTime(ms: number): Promise<void> {
    const skippedBefore = world.get().skippedMs;
    await clock.skip(ms);
    await devTools.post('/outing/skip', {
      ms: world.get().skippedMs - skippedBefore,
    });
  }

  function attempt(work: Promise<unknown>, advice: string): void {
    setProblem('');
    work.catch(() => setProblem(advice));
  }

  return (
    <section>
      <h2>On the road</h2>
      <button
        onClick={() => attempt(rideAlong(), 'Sign in and go online first.')}
      >
        Ride along the route
      </button>
      <button onClick={standStill}>Stand still</button>
      {[3, 15].map(minutes => (
        <button key={minutes} onClick={() => skipTime(minutes * MINUTE_MS)}>
          Skip {minutes} min
        </button>
      ))}
      <button
        onClick={() =>
          attempt(
            sendClubOut(),
            'Sign in first. The club can join only a public ride or one of its own.'
          )
        }
      >
        Send the demo club out
      </button>
      <button onClick={() => devTools.delete('/outing')}>Bring it home</button>
      {problem && <p role="alert">{problem}</p>}
    </section>
  );
}
