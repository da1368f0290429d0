// Puts links together into many loops, without routing any. Tours grow one link
// at a time, and only the best few that end at each corner grow on.

import { metresBetween, type Waypoint } from '@softpedal/shared';
import type { StopRow } from '../stops/stops';
import { appealOf, stopAt } from './cafes';
import type { Corner } from './corners';
import type { Footprint } from './footprint';
import type { Link } from './links';
import {
  beginTour,
  extendTour,
  jointsBetween,
  roundnessOf,
  visitsTo,
  type Joint,
  type Tour,
} from './tours';
import {
  goesRound,
  loopScore,
  roadsScore,
  type Tally,
  type Wish,
} from './wish';

const TOURS_A_CORNER = 24;
const SKETCHES_A_CAFE = 50;
const ROUNDNESS_WEIGHT = 0.4;
/** A tour that cannot get home within this many times the length is given up. */
const LONGEST = 1.1;
/** Wider than the stop's true place, since the loop's length is not yet known. */
const STOP_SHARE = { from: 0.36, to: 0.72 };

/** A loop as far as it is known. */
export interface Sketch {
  waypoints: Waypoint[];
  footprints: Footprint[];
  cafe?: StopRow;
  tally: Tally;
  score: number;
}

interface ScoredTour {
  tour: Tour;
  score: number;
}

export function shapeScore(
  start: Corner,
  corners: Waypoint[],
  lengthM: number
): number {
  return -ROUNDNESS_WEIGHT * roundnessOf(start, corners, lengthM);
}

function bestOfEach(
  tours: ScoredTour[],
  groupOf: (tour: Tour) => unknown,
  count: number
): ScoredTour[] {
  const counts = new Map<unknown, number>();
  return tours
    .sort((a, b) => a.score - b.score)
    .filter(({ tour }) => {
      const group = groupOf(tour);
      const better = counts.get(group) ?? 0;
      counts.set(group, better + 1);
      return better < count;
    });
}

function mayTake(tour: Tour, { next, cafe }: Joint, aimM: number): boolean {
  // From a headland or up a valley, the way home has to pass a corner again.
  if (visitsTo(next.to, tour) > 1) return false;
  if (!cafe) return true;
  const share = tour.tally.distanceM / aimM;
  return !tour.stop && share >= STOP_SHARE.from && share <= STOP_SHARE.to;
}

function bestToEachCorner(tours: Tour[], start: Corner, wish: Wish): Tour[] {
  const aimM = wish.distanceM;
  const scored = tours.flatMap(tour => {
    const { last, waypoints, tally, stop } = tour;
    const leastM = tally.distanceM + metresBetween(last.to, start);
    const missedStop =
      wish.withStop && !stop && tally.distanceM > STOP_SHARE.to * aimM;
    if (missedStop || !goesRound(tally) || leastM > LONGEST * aimM) return [];
    const score =
      roadsScore(tally, wish) +
      shapeScore(start, [...waypoints, last.to], leastM);
    return [{ tour, score }];
  });
  // A stop costs a little, so tours that have made it compete among themselves.
  return [true, false].flatMap(hasStopped =>
    bestOfEach(
      scored.filter(({ tour }) => Boolean(tour.stop) === hasStopped),
      ({ last }) => last.to,
      TOURS_A_CORNER
    ).map(({ tour }) => tour)
  );
}

/** Reading a café's hours is slow, so only the best tours get that far. */
function toSketches(tours: Tour[], start: Corner, wish: Wish): Sketch[] {
  const scored = tours
    .filter(({ tally, stop }) => goesRound(tally) && (stop || !wish.withStop))
    .map(tour => ({
      tour,
      score:
        loopScore(tour.tally, wish) +
        shapeScore(start, tour.waypoints, tour.tally.distanceM),
    }));
  const halfwayOf = ({ stop, links }: Tour): unknown =>
    stop?.cafe ?? links[Math.floor(links.length / 2)]?.from;
  return bestOfEach(scored, halfwayOf, SKETCHES_A_CAFE).flatMap(
    ({ tour, score }): Sketch[] => {
      const { links, waypoints, tally, stop } = tour;
      const footprints = links.map(link => link.footprint);
      const sketch = { waypoints, footprints, tally, score };
      if (!stop) return [sketch];
      const { cafe, ridden } = stop;
      const visit = stopAt(cafe, ridden, tally.distanceM, wish);
      if (!visit) return [];
      return [
        { ...sketch, cafe, score: score - appealOf(cafe, visit.opening.state) },
      ];
    }
  );
}

export function sketchLoops(
  start: Corner,
  links: Link[],
  wish: Wish
): Sketch[] {
  const joints = new Map(
    links.map(before => [
      before,
      links
        .filter(next => next.from === before.to && next.to !== before.from)
        .flatMap(next => jointsBetween(before, next)),
    ])
  );
  const home: Tour[] = [];
  let tours = links.filter(link => link.from === start).map(beginTour);
  while (tours.length > 0) {
    const longer = tours.flatMap(tour =>
      (joints.get(tour.last) ?? [])
        .filter(joint => mayTake(tour, joint, wish.distanceM))
        .flatMap(joint => extendTour(tour, joint) ?? [])
    );
    home.push(...longer.filter(tour => tour.last.to === start));
    const away = longer.filter(tour => tour.last.to !== start);
    tours = bestToEachCorner(away, start, wish);
  }
  return toSketches(home, start, wish);
}
