// The cached ride and route of a ride that is being followed. A solo ride is not
// in the cache until the server has heard of it.

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  prepareRoute,
  type PreparedRoute,
  type Ride,
  type Route,
} from '@softpedal/shared';
import { selectRecordingOf } from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';
import { ridesApi } from './rides';
import { routesApi } from '../routes/routes';

// These are read at every fix, and building a selector costs more than running it.
const rideSelector = lruMemoize(ridesApi.endpoints.getRide.select);
const routeSelector = lruMemoize(routesApi.endpoints.getRoute.select);

export function selectRide(state: RootState, rideId: string): Ride | undefined {
  return rideSelector(rideId)(state).data;
}

export function selectRouteId(state: RootState, rideId: string): string | null {
  const soloRouteId = selectRecordingOf(state, rideId)?.soloRouteId;
  return selectRide(state, rideId)?.routeId ?? soloRouteId ?? null;
}

function selectRoute(state: RootState, rideId: string): Route | undefined {
  const routeId = selectRouteId(state, rideId);
  return routeId ? routeSelector(routeId)(state).data : undefined;
}

export const selectPreparedRoute = createSelector(
  [
    (state: RootState, rideId: string) => selectRoute(state, rideId)?.steps,
    (state: RootState, rideId: string) => selectRoute(state, rideId)?.polyline,
  ],
  (steps, polyline): PreparedRoute | null =>
    polyline && steps ? prepareRoute({ polyline, steps }) : null
);
