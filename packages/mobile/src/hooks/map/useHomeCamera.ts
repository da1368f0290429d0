// Where a map opens when it has nothing of its own to show: on the rider, or
// else on the area that the server covers.

import { useMemo, useState } from 'react';
import type { MapCamera } from '../../device/map';
import { townCamera } from '../../device/mapCameras';
import { useGetRegionQuery } from '../../services/routes/places';
import { useMyPosition } from './useMyPosition';

export function useRegionCamera(): MapCamera | null {
  const bounds = useGetRegionQuery().data?.bounds;
  return useMemo(() => {
    if (!bounds) return null;
    const southWest = { lat: bounds.south, lng: bounds.west };
    return { fit: [southWest, { lat: bounds.north, lng: bounds.east }] };
  }, [bounds]);
}

export function useHomeCamera(): MapCamera | null {
  const { position } = useMyPosition();
  const onRegion = useRegionCamera();
  // Only the first fix counts, or a later one would pull the map away.
  const [onRider, setOnRider] = useState<MapCamera | null>(null);
  if (position && !onRider) setOnRider(townCamera(position));
  return onRider ?? onRegion;
}
