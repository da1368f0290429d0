// Where the road map's lines and names go, in metres from its centre.

import { offsetBetween, simplifyLine, type LatLng } from '@softpedal/shared';
import type { Road } from '../../services/places/roads';

/** From the marker to the map's sides, and to its top and bottom. */
export const MAP_REACH_M = { x: 400, y: 300 } as const;

const LETTER_WIDTH_M = 14;
const LINE_HEIGHT_M = 30;
export const MARKER_RADIUS_M = 44;

interface Spot {
  x: number;
  y: number;
}

/** A rectangle by its centre, and half its width and height. */
interface Box extends Spot {
  reach: Spot;
}

interface Label extends Box {
  name: string;
  degrees: number;
  straightM: number;
}

function spotOf(centre: LatLng, point: LatLng): Spot {
  const { eastM, northM } = offsetBetween(centre, point);
  return { x: Math.round(eastM), y: Math.round(-northM) };
}

export function pathOf(centre: LatLng, { points }: Road): string {
  const spots = simplifyLine(points, 2).map(point => spotOf(centre, point));
  return `M${spots.map(({ x, y }) => `${x},${y}`).join(' ')}`;
}

function labelBetween(name: string, from: Spot, to: Spot): Label {
  const angle = Math.atan((to.y - from.y) / (to.x - from.x));
  const [cos, sin] = [Math.cos(angle), Math.abs(Math.sin(angle))];
  const lengthM = name.length * LETTER_WIDTH_M;
  return {
    name,
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    reach: {
      x: (lengthM * cos + LINE_HEIGHT_M * sin) / 2,
      y: (lengthM * sin + LINE_HEIGHT_M * cos) / 2,
    },
    degrees: Math.round((angle * 180) / Math.PI),
    straightM: Math.hypot(to.x - from.x, to.y - from.y),
  };
}

/** A place for the road's name on each of its straight stretches. */
function possibleLabels(centre: LatLng, { name, points }: Road): Label[] {
  if (!name) return [];
  const bends = simplifyLine(points, 15).map(point => spotOf(centre, point));
  return bends
    .map((bend, index) => labelBetween(name, bends[index - 1] ?? bend, bend))
    .filter(label => label.straightM > (name.length * LETTER_WIDTH_M) / 2);
}

function isOnMap({ x, y, reach }: Box): boolean {
  return (
    Math.abs(x) + reach.x < MAP_REACH_M.x &&
    Math.abs(y) + reach.y < MAP_REACH_M.y
  );
}

function overlap(one: Box, other: Box): boolean {
  return (
    Math.abs(one.x - other.x) < one.reach.x + other.reach.x &&
    Math.abs(one.y - other.y) < one.reach.y + other.reach.y
  );
}

/** Each name once, the longest stretches first, clear of each other. */
export function chooseLabels(centre: LatLng, roads: Road[]): Label[] {
  const candidates = roads
    .flatMap(road => possibleLabels(centre, road))
    .filter(isOnMap)
    .sort((one, other) => other.straightM - one.straightM);
  const reach = { x: MARKER_RADIUS_M / 2, y: MARKER_RADIUS_M / 2 };
  const chosen: Label[] = [];
  for (const label of candidates) {
    const clashes =
      overlap(label, { x: 0, y: 0, reach }) ||
      chosen.some(other => other.name === label.name || overlap(label, other));
    if (!clashes) chosen.push(label);
  }
  return chosen;
}
