// Sends the demo riders along a ride's route, through the real API and socket:
// a bunch, two who are a minute down, and one who punctures.

import { once } from 'node:events';
import {
  SAMPLE_INTERVAL_MS,
  type LocationUpdate,
  type Ride,
  type Route,
} from '@softpedal/shared';
import { WebSocket } from 'ws';
import type { StandInServer } from '../standInServer';
import { DEMO_NAMES, signInDemoRiders, type DemoName } from './riders';
import { CLUB_KMH, metresPerSample, samplerFor } from './rides';

const WHEEL_TO_WHEEL_M = 3;
const DROPPED_BY_M: Partial<Record<DemoName, number>> = {
  noor: 400,
  ewan: 400,
};
const PUNCTURES_AFTER_M: Partial<Record<DemoName, number>> = { tom: 150 };
const SLOWER_BY = 0.4;

export interface OutingPlan {
  ride: Pick<Ride, 'id'>;
  route: Pick<Route, 'polyline' | 'distanceM'>;
  fromM: number;
  /** The rider on the preview's phone, who rides for themselves. */
  withoutUserId?: string;
}

function metresRidden(name: DemoName, frontM: number): number {
  const lostM = Math.min(DROPPED_BY_M[name] ?? 0, frontM * SLOWER_BY);
  const riddenM = frontM - lostM - DEMO_NAMES.indexOf(name) * WHEEL_TO_WHEEL_M;
  return Math.min(riddenM, PUNCTURES_AFTER_M[name] ?? Infinity);
}

export interface Outing {
  skipTime(ms: number): void;
  /** The end of the route also does this. */
  bringHome(): Promise<void>;
}

export async function sendClubOut(
  server: StandInServer,
  { ride, route, fromM, withoutUserId }: OutingPlan
): Promise<Outing> {
  const riders = await signInDemoRiders(server);
  const sockets = new Map<DemoName, WebSocket>();
  for (const name of DEMO_NAMES) {
    const { id, api, accessToken } = riders[name];
    if (id === withoutUserId) continue;
    await api.post(`/rides/${ride.id}/start`).expect(200);
    const socket = new WebSocket(`${server.url}/ws`, ['bearer', accessToken]);
    await once(socket, 'open');
    sockets.set(name, socket);
  }

  const sampleAt = samplerFor(route);
  const stepM = metresPerSample(CLUB_KMH);
  let frontM = 0;
  let skippedMs = 0;

  function report(): void {
    for (const [name, socket] of sockets) {
      const riddenM = metresRidden(name, frontM);
      const speedKmh =
        (CLUB_KMH * (metresRidden(name, frontM + stepM) - riddenM)) / stepM;
      const frame: LocationUpdate = {
        type: 'location',
        rideId: ride.id,
        sample: sampleAt(Date.now() + skippedMs, fromM + riddenM, speedKmh),
      };
      socket.send(JSON.stringify(frame));
    }
    frontM += stepM;
    if (fromM + frontM > route.distanceM) bringHome();
  }

  async function bringHome(): Promise<void> {
    clearInterval(timer);
    // The tokens that they set out with may have run out by now.
    const signedInAgain = await signInDemoRiders(server);
    for (const [name, socket] of sockets) {
      socket.close();
      await signedInAgain[name].api.post(`/rides/${ride.id}/finish`);
    }
    sockets.clear();
  }

  const timer = setInterval(report, SAMPLE_INTERVAL_MS);
  report();
  return {
    bringHome,
    skipTime(ms) {
      skippedMs += ms;
      frontM += (stepM * ms) / SAMPLE_INTERVAL_MS;
    },
  };
}
