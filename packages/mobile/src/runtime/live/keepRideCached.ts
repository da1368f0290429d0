// Keeps a ride and its route in the cache, from the server or the phone's copy.

import type { Unsubscribe } from '@softpedal/shared';
import type { Core } from '../../services/core';
import { selectRouteId } from '../../services/rides/liveRides';
import { ridesApi } from '../../services/rides/rides';
import { routesApi } from '../../services/routes/routes';

export function keepRideCached(
  { listen, store }: Core,
  rideId: string
): Unsubscribe {
  const { getRide } = ridesApi.endpoints;
  const { getRoute } = routesApi.endpoints;
  const ride = store.dispatch(getRide.initiate(rideId));
  let route: { arg: string; unsubscribe(): void } | null = null;

  function holdRoute(): void {
    const routeId = selectRouteId(store.getState(), rideId);
    if (routeId === route?.arg) return;
    route?.unsubscribe();
    route = routeId ? store.dispatch(getRoute.initiate(routeId)) : null;
  }

  holdRoute();
  const stopListening = listen({
    matcher: getRide.matchFulfilled,
    effect: holdRoute,
  });
  return () => {
    stopListening();
    ride.unsubscribe();
    route?.unsubscribe();
  };
}
