// A list of rides that is read again whenever its screen comes back into view.
// The server announces changes only to those who are already on a ride.

import { useFocusEffect } from '@react-navigation/native';
import { isEarly, type RideSummary } from '@softpedal/shared';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { PagedQuery } from '../../services/query';
import {
  useListRidesInfiniteQuery,
  type RideSearch,
} from '../../services/rides/rides';
import {
  selectUnsentTracks,
  type StoredTrack,
} from '../../store/riding/recording';
import { useAppSelector } from '../useStore';

/** A ride that was only tried out, long before its time, is still to come. */
function isRiddenIn(tracks: StoredTrack[], ride: RideSummary): boolean {
  return tracks.some(
    ({ rideId, startedAt }) =>
      rideId === ride.id && !isEarly(startedAt, Date.parse(ride.startsAt))
  );
}

/** It leaves out the rides whose Finish the server has yet to hear of. */
export function useRides(search: RideSearch): PagedQuery<RideSummary> {
  const query = useListRidesInfiniteQuery(search);
  const unsent = useAppSelector(selectUnsentTracks, shallowEqual);
  const { currentData: fetched, refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const currentData = useMemo(
    () =>
      fetched && {
        pages: fetched.pages.map(page => ({
          ...page,
          items: page.items.filter(ride => !isRiddenIn(unsent, ride)),
        })),
      },
    [fetched, unsent]
  );
  return { ...query, currentData };
}
