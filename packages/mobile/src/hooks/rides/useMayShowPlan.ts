// Asks before a ride shows others a route or a meeting point inside my zones.

import { decodeLine, type LatLng } from '@softpedal/shared';
import type { RideForm } from '../../helpers/rides/rideForm';
import { useLazyGetRouteQuery } from '../../services/routes/routes';
import { useZoneWarning } from '../safety/useZoneWarning';

export function useMayShowPlan(): (
  form: RideForm,
  meeting: LatLng
) => Promise<boolean> {
  const mayShow = useZoneWarning();
  const [getRoute] = useLazyGetRouteQuery();

  return async ({ paceGroups }, meeting) => {
    const routeIds = new Set(
      paceGroups.flatMap(({ routeId }) => routeId ?? [])
    );
    let meetsAtStart = false;
    for (const routeId of routeIds) {
      const { polyline } = await getRoute(routeId, true).unwrap();
      const line = decodeLine(polyline);
      if (!(await mayShow(line))) return false;
      meetsAtStart ||=
        line[0]?.lat === meeting.lat && line[0].lng === meeting.lng;
    }
    return meetsAtStart || mayShow([meeting]);
  };
}
