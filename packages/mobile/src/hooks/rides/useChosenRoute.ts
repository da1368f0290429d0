// The route chosen in the ride editor, with its start as a place to meet.

import { skipToken } from '@reduxjs/toolkit/query';
import type { LatLng, Route } from '@softpedal/shared';
import type { Meeting } from '../../helpers/rides/rideForm';
import { useGetPointLabelQuery } from '../../services/routes/places';
import type { Query } from '../../services/query';
import { useGetRouteQuery } from '../../services/routes/routes';
import { useLine } from '../routes/useLine';

interface ChosenRoute {
  query: Query<Route>;
  points: LatLng[];
  start: Meeting | null;
  /** False until the start and its name are here. */
  isReady: boolean;
}

export function useChosenRoute(routeId?: string | null): ChosenRoute {
  const query = useGetRouteQuery(routeId ?? skipToken);
  const points = useLine(query.currentData?.polyline);
  const [first] = points;
  const naming = useGetPointLabelQuery(first ?? skipToken);
  return {
    query,
    points,
    start: first ? { ...first, label: naming.currentData?.label ?? '' } : null,
    isReady: !routeId || (first !== undefined && !naming.isFetching),
  };
}
