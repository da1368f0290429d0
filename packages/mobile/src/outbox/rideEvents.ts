// Queues the creation of a solo ride, changes to a ride, and the rider's presses.

import type { NewRide, RideChanges, RidePress } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { Outbox } from './startOutbox';

/** Its meeting point is sent later, once there is a fix. */
export function queueSoloRide(
  outbox: Outbox,
  ride: Pick<NewRide, 'id' | 'title' | 'startsAt' | 'timeZone'>
): Promise<void> {
  return outbox.add({
    type: 'createSoloRide',
    rideId: ride.id,
    ride: {
      ...ride,
      solo: true,
      visibility: 'private',
      meetLat: 0,
      meetLng: 0,
      meetLabel: '',
    },
  });
}

export function queueRideChanges(
  outbox: Outbox,
  rideId: string,
  changes: RideChanges
): Promise<void> {
  return outbox.add({ type: 'changeRide', rideId, changes });
}

/** Gives the entry's id. */
export async function queuePress(
  outbox: Outbox,
  rideId: string,
  press: RidePress,
  atMs: number
): Promise<string> {
  const id = uuid();
  const at = new Date(atMs).toISOString();
  await outbox.add({ type: 'pressButton', rideId, press, at }, { id });
  return id;
}
