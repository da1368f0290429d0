// What the builder's map looks at. It shows the whole route until the rider
// takes hold of it, and then never moves by itself.

import type { LatLng } from '@softpedal/shared';
import { useMemo, useState } from 'react';
import type { MapCamera } from '../../device/map';
import { townCamera } from '../../device/mapCameras';
import { useHomeCamera } from '../map/useHomeCamera';

interface BuilderCamera {
  camera: MapCamera | null;
  showAll(): void;
  centreOn(point: LatLng): void;
  holdStill(): void;
}

export function useBuilderCamera(
  waypoints: LatLng[],
  line: LatLng[]
): BuilderCamera {
  const home = useHomeCamera();
  const [chosen, setChosen] = useState<MapCamera | null | 'all'>('all');
  const onAll = useMemo(() => {
    const fit = [...waypoints, ...line];
    const [center] = fit;
    return fit.length > 1 ? { fit } : center && townCamera(center);
  }, [line, waypoints]);

  return {
    camera: chosen === 'all' ? (onAll ?? home) : chosen,
    showAll: () => setChosen('all'),
    centreOn: center => setChosen(townCamera(center)),
    holdStill: () => setChosen(null),
  };
}
