// The Quiet ways between neighbouring corners, from which loops are put together.

import {
  metresBetween,
  pointBetween,
  type LatLng,
  type RoutePlan,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import type { Corner } from './corners';
import { footprintOf, type Footprint, type Footstep } from './footprint';

/** More than other corners get, since every loop needs two good ones. */
const LINKS_FROM_START = 6;

export interface Link {
  from: Corner;
  to: Corner;
  /** The same for both directions. */
  footprint: Footprint;
  /** In the order in which they are ridden. */
  steps: Footstep[];
  /** Where on the link each square is left for the last time. */
  exits: Map<number, number>;
}

export function takesFerry({ notes }: RoutePlan): boolean {
  return notes.some(({ kind }) => kind === 'ferry');
}

/** Two corners are neighbours if no third lies in the circle between them. */
function areNeighbours(a: Corner, b: Corner, corners: Corner[]): boolean {
  const middle = pointBetween(a, b, 0.5);
  const radiusM = metresBetween(a, b) / 2;
  return corners.every(
    other =>
      other === a || other === b || metresBetween(middle, other) > radiusM
  );
}

function pairsAmong(start: Corner, corners: Corner[]): [Corner, Corner][] {
  const nearStart = corners
    .toSorted((a, b) => metresBetween(start, a) - metresBetween(start, b))
    .slice(1, 1 + LINKS_FROM_START);
  return corners.flatMap((a, index) =>
    corners
      .slice(index + 1)
      .filter(
        b =>
          (a === start && nearStart.includes(b)) || areNeighbours(a, b, corners)
      )
      .map((b): [Corner, Corner] => [a, b])
  );
}

function toLink(
  from: Corner,
  to: Corner,
  footprint: Footprint,
  steps: Footstep[]
): Link {
  const exits = new Map(steps.map(({ square, alongM }) => [square, alongM]));
  return { from, to, footprint, steps, exits };
}

/** Each pair is routed one way only. The way back is taken to be the same. */
export async function linkCorners(
  { askMaps }: TaskContext,
  start: Corner,
  corners: Corner[],
  gridOrigin: LatLng
): Promise<Link[]> {
  const pairs = pairsAmong(start, corners);
  const plans = await askMaps(
    'planEach',
    pairs.map(pair => ({
      waypoints: pair.map(({ lat, lng }): LatLng => ({ lat, lng })),
      roads: 'quiet' as const,
    }))
  );
  return pairs.flatMap(([a, b], index) => {
    const plan = plans[index];
    if (!plan || takesFerry(plan)) return [];
    const footprint = footprintOf(plan, gridOrigin);
    const back = footprint.steps
      .map(step => ({ ...step, alongM: plan.distanceM - step.alongM }))
      .reverse();
    return [
      toLink(a, b, footprint, footprint.steps),
      toLink(b, a, footprint, back),
    ];
  });
}
