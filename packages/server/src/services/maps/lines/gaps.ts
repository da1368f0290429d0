// A gap is one straight of an imported line that nobody rides, as by train.

import { indexAlong, type NewRoute, type Span } from '@softpedal/shared';

/** Pieces of a line that lie this close are joined, with no gap. */
export const JOIN_WITHIN_M = 500;

function indexBefore(gap: Span, distances: number[]): number {
  return indexAlong(distances, (gap.fromM + gap.toM) / 2);
}

/** A note only points at its gap. The figures are those of the line itself. */
export function gapsNoted(
  distances: number[],
  notes: NewRoute['notes'] = []
): Span[] {
  const indexes = notes
    .filter(({ kind }) => kind === 'gap')
    .map(note => indexAlong(distances, note.alongM + note.distanceM / 2));
  return [...new Set(indexes)]
    .sort((a, b) => a - b)
    .flatMap(index => {
      const [fromM = 0, toM = fromM] = distances.slice(index, index + 2);
      return toM - fromM > JOIN_WITHIN_M ? { fromM, toM } : [];
    });
}

/** Cuts a list that has one value for each point of the line. */
export function splitAtGaps<Value>(
  values: Value[],
  distances: number[],
  gaps: Span[]
): Value[][] {
  const starts = [0, ...gaps.map(gap => indexBefore(gap, distances) + 1)];
  return starts.map((start, index) => values.slice(start, starts[index + 1]));
}
