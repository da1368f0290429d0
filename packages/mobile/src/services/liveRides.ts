// The cached ride and route of a ride that is being followed. A solo ride has
// neither until the server has heard of it.

import { createSelector } from '@reduxjs/toolkit';
import {
  prepareRoute,
  type PreparedRoute,
  type Ride,
  type Route,
} from '@softpedal/shared';
import type { RootState } from '../store/reducer';
import { ridesApi } from './rides';
import { routesApi } from './routes';

export function selectRide(state: RootState, rideId: string): Ride | undefined {
  return ridesApi.endpoints.getRide.select(rideId)(state).data;
}

function selectRoute(state: RootState, rideId: string): Route | undefined {
  const routeId = selectRide(state, rideId)?.routeId;
  if (!routeId) return undefined;
  return routesApi.endpoints.getRoute.select(routeId)(state).data;
}

export const selectPreparedRoute = createSelector(
  [
    (state: RootState, rideId: string) => selectRoute(state, rideId)?.steps,
    (state: RootState, rideId: string) => selectRoute(state, rideId)?.polyline,
  ],
  (steps, polyline): PreparedRoute | null =>
    polyline && steps ? prepareRoute({ polyline, steps }) : null
);
