// The route that the Coffee tab follows, and the ride that says when. Until the
// rider chooses, that is their next ride, or else their newest route.

import { skipToken } from '@reduxjs/toolkit/query';
import type { RideSummary } from '@softpedal/shared';
import { toFailure } from '../../helpers/failure';
import { isOver } from '../../helpers/rides/rides';
import {
  GOING,
  useGetRideQuery,
  useListRidesInfiniteQuery,
} from '../../services/rides/rides';
import {
  useGetRouteQuery,
  useListRoutesInfiniteQuery,
} from '../../services/routes/routes';

export interface OutingChoice {
  routeId?: string;
  /** Null is "leaving now". Left out, it is my next ride on the route. */
  rideId?: string | null;
}

export interface Outing {
  routeId?: string;
  rideId?: string;
  ride?: RideSummary;
  /** My upcoming rides that have a route, and are not cancelled. */
  rides: RideSummary[];
  isLoading: boolean;
}

function useIsDeleted(routeId: string | undefined): boolean {
  const { currentData, error } = useGetRouteQuery(routeId ?? skipToken);
  return toFailure(error).code === 'not_found' || Boolean(currentData?.deleted);
}

export function useOuting(chosen: OutingChoice): Outing {
  const myRides = useListRidesInfiniteQuery(GOING);
  const myRoutes = useListRoutesInfiniteQuery({
    scope: 'mine',
    sort: 'newest',
  });
  const rides =
    myRides.data?.pages[0]?.items.filter(
      ride => ride.routeId && !isOver(ride)
    ) ?? [];
  const newestRoute = myRoutes.data?.pages[0]?.items[0];

  const isGone =
    useIsDeleted(chosen.rideId ? undefined : chosen.routeId) &&
    rides.every(({ routeId }) => routeId !== chosen.routeId);
  const choice = isGone ? {} : chosen;

  const nextRide = rides.find(
    ({ routeId }) => !choice.routeId || routeId === choice.routeId
  );
  const rideId =
    choice.rideId === null ? undefined : (choice.rideId ?? nextRide?.id);
  const listed = rides.find(({ id }) => id === rideId);
  const unlisted = useGetRideQuery(rideId && !listed ? rideId : skipToken);
  const ride = listed ?? unlisted.currentData;

  return {
    routeId: ride?.routeId ?? choice.routeId ?? newestRoute?.id,
    rideId,
    ride,
    rides,
    isLoading: myRides.isLoading || myRoutes.isLoading,
  };
}
