// Mends what devices get wrong in a run of points: strays, hops and zero heights.

import {
  isHop,
  isReachable,
  metresBetween,
  splitWhere,
} from '@softpedal/shared';
import { JOIN_WITHIN_M } from '../maps/lines/gaps';
import type { FilePoint, Piece } from './read/contents';

/** A step that is this many times the usual one is a jump. */
const JUMP_TIMES_USUAL = 10;
const MOST_STRAYS_IN_A_ROW = 4;
/** The way past a stray is shorter than this share of the way to it. */
const BYPASS_SHARE = 0.2;
/** No road runs this far without a bend, whatever the times say. */
const LONGEST_STRAIGHT_M = 10_000;
const STEEPEST_SHORE = 0.1;
const HEIGHT_NOISE_M = 3;

function shortestJumpM(points: Piece): number {
  const steps = Float64Array.from(points, (point, index) =>
    metresBetween(points[index - 1] ?? point, point)
  );
  const usualM = steps.sort()[Math.floor(steps.length / 2)] ?? 0;
  return Math.max(JOIN_WITHIN_M, usualM * JUMP_TIMES_USUAL);
}

function isTooFast(from?: FilePoint, to?: FilePoint): boolean {
  if (!from?.t || !to?.t) return false;
  return !isReachable({ ...from, t: from.t }, { ...to, t: to.t });
}

function isStray(run: Piece, before?: FilePoint, after?: FilePoint): boolean {
  const [first] = run;
  if (!first || run.length > MOST_STRAYS_IN_A_ROW) return false;
  if (!before || !after)
    return isTooFast(before, first) || isTooFast(run.at(-1), after);
  const bypassM = metresBetween(before, after);
  // A planned way out and back, as along a pier, returns to the very same point.
  if (bypassM === 0 && !first.t) return false;
  return bypassM < metresBetween(before, first) * BYPASS_SHARE;
}

function withoutStrays(points: Piece, jumpM: number): Piece {
  const runs = splitWhere(
    points,
    (from, to) => metresBetween(from, to) > jumpM
  );
  const kept: Piece[] = [];
  for (const [index, run] of runs.entries()) {
    const before = kept.at(-1)?.at(-1);
    if (!isStray(run, before, runs[index + 1]?.[0])) kept.push(run);
  }
  return kept.flat();
}

function isGap(from: FilePoint, to: FilePoint, jumpM: number): boolean {
  const stepM = metresBetween(from, to);
  const silenceMs = from.t && to.t ? to.t - from.t : 0;
  return isHop(stepM, silenceMs) || stepM > Math.max(jumpM, LONGEST_STRAIGHT_M);
}

function isCliff(from?: FilePoint, to?: FilePoint): boolean {
  if (!from || !to) return false;
  const riseM = Math.abs((to.ele ?? 0) - (from.ele ?? 0));
  return riseM > HEIGHT_NOISE_M + metresBetween(from, to) * STEEPEST_SHORE;
}

/** Many writers put 0 for "not known". A road reaches the sea's level gently. */
export function withoutFalseZeros(points: Piece): Piece {
  const runs = splitWhere(
    points,
    (from, to) => (from.ele === 0) !== (to.ele === 0)
  );
  return runs.flatMap((run, index) => {
    const isFalse =
      run[0]?.ele === 0 &&
      (runs.length === 1 ||
        isCliff(runs[index - 1]?.at(-1), run[0]) ||
        isCliff(run.at(-1), runs[index + 1]?.[0]));
    return isFalse ? run.map(point => ({ ...point, ele: undefined })) : run;
  });
}

/** It falls into several pieces where the rider was carried. */
export function cleanPiece(points: Piece): Piece[] {
  const jumpM = shortestJumpM(points);
  const clean = withoutFalseZeros(withoutStrays(points, jumpM));
  return splitWhere(clean, (from, to) => isGap(from, to, jumpM)).filter(
    piece => piece.length > 1
  );
}
