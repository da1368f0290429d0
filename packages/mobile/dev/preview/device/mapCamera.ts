// Where a Leaflet map looks. Leaflet cannot turn a map, so its element is turned.

import L from 'leaflet';
import type { CSSProperties } from 'react';
import type { MapCamera, MapPadding } from '../../../src/device/map';

const FIT_MARGIN = 28;

/** From the map's centre to the centre of the part that is not covered. */
export function paddingShift({
  top,
  right,
  bottom,
  left,
}: MapPadding): L.Point {
  return L.point((left - right) / 2, (top - bottom) / 2);
}

/** It grows, so that its corners stay out of sight. */
export function turnedTo(heading: number, padding: MapPadding): CSSProperties {
  const { x, y } = paddingShift(padding);
  return {
    inset: '-25vmax',
    rotate: `${-heading}deg`,
    transformOrigin: `calc(50% + ${x}px) calc(50% + ${y}px)`,
  };
}

/** Leaflet's own answer takes no account of the turning. */
export function placeOnTurnedMap(
  map: L.Map,
  { clientX, clientY }: MouseEvent,
  heading: number,
  padding: MapPadding
): L.LatLng {
  const frame =
    map.getContainer().parentElement?.getBoundingClientRect() ?? new DOMRect();
  const shift = paddingShift(padding);
  const { x, y } = new DOMMatrix().rotate(heading).transformPoint({
    x: clientX - frame.x - frame.width / 2 - shift.x,
    y: clientY - frame.y - frame.height / 2 - shift.y,
  });
  return map.containerPointToLatLng(
    map.getSize().divideBy(2).add(shift).add([x, y])
  );
}

function hasSpace(map: L.Map, { top, bottom }: MapPadding): boolean {
  return map.getSize().y - top - bottom > 2 * FIT_MARGIN;
}

export function moveTo(
  map: L.Map,
  camera: MapCamera,
  padding: MapPadding
): void {
  if ('center' in camera) {
    const centre = map
      .project(camera.center, camera.zoom)
      .subtract(paddingShift(padding));
    map.setView(map.unproject(centre, camera.zoom), camera.zoom, {
      animate: false,
    });
  } else if (camera.fit.length > 0 && hasSpace(map, padding)) {
    map.fitBounds(L.latLngBounds(camera.fit), {
      animate: false,
      maxZoom: 16,
      paddingTopLeft: [padding.left + FIT_MARGIN, padding.top + FIT_MARGIN],
      paddingBottomRight: [
        padding.right + FIT_MARGIN,
        padding.bottom + FIT_MARGIN,
      ],
    });
  }
}
