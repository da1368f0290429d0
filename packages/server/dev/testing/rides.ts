// Rides for tests, made through the API.

import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  SAMPLE_INTERVAL_MS,
  type AttendeeChanges,
  type NewRide,
  type Ride,
  type RideChanges,
  type RideListQuery,
  type RidePress,
  type RideSummary,
  type RsvpRequest,
  type Sample,
} from '@softpedal/shared';
import type { StandInServer } from '../standInServer';
import type { TestRider } from './riders';

type RideId = Pick<Ride, 'id'>;

/** A public ride an hour from now. */
export function ridePlan(fields: Partial<NewRide> = {}): NewRide {
  return {
    id: randomUUID(),
    title: 'Sunday loop',
    startsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    visibility: 'public',
    meetLat: 50.1,
    meetLng: 8.1,
    meetLabel: 'Market square',
    ...fields,
  };
}

export async function newRide(
  organizer: TestRider,
  fields: Partial<NewRide> = {}
): Promise<Ride> {
  const plan = ridePlan(fields);
  return (await organizer.api.post('/rides').send(plan).expect(201)).body;
}

export function inDays(days: number): string {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

export async function rideSeenBy(
  rider: TestRider,
  ride: RideId
): Promise<Ride> {
  return (await rider.api.get(`/rides/${ride.id}`).expect(200)).body;
}

export async function ridesListedFor(
  rider: TestRider,
  query: Partial<RideListQuery> = {}
): Promise<RideSummary[]> {
  return (await rider.api.get('/rides').query(query).expect(200)).body.items;
}

export async function changeRide(
  leader: TestRider,
  ride: RideId,
  changes: RideChanges
): Promise<Ride> {
  const path = `/rides/${ride.id}`;
  return (await leader.api.patch(path).send(changes).expect(200)).body;
}

async function answerRide(
  rider: TestRider,
  ride: RideId,
  answer: RsvpRequest
): Promise<Ride> {
  const path = `/rides/${ride.id}/rsvp`;
  return (await rider.api.put(path).send(answer).expect(200)).body;
}

export function joinRide(rider: TestRider, ride: RideId): Promise<Ride> {
  return answerRide(rider, ride, { rsvp: 'going' });
}

export function declineRide(rider: TestRider, ride: RideId): Promise<Ride> {
  return answerRide(rider, ride, { rsvp: 'declined' });
}

export async function inviteToRide(
  rider: TestRider,
  ride: RideId,
  invitee: TestRider
): Promise<void> {
  await rider.api
    .post(`/rides/${ride.id}/invitations`)
    .send({ userIds: [invitee.id] })
    .expect(200);
}

export async function changeAttendee(
  leader: TestRider,
  ride: RideId,
  rider: TestRider,
  changes: AttendeeChanges
): Promise<Ride> {
  const path = `/rides/${ride.id}/attendees/${rider.id}`;
  return (await leader.api.patch(path).send(changes).expect(200)).body;
}

export async function removeFromRide(
  leader: TestRider,
  ride: RideId,
  rider: TestRider
): Promise<void> {
  await leader.api
    .delete(`/rides/${ride.id}/attendees/${rider.id}`)
    .expect(204);
}

export async function press(
  rider: TestRider,
  ride: RideId,
  button: RidePress | 'cancel',
  at?: Date
): Promise<Ride> {
  const path = `/rides/${ride.id}/${button}`;
  return (await rider.api.post(path).send({ at }).expect(200)).body;
}

/** A public ride that all of these riders have started. */
export async function rideUnderway(
  organizer: TestRider,
  ...others: TestRider[]
): Promise<Ride> {
  const ride = await newRide(organizer);
  for (const rider of others) await press(rider, ride, 'start');
  return press(organizer, ride, 'start');
}

/** Samples 5 s apart, north from 50, 8 at 24 km/h. Thirteen make 400 m. */
export function lineSamples(
  count = 13,
  from = Date.now() - MINUTE_MS - count * SAMPLE_INTERVAL_MS
): Sample[] {
  return Array.from({ length: count }, (_, index) => ({
    t: from + index * SAMPLE_INTERVAL_MS,
    lat: (500_000 + 3 * index) / 10_000,
    lng: 8,
    speedKmh: 24,
    hidden: false,
  }));
}

export function inBatches<Item>(samples: Item[]): Item[][] {
  const size = LIMITS.samplesPerCall;
  return Array.from({ length: Math.ceil(samples.length / size) }, (_, index) =>
    samples.slice(index * size, (index + 1) * size)
  );
}

export async function uploadSamples(
  rider: TestRider,
  ride: RideId,
  samples: Partial<Sample>[]
): Promise<void> {
  const path = `/rides/${ride.id}/samples`;
  for (const batch of inBatches(samples)) {
    await rider.api.post(path).send({ samples: batch }).expect(200);
  }
}

/** Takes this many rides off the rider's allowance. */
export async function useUpRides(
  server: StandInServer,
  rider: TestRider,
  count: number
): Promise<void> {
  const rows = Array.from({ length: count }, () => ({
    id: randomUUID(),
    organizerId: rider.id,
    title: 'Long ago',
    startsAt: new Date('2020-01-01'),
    visibility: 'private' as const,
    meetLat: 50,
    meetLng: 8,
    meetLabel: '',
  }));
  await server.context.db.insertInto('rides').values(rows).execute();
}
