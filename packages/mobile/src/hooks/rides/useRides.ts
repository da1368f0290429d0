// A list of rides that is read again whenever its screen comes back into view.
// The server announces changes only to those who are already on a ride.

import { useFocusEffect } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import { useCallback, type ComponentProps } from 'react';
import type PagedList from '../../components/lists/PagedList';
import {
  useListRidesInfiniteQuery,
  type RideSearch,
} from '../../services/rides';

export type RidesQuery = ComponentProps<typeof PagedList<RideSummary>>['query'];

export function useRides(search: RideSearch): RidesQuery {
  const query = useListRidesInfiniteQuery(search);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
