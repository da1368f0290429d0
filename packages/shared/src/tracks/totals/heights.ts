// A track's heights: from the terrain where we have it, else the phone's.

import { roundTo } from '../../common/rounding';
import { totalClimb } from '../../geometry/climb';
import { indexAlong } from '../../geometry/lines';

const SMOOTHING_REACH = 3;
const PROFILE_INTERVALS = 200;

export interface HeightReading {
  alongM: number;
  terrainM: number | null;
  ele?: number;
}

/** An unbroken part of a track whose heights come from one source. */
export interface HeightRun {
  isTerrain: boolean;
  distances: number[];
  heights: number[];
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
export function heightRuns(line: HeightReading[]): HeightRun[] {
  const runs: HeightRun[] = [];
  for (const { alongM, terrainM, ele } of line) {
    const height = terrainM ?? ele;
    if (height === undefined) continue;
    const isTerrain = terrainM !== null;
    const run = runs.at(-1);
    if (run?.isTerrain === isTerrain) {
      run.distances.push(alongM);
      run.heights.push(height);
    } else {
      runs.push({ isTerrain, distances: [alongM], heights: [height] });
    }
  }
  return runs.map(run =>
    run.isTerrain ? run : { ...run, heights: smooth(run.heights) }
  );
}

export function climbOf(runs: HeightRun[]): number | null {
  if (runs.length === 0) return null;
  return runs.reduce((sum, { heights }) => sum + totalClimb(heights), 0);
}

/** Heights at even distances along a track of this length. */
export function evenHeights(runs: HeightRun[], lengthM: number): number[] {
  if (runs.length === 0 || lengthM === 0) return [];
  const distances = runs.flatMap(run => run.distances);
  const heights = runs.flatMap(run => run.heights);
  return Array.from({ length: PROFILE_INTERVALS + 1 }, (_, step) => {
    const index = indexAlong(distances, (lengthM * step) / PROFILE_INTERVALS);
    return roundTo(heights[index] ?? 0, 1);
  });
}
