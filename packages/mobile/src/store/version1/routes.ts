// Upgrades routes and stops that storage version 1 kept, by filling in the newer
// fields.

import type {
  Opening,
  Poi,
  Route,
  RouteOutline,
  RoutePlan,
  RouteSummary,
} from '@softpedal/shared';
import type { RouteDraftState } from '../routeDraft';

export type RouteOutlineV1 = Pick<
  RouteOutline,
  'id' | 'name' | 'thumbnail' | 'distanceM' | 'gainM' | 'estSeconds'
>;

type RouteSummaryV1 = Pick<
  RouteSummary,
  'ownerId' | 'owner' | 'visibility' | 'riderCount' | 'createdAt'
> &
  RouteOutlineV1;

export function upgradeRouteSummary(old: RouteSummaryV1): RouteSummary {
  return { ...old, group: null };
}

type RoutePlanV1 = Pick<
  RoutePlan,
  | 'distanceM'
  | 'gainM'
  | 'estSeconds'
  | 'polyline'
  | 'elevations'
  | 'steps'
  | 'notes'
>;

type RouteV1 = RouteSummaryV1 & RoutePlanV1 & Pick<Route, 'waypoints'>;

export function upgradeRoute(old: RouteV1): Route {
  return {
    ...old,
    ...upgradeRouteSummary(old),
    roads: 'direct',
    deleted: false,
    // Not known, and this way a zone on it is asked about.
    onMyRides: true,
  };
}

type RouteDraftV1 = Pick<
  RouteDraftState,
  'id' | 'sourceId' | 'name' | 'visibility' | 'waypoints' | 'past' | 'isChanged'
> & { imported: RoutePlanV1 | null };

export function upgradeRouteDraft(old: RouteDraftV1): RouteDraftState {
  return { ...old, roads: 'direct' };
}

type PoiV1 = Pick<
  Poi,
  | 'id'
  | 'sourceId'
  | 'name'
  | 'category'
  | 'lat'
  | 'lng'
  | 'address'
  | 'phone'
  | 'savedBy'
  | 'savedCount'
  | 'alongM'
  | 'offRouteM'
> & { opening: Pick<Opening, 'at' | 'timeZone' | 'state' | 'changesAt'> };

export function upgradePoi(old: PoiV1): Poi {
  const opening = { ...old.opening, latestAt: old.opening.at };
  return { ...old, opening, notes: [], suitsGroup: true };
}
