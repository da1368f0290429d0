// The stops that a ride's route calls at, or else the best one as a suggestion.

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Poi, RideSummary } from '@softpedal/shared';
import { isOver } from '../../helpers/rides/rides';
import { useListStopsQuery } from '../../services/routes/stops';

export interface RideStops {
  stops: Poi[];
  openStop(stop: Poi): void;
}

export function useRideStops(ride: RideSummary): RideStops {
  const navigation = useNavigation();
  const { id: rideId, routeId } = ride;
  const search = routeId && !isOver(ride) ? { rideId } : skipToken;
  const along = useListStopsQuery(search).currentData ?? [];
  const planned = along.filter(stop => stop.planned);
  const best = along.filter(stop => stop.recommendation?.rank === 1);
  return {
    stops: planned.length > 0 ? planned : best,
    openStop: ({ id }) => navigation.navigate('Stop', { poiId: id, rideId }),
  };
}
