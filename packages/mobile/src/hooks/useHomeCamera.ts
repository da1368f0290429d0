// Where a map opens when it has nothing of its own to show: on the rider, or
// else on the area that the server covers.

import { useMemo, useState } from 'react';
import type { MapCamera } from '../device/map';
import { townCamera } from '../device/mapCameras';
import { useGetRegionQuery } from '../services/places';
import { useMyPosition } from './useMyPosition';

export function useHomeCamera(): MapCamera | null {
  const { position } = useMyPosition();
  const bounds = useGetRegionQuery().data?.bounds;
  // Only the first fix counts, or a later one would pull the map away.
  const [onRider, setOnRider] = useState<MapCamera | null>(null);
  if (position && !onRider) setOnRider(townCamera(position));

  const onRegion = useMemo(
    () =>
      bounds && {
        fit: [
          { lat: bounds.south, lng: bounds.west },
          { lat: bounds.north, lng: bounds.east },
        ],
      },
    [bounds]
  );
  return onRider ?? onRegion ?? null;
}
