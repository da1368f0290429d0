// Keeps round markers on a map from covering one another.

import {
  bearingBetween,
  metresBetween,
  METRES_PER_DEGREE,
  moveBy,
  type LatLng,
} from '@softpedal/shared';

const POINTS_ROUND_THE_WORLD_AT_ZOOM_0 = 256;
const NUDGE_POINTS = 4;
/** Further out, a step aside would put a rider in another county. */
const FURTHEST_ZOOM = 8;
/** Between two positions any closer, the direction is only GPS noise. */
const SAME_SPOT_M = 10;

interface Disc {
  position: LatLng;
  /** In points on the screen. */
  size: number;
}

export function metresPerPoint(zoom: number, { lat }: LatLng): number {
  const roundM = 360 * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return roundM / POINTS_ROUND_THE_WORLD_AT_ZOOM_0 / 2 ** zoom;
}

function moveToward(from: LatLng, bearing: number, metres: number): LatLng {
  const angle = (bearing * Math.PI) / 180;
  return moveBy(from, {
    eastM: metres * Math.sin(angle),
    northM: metres * Math.cos(angle),
  });
}

function placeBeside(
  placed: Disc[],
  { position, size }: Disc,
  { zoom, heading }: { zoom: number; heading: number }
): LatLng {
  const pointM = metresPerPoint(zoom, position);
  const coverOf = (spot: LatLng): Disc | undefined =>
    placed.find(
      other =>
        metresBetween(other.position, spot) < (pointM * (other.size + size)) / 2
    );
  const cover = coverOf(position);
  if (!cover) return position;

  const isSameSpot = metresBetween(cover.position, position) < SAME_SPOT_M;
  const away = isSameSpot ? heading : bearingBetween(cover.position, position);
  let spot = position;
  while (coverOf(spot)) spot = moveToward(spot, away, NUDGE_POINTS * pointM);
  return spot;
}

/** The last pin stays where it is. Each earlier one steps aside if it must. */
export function uncoverPins<Pin extends Disc>(
  pins: Pin[],
  view: { zoom: number; heading: number }
): Pin[] {
  if (view.zoom < FURTHEST_ZOOM) return pins;
  const placed: Pin[] = [];
  for (const pin of [...pins].reverse()) {
    placed.unshift({ ...pin, position: placeBeside(placed, pin, view) });
  }
  return placed;
}
