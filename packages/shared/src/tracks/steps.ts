// What lies between one sample of a track and the next.

import type { Sample } from './contracts';
import { isReachable } from './fixes';

export function segmentOf({ segment = 0 }: Sample): number {
  return segment;
}

export function isSameSegment(from: Sample, to: Sample): boolean {
  return segmentOf(from) === segmentOf(to);
}

/** False across a pause, a hidden stretch or a jump that nobody could ride. */
export function isUnbroken(from: Sample, to: Sample): boolean {
  return isSameSegment(from, to) && isReachable(from, to);
}

export function isRepeat(from: Sample, to: Sample): boolean {
  return from.lat === to.lat && from.lng === to.lng && isSameSegment(from, to);
}

/**
 * In a tunnel some phones repeat their last fix and then jump. Such repeats
 * were no stop: the rider went on from the first of them.
 */
export function wasFrozen(first: Sample, last: Sample, next: Sample): boolean {
  return first !== last && !isUnbroken(last, next) && isUnbroken(first, next);
}
