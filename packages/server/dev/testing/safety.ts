// Follows, blocks, zones, contacts and SOS for tests, made through the API.

import { randomUUID } from 'node:crypto';
import type {
  EmergencyContact,
  LatLng,
  NewContact,
  Scope,
  SecurityZone,
  ShareDefault,
  Sos,
  SosLink,
} from '@softpedal/shared';
import type { TestRider } from './riders';

export const FULL_SCOPE: Scope = { location: true, speed: true, power: true };

export async function askToFollow(
  follower: TestRider,
  followee: TestRider
): Promise<void> {
  await follower.api
    .post('/follows')
    .send({ followeeId: followee.id })
    .expect(201);
}

/** An accepted follow, granted everything that `scope` does not deny. */
export async function follow(
  follower: TestRider,
  followee: TestRider,
  scope: Partial<Scope> = {}
): Promise<void> {
  await askToFollow(follower, followee);
  await followee.api
    .post(`/followers/${follower.id}/accept`)
    .send({ scope: { ...FULL_SCOPE, ...scope } })
    .expect(200);
}

export async function unfollow(
  follower: TestRider,
  followee: TestRider
): Promise<void> {
  await follower.api.delete(`/follows/${followee.id}`).expect(204);
}

export async function block(rider: TestRider, other: TestRider): Promise<void> {
  await rider.api.put(`/blocks/${other.id}`).expect(204);
}

export async function unblock(
  rider: TestRider,
  other: TestRider
): Promise<void> {
  await rider.api.delete(`/blocks/${other.id}`).expect(204);
}

export async function shareWith(
  rider: TestRider,
  shareDefault: ShareDefault
): Promise<void> {
  await rider.api.patch('/me/settings').send({ shareDefault }).expect(200);
}

export async function addZone(
  rider: TestRider,
  { lat, lng }: LatLng,
  radiusM?: number
): Promise<SecurityZone> {
  const { body } = await rider.api
    .post('/zones')
    .send({ id: randomUUID(), name: 'Home', lat, lng, radiusM })
    .expect(201);
  return body;
}

export async function addContact(
  rider: TestRider,
  fields: Partial<NewContact> = {}
): Promise<EmergencyContact> {
  const { body } = await rider.api
    .post('/contacts')
    .send({ id: randomUUID(), name: 'Sam', phone: '07700 900123', ...fields })
    .expect(201);
  return body;
}

export async function raiseSos(rider: TestRider, rideId: string): Promise<Sos> {
  const { body } = await rider.api.post(`/rides/${rideId}/sos`).expect(200);
  return body;
}

export async function clearSos(
  rider: TestRider,
  rideId: string
): Promise<void> {
  await rider.api.post(`/rides/${rideId}/sos/clear`).expect(200);
}

/** A test's server does not listen at its PUBLIC_URL, so only the path serves. */
export function pathOf(link: SosLink): string {
  return new URL(link.url).pathname;
}
