// Keeps the rides that the rider is going to on the phone, with their routes
// and stops, so that the ride's page, Start and the turns need no signal.

import type { RideSummary, RouteOutline } from '@softpedal/shared';
import type { Core } from '../../services/core';
import { GOING, ridesApi } from '../../services/rides/rides';
import { routesApi } from '../../services/routes/routes';
import { stopsApi } from '../../services/routes/stops';
import { selectIsSignedIn } from '../../store/account';
import { keepFetched } from './keepFetched';

/** Each of these calls leaves an offline copy behind. */
const ONCE = { subscribe: false, forceRefetch: true };

function routeVersion(route: RouteOutline): string {
  return [route.thumbnail, route.distanceM, route.gainM].join();
}

function rideVersion(ride: RideSummary): string {
  return [
    ride.title,
    ride.startsAt,
    ride.meetLat,
    ride.meetLng,
    ride.meetLabel,
    ride.paceBand,
    ride.state,
    ride.goingCount,
    ride.myRsvp,
    ride.routeId,
    ride.route && routeVersion(ride.route),
  ].join();
}

export function syncRides(core: Core): void {
  const { listen, store, watch } = core;
  const { getRide, listRides } = ridesApi.endpoints;
  const { getRoute } = routesApi.endpoints;
  const { listStops } = stopsApi.endpoints;

  // The list is fetched again whenever anyone answers, starts or pauses, so
  // only what differs from its copy is downloaded.
  const versions = new Map<string, string>();
  watch(selectIsSignedIn, () => versions.clear());
  listen({
    matcher: getRide.matchFulfilled,
    effect({ payload: ride }) {
      versions.set(ride.id, rideVersion(ride));
    },
  });

  async function keepRoute(outline: RouteOutline): Promise<void> {
    if (versions.get(outline.id) === routeVersion(outline)) return;
    const { data } = await store.dispatch(getRoute.initiate(outline.id, ONCE));
    if (data) versions.set(data.id, routeVersion(data));
  }

  async function keepRide(ride: RideSummary): Promise<void> {
    if (versions.get(ride.id) === rideVersion(ride)) return;
    await store.dispatch(getRide.initiate(ride.id, ONCE));
    if (ride.route)
      await store.dispatch(listStops.initiate({ rideId: ride.id }, ONCE));
  }

  keepFetched(core, listRides.initiate(GOING));
  listen({
    matcher: listRides.matchFulfilled,
    async effect({ meta, payload }, { cancelActiveListeners, signal }) {
      const { scope, when } = meta.arg.originalArgs;
      if (scope !== GOING.scope || when !== GOING.when) return;
      cancelActiveListeners();
      // One by one and soonest first, to leave a weak signal to the screens.
      for (const ride of payload.pages.flatMap(page => page.items)) {
        if (signal.aborted || !selectIsSignedIn(store.getState())) return;
        if (ride.route) await keepRoute(ride.route);
        await keepRide(ride);
      }
    },
  });
}
