// Plans a ride for the demo club, and rides one from start to finish.

import {
  decodeLine,
  distancesAlong,
  pointAlong,
  SAMPLE_INTERVAL_MS,
  SECOND_MS,
  type NewRide,
  type Ride,
  type Route,
} from '@softpedal/shared';
import type { TestRider } from '../testing/riders';
import { newRide, press, uploadSamples } from '../testing/rides';
import { CLUB_ID, CLUB_TIME_ZONE } from './club';

export const CLUB_KMH = 24;

export const metresIn = (ms: number, speedKmh: number): number =>
  (speedKmh / 3.6) * (ms / SECOND_MS);

/** It meets where the route begins. */
export async function planRide(
  organizer: TestRider,
  route: Route,
  fields: Partial<NewRide>
): Promise<Ride> {
  const [start] = decodeLine(route.polyline);
  const place = await organizer.api.get('/places/label').query({ ...start });
  return newRide(organizer, {
    groupId: CLUB_ID,
    timeZone: CLUB_TIME_ZONE,
    routeId: route.id,
    meetLat: start?.lat,
    meetLng: start?.lng,
    meetLabel: place.body.label ?? '',
    ...fields,
  });
}

export async function rideWholeRoute(
  rider: TestRider,
  ride: Ride,
  route: Route
): Promise<void> {
  const points = decodeLine(route.polyline);
  const distances = distancesAlong(points);
  const stepM = metresIn(SAMPLE_INTERVAL_MS, CLUB_KMH);
  const timeOf = (step: number): number =>
    Date.parse(ride.startsAt) + step * SAMPLE_INTERVAL_MS;
  const samples = Array.from(
    { length: Math.ceil(route.distanceM / stepM) },
    (_, step) => ({
      ...pointAlong(points, distances, step * stepM),
      t: timeOf(step),
      speedKmh: CLUB_KMH,
    })
  );

  await press(rider, ride, 'start', new Date(timeOf(0)));
  await uploadSamples(rider, ride, samples);
  await press(rider, ride, 'finish', new Date(timeOf(samples.length)));
}
