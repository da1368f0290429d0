// One stop in full, as the list that it was opened from tells of it.

import { skipToken } from '@reduxjs/toolkit/query';
import type { PoiDetail, StopListQuery } from '@softpedal/shared';
import type { Query } from '../../services/query';
import {
  useGetStopQuery,
  useListStopsQuery,
} from '../../services/routes/stops';

/** With a ride or a route its `opening` is for the arrival, and else for now. */
export function useStopVisit(
  poiId: string,
  { rideId, routeId }: Pick<StopListQuery, 'rideId' | 'routeId'>
): Query<PoiDetail> {
  const search = rideId ? { rideId } : { routeId };
  const list = useListStopsQuery(rideId || routeId ? search : skipToken);
  const listed = list.data?.find(({ id }) => id === poiId);
  const query = useGetStopQuery({ id: poiId, at: listed?.opening.at });
  const detail = query.data?.id === poiId ? query.data : undefined;
  if (!listed)
    return { ...query, currentData: list.isLoading ? undefined : detail };

  // With no signal, the list is all that the phone knows.
  const { opening } = listed;
  return {
    ...query,
    currentData: { week: null, ...listed, ...detail, opening },
  };
}
