// A ride under way for the app's tests, on a road that runs due north.

import {
  encodeLine,
  metresBetween,
  moveBy,
  type LatLng,
  type LiveRider,
  type Ride,
  type Rider,
  type RouteStep,
  type Ways,
  type WaysRequest,
} from '@softpedal/shared';
import type { FakeServer } from '../fakeServer';
import {
  MAYA,
  startSignedInPhone,
  type PhoneOptions,
  type TestPhone,
} from '../testPhone';
import { RIDE_ID, sampleAttendee, sampleRide, TOM } from './rides';

export const LIVE_LINK = `softpedal://rides/${RIDE_ID}/live`;

export const ANA: Rider = {
  id: '00000000-0000-4000-8000-000000000003',
  displayName: 'Ana Kovac',
  photoUrl: null,
};

export function onRoad(northM: number, eastM = 0): LatLng {
  return moveBy({ lat: 50, lng: 8 }, { eastM, northM });
}

export const ROUTE_ID = '00000000-0000-4000-8000-00000000a101';
const STEPS: Pick<RouteStep, 'manoeuvre' | 'roadName' | 'alongM'>[] = [
  { manoeuvre: 'left', roadName: 'Mill Lane', alongM: 5250 },
  { manoeuvre: 'right', roadName: 'Quay Road', alongM: 7000 },
];

function straightWays({ from, targets }: WaysRequest): Ways {
  const ways = targets.map(target => ({
    polyline: encodeLine([from, target]),
    distanceM: metresBetween(from, target),
    steps: [],
  }));
  return { ways };
}

/** Maya, Tom and Ana are going. */
export function serveRide(
  server: FakeServer,
  changes: Partial<Ride> = {}
): void {
  const ride = sampleRide({
    state: 'active',
    routeId: ROUTE_ID,
    attendees: [MAYA, TOM, ANA].map(rider => sampleAttendee(rider)),
    ...changes,
  });
  server.on(`GET /rides/${RIDE_ID}`, ride);
  server.on(/^POST \/rides\/.*\/(start|pause|resume|finish|samples)$/, ride);
  server.on(`PUT /rides/${RIDE_ID}/signal`, ride);
  server.on(`GET /routes/${ROUTE_ID}`, {
    id: ROUTE_ID,
    polyline: encodeLine([onRoad(0), onRoad(20_000)]),
    steps: STEPS,
  });
  server.on('POST /routes/ways', ({ body }: { body: WaysRequest }) =>
    straightWays(body)
  );
}

/** Maya stands at km 5 and has not started. */
export async function phoneAtRoadside(
  changes: Partial<Ride> = {},
  world: PhoneOptions['world'] = {}
): Promise<TestPhone> {
  const phone = await startSignedInPhone({
    world: { position: onRoad(5000), ...world },
  });
  serveRide(phone.server, changes);
  return phone;
}

export async function phoneOnRide(
  ...setting: Parameters<typeof phoneAtRoadside>
): Promise<TestPhone> {
  const phone = await phoneAtRoadside(...setting);
  await phone.runtime.recorder.start(sampleRide());
  await phone.clock.skip(0);
  return phone;
}

/** A rider so many metres along the road, or with no position. */
export type Sighting = [Pick<Rider, 'id'>, number | null, Partial<LiveRider>?];

export function liveRiders(
  { clock }: TestPhone,
  ...sightings: Sighting[]
): LiveRider[] {
  return sightings.map(([{ id }, alongM, changes]) => ({
    userId: id,
    status: 'riding',
    ageMs: 0,
    t: clock.now(),
    ...(alongM !== null && onRoad(alongM)),
    ...changes,
  }));
}

export function sendRiders(phone: TestPhone, ...sightings: Sighting[]): void {
  const riders = liveRiders(phone, ...sightings);
  phone.server.sockets.broadcast({ type: 'location', rideId: RIDE_ID, riders });
}
