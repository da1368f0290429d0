// What the signed-in rider may do on a ride, by the rule that the server applies.

import {
  managesRide,
  ridePermissions,
  type RidePermissions,
  type RideSummary,
} from '@softpedal/shared';
import { useDevice } from '../../context/RuntimeContext';
import { useMe } from '../useMe';

export function useRidePermissions(ride: RideSummary): RidePermissions {
  const { clock } = useDevice();
  return ridePermissions(ride, useMe().id, clock.now());
}

/** False while the ride is not loaded. */
export function useManagesRide(ride: RideSummary | undefined): boolean {
  const me = useMe();
  return ride !== undefined && managesRide(ride, me.id);
}
