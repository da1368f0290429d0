// Whether the rider is an admin of a conversation's group, or leads its ride.

import { skipToken } from '@reduxjs/toolkit/query';
import type { Thread } from '@softpedal/shared';
import { useGetGroupQuery } from '../../../services/groups/groups';
import { useGetRideQuery } from '../../../services/rides/rides';
import { useManagesRide } from '../../rides/useRidePermissions';

export function useModerates({ groupId, rideId }: Thread): boolean {
  const group = useGetGroupQuery(groupId ?? skipToken);
  const ride = useGetRideQuery(rideId ?? skipToken);
  return useManagesRide(ride.data) || group.data?.myRole === 'admin';
}
