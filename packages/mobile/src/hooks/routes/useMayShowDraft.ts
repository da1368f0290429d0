// Asks before a save would show others a line that runs through one of my zones.

import type { LatLng, RouteVisibility } from '@softpedal/shared';
import { useLazyGetRouteQuery } from '../../services/routes/routes';
import { selectDraft } from '../../store/routeDraft';
import { useZoneWarning } from '../safety/useZoneWarning';
import { useAppSelector } from '../useStore';

export function useMayShowDraft(): (
  visibility: RouteVisibility,
  line: LatLng[]
) => Promise<boolean> {
  const { id, sourceId, rideId, waypoints } = useAppSelector(selectDraft);
  const mayShow = useZoneWarning();
  const [getRoute] = useLazyGetRouteQuery();

  /** Whoever sees a ride sees its route, however private that is. */
  async function isOnRide(): Promise<boolean> {
    if (rideId) return true;
    if (id !== sourceId) return false;
    const { data, isError } = await getRoute(id);
    return isError || Boolean(data?.onMyRides);
  }

  return async (visibility, line) => {
    if (visibility === 'private' && !(await isOnRide())) return true;
    return mayShow(line, waypoints);
  };
}
