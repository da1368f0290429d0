// Sends the demo riders out on a ride, through the real API and socket.

import { once } from 'node:events';
import {
  SAMPLE_INTERVAL_MS,
  type LocationUpdate,
  type Ride,
  type Route,
} from '@softpedal/shared';
import type { Agent } from 'supertest';
import { WebSocket } from 'ws';
import type { StandInServer } from '../standInServer';
import { signIn } from '../testing/riders';
import { changeAttendee, joinRide, press } from '../testing/rides';
import { createBunch, type BunchRider } from './bunch';
import {
  BACK_MARKER,
  DEMO_NAMES,
  demoEmail,
  signInDemoRiders,
  type DemoName,
} from './riders';
import { planRide } from './rides';

export interface OutingPlan {
  rideId: string;
  polyline: string;
  fromM: number;
  /** The rider on the preview's phone, who rides for themselves. */
  withoutUserId?: string;
}

export interface Outing {
  /** It befalls the last rider who is still riding. */
  cause(mishap: 'puncture' | 'wrongTurn' | 'sos'): Promise<void>;
  endMishaps(): Promise<void>;
  skipTime(ms: number): void;
  /** The end of the route also does this. */
  bringHome(): Promise<void>;
}

/** A ride that leaves now, so that the Saturday stays as it was planned. */
export async function planOuting(
  server: StandInServer,
  loop: Route
): Promise<Ride> {
  const riders = await signInDemoRiders(server);
  const ride = await planRide(riders.maya, loop, {
    title: 'Café run',
    startsAt: server.context.clock.now().toISOString(),
    paceBand: 'Steady',
  });
  await joinRide(riders[BACK_MARKER], ride);
  return changeAttendee(riders.maya, ride, riders[BACK_MARKER], {
    role: 'backMarker',
  });
}

export async function sendClubOut(
  server: StandInServer,
  { rideId, polyline, fromM, withoutUserId }: OutingPlan
): Promise<Outing> {
  const accounts = await signInDemoRiders(server);
  const names = DEMO_NAMES.filter(name => accounts[name].id !== withoutUserId);
  const sockets = new Map<DemoName, WebSocket>();
  for (const name of names) {
    await press(accounts[name], { id: rideId }, 'start');
    const protocols = ['bearer', accounts[name].accessToken];
    const socket = new WebSocket(`${server.url}/ws`, protocols);
    await once(socket, 'open');
    sockets.set(name, socket);
  }

  const bunch = createBunch(names, polyline, fromM);
  const path = `/rides/${rideId}`;
  let skippedMs = 0;
  let movedAt = Date.now();

  /** The token that the rider set out with may have run out by now. */
  async function apiOf({ name }: BunchRider): Promise<Agent> {
    return (await signIn(server, demoEmail(name))).api;
  }

  function report(): void {
    for (const rider of bunch.riders) {
      const sample = {
        ...bunch.positionOf(rider),
        t: movedAt,
        speedKmh: rider.speedKmh,
        hidden: false,
      };
      const frame: LocationUpdate = { type: 'location', rideId, sample };
      sockets.get(rider.name)?.send(JSON.stringify(frame));
    }
  }

  async function endMishaps(): Promise<void> {
    for (const rider of bunch.riders) {
      if (rider.doing === 'riding') continue;
      rider.doing = 'riding';
      const api = await apiOf(rider);
      await api.put(`${path}/signal`).send({ signal: null });
      await api.post(`${path}/sos/clear`);
    }
  }

  async function bringHome(): Promise<void> {
    clearInterval(timer);
    await endMishaps();
    for (const rider of bunch.riders.splice(0)) {
      sockets.get(rider.name)?.close();
      await (await apiOf(rider)).post(`${path}/finish`);
    }
  }

  function rideOn(): void {
    const elapsedMs = Date.now() + skippedMs - movedAt;
    if (elapsedMs <= 0) return;
    movedAt += elapsedMs;
    bunch.advance(elapsedMs);
    report();
    if (bunch.hasArrived()) bringHome().catch(console.error);
  }

  const timer = setInterval(rideOn, SAMPLE_INTERVAL_MS);
  report();

  return {
    endMishaps,
    bringHome,
    async cause(mishap) {
      const riding = bunch.riders.filter(({ doing }) => doing === 'riding');
      const backMarker = riding.find(({ name }) => name === BACK_MARKER);
      const rider = riding.findLast(one => one !== backMarker);
      if (!rider) return;
      rider.doing = mishap === 'wrongTurn' ? 'straying' : 'standing';
      const api = await apiOf(rider);
      if (mishap === 'sos') await api.post(`${path}/sos`).expect(200);
      if (mishap === 'puncture') {
        if (backMarker) backMarker.doing = 'standing';
        await api.put(`${path}/signal`).send({ signal: 'mechanical' });
      }
    },
    skipTime(ms) {
      skippedMs += ms;
      rideOn();
    },
  };
}
