// The calls that make up a recorded ride, as outbox entries. The entry that
// creates a solo ride has the ride's id, and all the others wait for it.

import type { NewRide, RideChanges, RidePress } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { NewEntry } from '../store/outbox';
import type { Outbox } from './startOutbox';

/** Its meeting point is sent later, once there is a fix. */
export function queueSoloRide(
  outbox: Outbox,
  ride: Pick<NewRide, 'id' | 'title' | 'startsAt' | 'timeZone'>
): Promise<void> {
  return outbox.add({
    id: ride.id,
    kind: 'ride',
    rideId: ride.id,
    method: 'POST',
    url: '/rides',
    body: {
      ...ride,
      solo: true,
      visibility: 'private',
      meetLat: 0,
      meetLng: 0,
      meetLabel: '',
    } satisfies NewRide,
  });
}

export function queueRideChanges(
  outbox: Outbox,
  rideId: string,
  body: RideChanges
): Promise<void> {
  return outbox.add({
    kind: 'ride',
    rideId,
    method: 'PATCH',
    url: `/rides/${rideId}`,
    body,
    waitsFor: [rideId],
    refreshes: ['rides'],
  });
}

/** Gives the entry's id. */
export async function queuePress(
  outbox: Outbox,
  rideId: string,
  press: RidePress,
  atMs: number
): Promise<string> {
  const id = uuid();
  await outbox.add({
    id,
    kind: press,
    rideId,
    method: 'POST',
    url: `/rides/${rideId}/${press}`,
    body: { at: new Date(atMs).toISOString() },
    waitsFor: [rideId],
    refreshes: press === 'finish' ? ['rides', 'tracks'] : ['rides'],
  });
  return id;
}

export function queueSamples(
  outbox: Outbox,
  rideId: string,
  samples: Pick<NewEntry, 'samplesFile' | 'body'>
): Promise<void> {
  return outbox.add({
    kind: 'samples',
    rideId,
    method: 'POST',
    url: `/rides/${rideId}/samples`,
    ...samples,
    waitsFor: [rideId],
  });
}
