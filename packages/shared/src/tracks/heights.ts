// A track's climb: from the terrain where we have it, else the phone's heights.

import { totalClimb } from '../geometry/climb';
import type { Sample } from './contracts';

const SMOOTHING_REACH = 3;

export interface SampleOnTerrain extends Sample {
  terrainM: number | null;
}

/** A centred mean that narrows at the ends, so a steady slope keeps its height. */
function smooth(heights: number[]): number[] {
  return heights.map((_, index) => {
    const reach = Math.min(SMOOTHING_REACH, index, heights.length - 1 - index);
    const around = heights.slice(index - reach, index + reach + 1);
    return around.reduce((sum, height) => sum + height) / around.length;
  });
}

/** The two sources differ by tens of metres, so a change of source is no rise. */
export function lineClimb(line: SampleOnTerrain[]): number {
  const stretches: { isTerrain: boolean; heights: number[] }[] = [];
  for (const { terrainM, ele } of line) {
    const height = terrainM ?? ele;
    if (height === undefined) continue;
    const isTerrain = terrainM !== null;
    const stretch = stretches.at(-1);
    if (stretch?.isTerrain === isTerrain) stretch.heights.push(height);
    else stretches.push({ isTerrain, heights: [height] });
  }
  return stretches
    .map(({ isTerrain, heights }) => (isTerrain ? heights : smooth(heights)))
    .reduce((sum, heights) => sum + totalClimb(heights), 0);
}
