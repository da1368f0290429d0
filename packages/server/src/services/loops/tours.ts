// A tour is a chain of links from the start. Where one link leaves a corner the
// way that the last one came, the tour cuts that corner short.

import { offsetBetween, type LatLng, type Waypoint } from '@softpedal/shared';
import type { StopRow } from '../stops/stops';
import { sharedM } from './footprint';
import type { Link } from './links';
import type { Tally } from './wish';

/** Less of a link than this is not worth a waypoint at each end. */
const SHORTEST_PART_M = 200;
/** Passing a corner again is as dull as riding this far twice. */
const SECOND_VISIT_M = 1500;

/** How a tour gets from one link onto the next. */
export interface Joint {
  next: Link;
  waypoint: Waypoint;
  cafe?: StopRow;
  /** What is left out of the link before, and of the next. */
  cutBeforeM: number;
  cutNextM: number;
  repeatedM: number;
}

export interface Tour {
  links: Link[];
  last: Link;
  /** How much of the last link is ridden. */
  lastM: number;
  /** Without the start and the end. */
  waypoints: Waypoint[];
  tally: Tally;
  stop?: { cafe: StopRow; ridden: Tally };
}

/** Passing the corner by and, if it is a café, stopping there. */
export function jointsBetween(before: Link, next: Link): Joint[] {
  const { lat, lng, cafe } = before.to;
  const parting = before.steps.find(({ square }) => next.exits.has(square));
  if (!parting) return [];
  const passing = {
    next,
    waypoint: parting.point,
    cutBeforeM: before.footprint.tally.distanceM - parting.alongM,
    cutNextM: next.exits.get(parting.square) ?? 0,
    repeatedM: 0,
  };
  if (!cafe) return [passing];
  const stopping = {
    next,
    waypoint: { lat, lng, poiId: cafe.id },
    cafe,
    cutBeforeM: 0,
    cutNextM: 0,
    repeatedM: sharedM(next.footprint, [before.footprint]),
  };
  return [passing, stopping];
}

/** Adds so many metres of a link, or takes them off, as if it were all alike. */
function withPartOf(tally: Tally, link: Link, partM: number): Tally {
  const whole = link.footprint.tally;
  const share = partM / whole.distanceM;
  return {
    distanceM: tally.distanceM + partM,
    gainM: tally.gainM + share * whole.gainM,
    mainRoadM: tally.mainRoadM + share * whole.mainRoadM,
    roughM: tally.roughM + share * whole.roughM,
    repeatedM: tally.repeatedM,
  };
}

export function beginTour(link: Link): Tour {
  const { tally } = link.footprint;
  return {
    links: [link],
    last: link,
    lastM: tally.distanceM,
    waypoints: [],
    tally,
  };
}

export function visitsTo(corner: LatLng, { links }: Tour): number {
  return links.filter(link => link.to === corner).length;
}

/** Null if cutting the corner would leave nothing of the last link. */
export function extendTour(tour: Tour, joint: Joint): Tour | null {
  const { next, cafe, cutBeforeM, cutNextM } = joint;
  if (tour.lastM - cutBeforeM < SHORTEST_PART_M) return null;
  const lastM = next.footprint.tally.distanceM - cutNextM;
  const ridden = withPartOf(tour.tally, tour.last, -cutBeforeM);
  const tally = withPartOf(ridden, next, lastM);
  const earlier = tour.links.slice(0, -1).map(link => link.footprint);
  tally.repeatedM += joint.repeatedM + sharedM(next.footprint, earlier);
  tally.repeatedM += SECOND_VISIT_M * visitsTo(next.to, tour);
  return {
    links: [...tour.links, next],
    last: next,
    lastM,
    waypoints: [...tour.waypoints, joint.waypoint],
    tally,
    stop: cafe ? { cafe, ridden } : tour.stop,
  };
}

/** 1 for a circle, and near 0 for a sliver or a figure of eight. */
export function roundnessOf(
  start: LatLng,
  corners: LatLng[],
  lengthM: number
): number {
  let doubledArea = 0;
  let from = { eastM: 0, northM: 0 };
  for (const corner of corners) {
    const to = offsetBetween(start, corner);
    doubledArea += from.eastM * to.northM - from.northM * to.eastM;
    from = to;
  }
  return (2 * Math.PI * Math.abs(doubledArea)) / lengthM ** 2;
}
