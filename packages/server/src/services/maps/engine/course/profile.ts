// The height of the road at each point of a line.

import { indexAlong, roundTo } from '@softpedal/shared';
import type { Heights } from '../../lines/points';
import type { Stretch } from './stretches';

/** A point this near the end of a tunnel or bridge is that end. */
const PORTAL_M = 3;

/** The terrain says nothing of a road that runs under or over it. */
function onlyOnGround(
  heights: Heights,
  distances: number[],
  stretches: Stretch[]
): Heights {
  const known = [...heights];
  for (const { kind, fromM, toM } of stretches) {
    if (kind !== 'level') continue;
    const first = indexAlong(distances, fromM + PORTAL_M) + 1;
    known.fill(null, first, indexAlong(distances, toM - PORTAL_M) + 1);
  }
  return known;
}

/** An unknown height lies on the straight between its known neighbours. */
function fillUnknown(heights: Heights, distances: number[]): number[] {
  const known = heights.filter(height => height !== null);
  const knownAt = distances.filter((_, index) => heights[index] !== null);
  return distances.map((alongM, index) => {
    const height = heights[index];
    if (typeof height === 'number') return height;
    const before = indexAlong(knownAt, alongM);
    const [from = 0, to = from] = known.slice(before, before + 2);
    const [fromM = 0, toM = Infinity] = knownAt.slice(before, before + 2);
    const share = alongM > fromM ? (alongM - fromM) / (toM - fromM) : 0;
    return from + (to - from) * share;
  });
}

/** To a tenth of a metre. */
export function profileOf(
  heights: Heights,
  distances: number[],
  stretches: Stretch[]
): number[] {
  const onGround = onlyOnGround(heights, distances, stretches);
  return fillUnknown(onGround, distances).map(height => roundTo(height, 1));
}
