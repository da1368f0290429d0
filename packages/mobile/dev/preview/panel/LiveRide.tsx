// Puts the demo club on the road with this phone, and makes things go wrong.

import {
  appLink,
  decodeLine,
  encodeLine,
  type Ride,
  type Route,
} from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { selectRecordedRideId } from '../../../src/store/riding/recording';
import { devTools } from '../devTools';
import type { PreviewPhone } from '../phone';
import { rideOn } from './steering';

const MISHAPS = { puncture: 'Puncture', wrongTurn: 'Wrong turn', sos: 'SOS' };

interface LiveRideProps {
  phone: PreviewPhone;
  loop: Route;
}

export default function LiveRide({ phone, loop }: LiveRideProps): ReactElement {
  const { world, runtime } = phone;
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState('');

  async function startNewRide(): Promise<string> {
    const { data: ride } = await devTools.post<Ride>('/demo/ride');
    const [position] = decodeLine(loop.polyline);
    world.set({ position, journey: null, locationPermission: 'always' });
    return runtime.recorder.start(ride);
  }

  /** The club joins the ride that is being recorded, if there is one. */
  async function rideWithClub(): Promise<void> {
    const state = runtime.store.getState();
    if (!state.account.isSignedIn) throw new Error('Nobody is signed in.');
    const rideId = selectRecordedRideId(state) ?? (await startNewRide());
    world.openLink(appLink('liveRide', rideId));
    const { route } = runtime.guide.current();
    await devTools.put('/outing', {
      rideId,
      polyline: route ? encodeLine(route.line.points) : loop.polyline,
      fromM: route?.match?.alongM ?? world.get().journey?.alongM ?? 0,
      withoutUserId: state.account.user?.id,
    });
    rideOn(phone, loop.polyline);
  }

  async function attempt(
    work: Promise<unknown>,
    advice: string
  ): Promise<void> {
    setProblem('');
    setIsBusy(true);
    await work.catch(error => {
      console.info(error);
      setProblem(advice);
    });
    setIsBusy(false);
  }

  const tellClub = (call: Promise<unknown>): Promise<void> =>
    attempt(call, 'Ride with the club first.');

  return (
    <section>
      <h2>A live ride</h2>
      <button
        className="main"
        disabled={isBusy}
        onClick={() =>
          attempt(
            rideWithClub(),
            'Sign in first, and finish any solo or private ride.'
          )
        }
      >
        Ride with the club
      </button>
      <button onClick={() => tellClub(devTools.delete('/outing'))}>
        Send the others home
      </button>
      <p>Then make something happen to one of them:</p>
      {Object.entries(MISHAPS).map(([mishap, label]) => (
        <button
          key={mishap}
          onClick={() => tellClub(devTools.post('/outing/mishaps', { mishap }))}
        >
          {label}
        </button>
      ))}
      <button onClick={() => tellClub(devTools.delete('/outing/mishaps'))}>
        All is well
      </button>
      {problem && <p role="alert">{problem}</p>}
    </section>
  );
}
