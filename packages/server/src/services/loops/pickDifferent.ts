// Picks loops that are good, and also unlike each other.

import { sharedM, type Footprint } from './footprint';
import type { Sketch } from './sketchLoops';

/** Shares of a loop's roads that another uses too. */
const DIFFERENT = 0.35;
const THE_SAME = 0.8;
const LIKENESS_WEIGHT = 1.2;
const SAME_CAFE_FLAW = 0.3;

function likenessOf({ footprints }: Sketch, others: Footprint[]): number {
  let commonM = 0;
  let wholeM = 0;
  for (const footprint of footprints) {
    commonM += Math.min(sharedM(footprint, others), footprint.tally.distanceM);
    wholeM += footprint.tally.distanceM;
  }
  return commonM / wholeM;
}

/** On a small map, the same loops again are better than none. */
export function withoutSeen<Choice extends Sketch>(
  sketches: Choice[],
  seen: Footprint[]
): Choice[] {
  const unseen = sketches.filter(sketch =>
    seen.every(line => likenessOf(sketch, [line]) <= THE_SAME)
  );
  return unseen.length > 0 ? unseen : sketches;
}

function scoreBeside(sketch: Sketch, others: Sketch[]): number {
  return others.reduce((score, other) => {
    const likeness = likenessOf(sketch, other.footprints);
    if (likeness > THE_SAME) return Infinity;
    const sharesCafe = sketch.cafe && sketch.cafe === other.cafe;
    return (
      score +
      LIKENESS_WEIGHT * Math.max(0, likeness - DIFFERENT) +
      (sharesCafe ? SAME_CAFE_FLAW : 0)
    );
  }, sketch.score);
}

/** The best, then the best that is unlike it, and so on. */
export function pickDifferent<Choice extends Sketch>(
  sketches: Choice[],
  count: number,
  unlike: Sketch[] = []
): Choice[] {
  const picked: Choice[] = [];
  while (picked.length < count) {
    const others = [...unlike, ...picked];
    const [best] = sketches
      .map(sketch => ({ sketch, score: scoreBeside(sketch, others) }))
      .filter(({ score }) => score < Infinity)
      .sort((a, b) => a.score - b.score);
    if (!best) break;
    picked.push(best.sketch);
  }
  return picked;
}
