// Moves the map to its camera, unless the rider has taken it by hand.

import { metresBetween } from '@softpedal/shared';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { MapCamera, MapPadding } from '../../map';
import { toCoordinate } from './coordinates';

const MARGIN = 28;
// Fitting points closer together than this would zoom in to the pavement.
const SMALLEST_FIT_M = 200;
const STREET_ZOOM = 16;
const NORTH = 0;
// Android runs a frame's commands before its props, so a fit waits for new padding.
const PADDING_DELAY_MS = 100;

interface Size {
  width: number;
  height: number;
}

interface CameraEvents {
  onSize(size: Size): void;
  onReady(): void;
  onGrab(): void;
  onSettle(): void;
}

function moveTo(map: MapView, camera: MapCamera, hasSpace: boolean): void {
  if ('center' in camera) {
    const { zoom, heading } = camera;
    const center = toCoordinate(camera.center);
    // A map that turned in jumps would lose the rider's eye.
    if (heading === undefined) map.setCamera({ center, zoom, heading: NORTH });
    else map.animateCamera({ center, zoom, heading });
    return;
  }
  const [first] = camera.fit;
  if (!first) return;
  if (camera.fit.every(point => metresBetween(first, point) < SMALLEST_FIT_M)) {
    map.setCamera({
      center: toCoordinate(first),
      zoom: STREET_ZOOM,
      heading: NORTH,
    });
  } else if (hasSpace) {
    map.fitToCoordinates(camera.fit.map(toCoordinate), {
      edgePadding: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      animated: false,
    });
  }
}

export function useCamera(
  map: RefObject<MapView | null>,
  camera: MapCamera | null,
  { top, right, bottom, left }: MapPadding
): CameraEvents {
  const [{ width, height }, onSize] = useState<Size>({ width: 0, height: 0 });
  // Android builds the map again each time that its screen is uncovered.
  const [timesBuilt, setTimesBuilt] = useState(0);
  const isHeld = useRef(false);
  const overruled = useRef<MapCamera>(null);
  // Android throws when asked to fit points into no space.
  const hasSpace =
    Math.min(width - left - right, height - top - bottom) > 2 * MARGIN + 1;

  // A banner or a taller sheet would cover what was fitted before it came.
  const [coveredHeight, setCoveredHeight] = useState(top + bottom);
  useEffect(() => {
    const timer = setTimeout(
      () => setCoveredHeight(top + bottom),
      PADDING_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [bottom, top]);

  useEffect(() => {
    if (camera !== overruled.current) overruled.current = null;
    if (!map.current || !camera || timesBuilt === 0 || width === 0) return;
    if (!isHeld.current && !overruled.current)
      moveTo(map.current, camera, hasSpace);
  }, [camera, coveredHeight, hasSpace, map, timesBuilt, width]);

  return {
    onSize,
    onReady() {
      isHeld.current = false;
      setTimesBuilt(times => times + 1);
    },
    onGrab() {
      isHeld.current = true;
    },
    onSettle() {
      if (isHeld.current) overruled.current = camera;
      isHeld.current = false;
    },
  };
}
