// A list of rides that is read again whenever its screen comes back into view.
// The server announces changes only to those who are already on a ride.

import { useFocusEffect } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import { useCallback } from 'react';
import type { PagedQuery } from '../../services/query';
import {
  useListRidesInfiniteQuery,
  type RideSearch,
} from '../../services/rides';

export type RidesQuery = PagedQuery<RideSummary>;

export function useRides(search: RideSearch): RidesQuery {
  const query = useListRidesInfiniteQuery(search);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
