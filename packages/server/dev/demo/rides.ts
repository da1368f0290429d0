// The demo club's rides: planned ones, and one that has been ridden.

import {
  decodeLine,
  distancesAlong,
  LIMITS,
  pointAlong,
  SAMPLE_INTERVAL_MS,
  SECOND_MS,
  type NewRide,
  type Ride,
  type Route,
  type Sample,
} from '@softpedal/shared';
import type { TestRider } from '../testing/riders';
import { press, uploadSamples } from '../testing/rides';
import { CLUB_ID } from './club';
import { demoId } from './riders';

export const CLUB_KMH = 24;

/** Gives the sample of a rider who is `alongM` into the route. */
export function samplerFor({
  polyline,
}: Pick<Route, 'polyline'>): (
  t: number,
  alongM: number,
  speedKmh: number
) => Sample {
  const points = decodeLine(polyline);
  const distances = distancesAlong(points);
  return (t, alongM, speedKmh) => ({
    ...pointAlong(points, distances, alongM),
    t,
    speedKmh,
    hidden: false,
  });
}

export const metresPerSample = (speedKmh: number): number =>
  (speedKmh / 3.6) * (SAMPLE_INTERVAL_MS / SECOND_MS);

/** Null when someone has changed the club so that it no longer fits. */
export async function planRide(
  { api }: TestRider,
  route: Route,
  startsAt: Date,
  fields: Pick<NewRide, 'title'> & Partial<NewRide>
): Promise<Ride | null> {
  const { lat, lng } = samplerFor(route)(0, 0, 0);
  const { label } = (await api.get('/places/label').query({ lat, lng })).body;
  const planned = await api.post('/rides').send({
    id: demoId(route.id, fields.title, startsAt.toISOString()),
    startsAt,
    visibility: 'public',
    groupId: CLUB_ID,
    paceBand: 'Steady',
    routeId: route.id,
    meetLat: lat,
    meetLng: lng,
    meetLabel: label ?? '',
    ...fields,
  });
  return planned.ok ? planned.body : null;
}

export async function rideWholeRoute(
  rider: TestRider,
  ride: Ride,
  route: Route
): Promise<void> {
  const sampleAt = samplerFor(route);
  const stepM = metresPerSample(CLUB_KMH);
  const timeOf = (step: number): number =>
    Date.parse(ride.startsAt) + step * SAMPLE_INTERVAL_MS;
  const samples = Array.from(
    { length: Math.ceil(route.distanceM / stepM) },
    (_, step) => sampleAt(timeOf(step), step * stepM, CLUB_KMH)
  );

  await press(rider, ride, 'start', new Date(timeOf(0)));
  for (let from = 0; from < samples.length; from += LIMITS.samplesPerCall) {
    await uploadSamples(
      rider,
      ride,
      samples.slice(from, from + LIMITS.samplesPerCall)
    );
  }
  await press(rider, ride, 'finish', new Date(timeOf(samples.length)));
}
