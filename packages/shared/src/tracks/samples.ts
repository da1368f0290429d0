// From samples as they arrived to the track that its owner, or others, see.

import { splitWhere } from '../common/splitWhere';
import { SECOND_MS } from '../common/time';
import { isInsideZone, type Circle } from '../safety/zones';
import type { Sample } from './contracts';
import {
  filterFix,
  NEW_FIX_FILTER,
  unconfirmedFixes,
  type FixFilter,
} from './fixes';
import { isRepeat, isUnbroken, segmentOf, wasFrozen } from './steps';

/** Ties are broken by content, so that the order of arrival never matters. */
function byTime(a: Sample, b: Sample): number {
  return (
    a.t - b.t ||
    Number(b.hidden) - Number(a.hidden) ||
    (a.accuracyM ?? 0) - (b.accuracyM ?? 0) ||
    a.lat - b.lat ||
    a.lng - b.lng
  );
}

/** The first sample of each second, in order of time. */
export function thinSamples(samples: Sample[]): Sample[] {
  let nextSecond = -Infinity;
  return [...samples].sort(byTime).filter(({ t }) => {
    if (t < nextSecond) return false;
    nextSecond = (Math.floor(t / SECOND_MS) + 1) * SECOND_MS;
    return true;
  });
}

function withoutFrozenFixes(samples: Sample[]): Sample[] {
  const kept: Sample[] = [];
  let firstHere = 0;
  for (const sample of samples) {
    const [first, last] = [kept[firstHere], kept.at(-1)];
    if (first && last && !isRepeat(last, sample)) {
      if (wasFrozen(first, last, sample)) kept.length = firstHere + 1;
      firstHere = kept.length;
    }
    kept.push(sample);
  }
  return kept;
}

/** The samples in order of time, thinned and without bad fixes. */
export function cleanSamples(samples: Sample[], now: number): Sample[] {
  const good: Sample[] = [];
  let filter: FixFilter<Sample> = NEW_FIX_FILTER;
  for (const sample of thinSamples(samples)) {
    const step = filterFix<Sample>(filter, sample, now);
    good.push(...step.confirmed);
    filter = step.filter;
  }
  return withoutFrozenFixes(good.concat(unconfirmedFixes(filter)));
}

/** Each piece begins a higher segment, so that no line and no total joins two. */
export function asSeparateSegments(pieces: Sample[][]): Sample[] {
  const samples: Sample[] = [];
  for (const piece of pieces) {
    const [before, first] = [samples.at(-1), piece[0]];
    const rise = before && first ? segmentOf(before) + 1 - segmentOf(first) : 0;
    for (const sample of piece) {
      samples.push(
        rise > 0 ? { ...sample, segment: segmentOf(sample) + rise } : sample
      );
    }
  }
  return samples;
}

/** What others get of a clean track. Nothing crosses a hidden stretch. */
export function visibleSamples(samples: Sample[], zones: Circle[]): Sample[] {
  const pieces: Sample[][] = [[]];
  for (const sample of samples) {
    if (sample.hidden || isInsideZone(sample, zones)) pieces.push([]);
    else pieces.at(-1)?.push(sample);
  }
  return asSeparateSegments(pieces);
}

/** A clean track as the separate lines to draw. A line may be a single point. */
export function trackLines<Point extends Sample>(samples: Point[]): Point[][] {
  return splitWhere(samples, (from, to) => !isUnbroken(from, to));
}
