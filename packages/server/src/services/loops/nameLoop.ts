// Names a loop as a club would: "South by Godshill".

import {
  bearingBetween,
  COMPASS_POINTS,
  decodeLine,
  metresBetween,
  nearestSpot,
  type CompassPoint,
  type LatLng,
  type LoopName,
  type Place,
  type RoutePlan,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { thin } from '../maps/lines/points';
import { boundsOf, centreOf } from '../places/bounds';
import { settlementsAround } from '../places/settlements';

const PASSES_WITHIN_M = 800;
const FAR_SPOTS = 12;

interface Landmark extends LatLng {
  name: string;
}

/** Farthest from the start first, with towns and villages before lesser places. */
async function placesPassed(
  context: TaskContext,
  start: LatLng,
  line: LatLng[]
): Promise<Landmark[]> {
  const byDistance = (a: LatLng, b: LatLng): number =>
    metresBetween(start, b) - metresBetween(start, a);
  const farSpots = thin(line, PASSES_WITHIN_M * 1.5)
    .sort(byDistance)
    .slice(0, FAR_SPOTS);
  const places = await settlementsAround(context, farSpots, PASSES_WITHIN_M);
  const isLesser = ({ kind }: Place): number => Number(kind === 'district');
  return places
    .filter(place => nearestSpot(line, place).offLineM <= PASSES_WITHIN_M)
    .sort((a, b) => isLesser(a) - isLesser(b) || byDistance(a, b))
    .map(({ label, lat, lng }) => ({
      name: label.replace(/, .*/, ''),
      lat,
      lng,
    }));
}

function directionOf(start: LatLng, towards: LatLng): CompassPoint {
  const count = COMPASS_POINTS.length;
  const nearest = Math.round((bearingBetween(start, towards) / 360) * count);
  return COMPASS_POINTS[nearest % count] ?? 'north';
}

/** Where the map names no place, the longest road stands in. */
export async function nameLoop(
  context: TaskContext,
  start: LatLng,
  { polyline, steps }: RoutePlan,
  taken: LoopName[]
): Promise<LoopName> {
  const line = decodeLine(polyline);
  const middle = centreOf(boundsOf(line));
  const roads = steps
    .toSorted((a, b) => b.distanceM - a.distanceM)
    .flatMap(step => (step.followedBy ?? step).roadName ?? [])
    .map(name => ({ name, ...middle }));
  const landmark = [
    ...(await placesPassed(context, start, line)),
    ...roads,
  ].find(({ name }) => taken.every(other => other.via !== name));
  const via = landmark?.name ?? null;
  const direction = directionOf(start, landmark ?? middle);
  const heading = direction
    .replace(/[A-Z]/, letter => `-${letter.toLowerCase()}`)
    .replace(/^./, letter => letter.toUpperCase());
  return { direction, via, name: via ? `${heading} by ${via}` : heading };
}
