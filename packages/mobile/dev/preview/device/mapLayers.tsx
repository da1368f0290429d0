// Markers, lines and circles on a Leaflet map.

import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import type { MapCircle, MapLine, MapMarker } from '../../../src/device/map';

export function useLayer(map: L.Map | null, layer: L.Layer): void {
  useEffect(() => {
    map?.addLayer(layer);
    return () => void layer.remove();
  }, [layer, map]);
}

interface OnMap {
  map: L.Map;
}

export function Marker({
  map,
  position,
  view,
  size,
  heading,
  mapHeading,
  accessibilityLabel,
  onPress,
  onDragEnd,
  order,
}: OnMap & MapMarker & { order: number; mapHeading: number }): ReactElement {
  const [host] = useState(() => document.createElement('div'));
  const draggable = Boolean(onDragEnd);
  const marker = useMemo(
    () =>
      L.marker([0, 0], {
        draggable,
        keyboard: false,
        icon: L.divIcon({ html: host, className: '', iconSize: [size, size] }),
      }),
    [draggable, host, size]
  );
  const press = useEffectEvent(() => onPress?.());
  const drop = useEffectEvent(() => onDragEnd?.({ ...marker.getLatLng() }));
  const { lat, lng } = position;

  useEffect(
    () => void marker.setLatLng([lat, lng]).setZIndexOffset(order * 1000),
    [lat, lng, marker, order]
  );
  useEffect(
    () => void marker.on('click', () => press()).on('dragend', () => drop()),
    [marker]
  );
  useLayer(map, marker);

  return createPortal(
    <div
      role="img"
      aria-label={accessibilityLabel}
      data-position={`${lat},${lng}`}
      style={{ rotate: `${heading ?? mapHeading}deg` }}
    >
      {view}
    </div>,
    host
  );
}

export function Line({ map, points, color, width }: OnMap & MapLine): null {
  useLayer(
    map,
    useMemo(
      () => L.polyline(points, { color, weight: width, interactive: false }),
      [color, points, width]
    )
  );
  return null;
}

export function Circle({
  map,
  center: { lat, lng },
  radiusM,
  strokeColor,
  fillColor,
}: OnMap & MapCircle): null {
  useLayer(
    map,
    useMemo(
      () =>
        L.circle([lat, lng], {
          radius: radiusM,
          color: strokeColor,
          weight: 2,
          fillColor,
          fillOpacity: 1,
          interactive: false,
        }),
      [fillColor, lat, lng, radiusM, strokeColor]
    )
  );
  return null;
}
