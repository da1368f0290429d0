// What a map must show to hold a ride's meeting point and route.

import { decodeLine, type RideSummary } from '@softpedal/shared';
import { useMemo } from 'react';
import type { MapCamera } from '../../device/map';
import { streetCamera } from '../../device/mapCameras';
import { meetingPointOf } from '../../helpers/rides/rides';

export function useRideCamera(ride: RideSummary): MapCamera | null {
  const shape = ride.route?.thumbnail;
  const { lat, lng } = meetingPointOf(ride) ?? {};
  return useMemo(() => {
    if (lat === undefined || lng === undefined) return null;
    return shape
      ? { fit: [{ lat, lng }, ...decodeLine(shape)] }
      : streetCamera({ lat, lng });
  }, [lat, lng, shape]);
}
