// Makes one course of legs that were routed apart. What lies along each leg is
// remembered, and the cues are read from the whole, as if it had no waypoints.

import {
  encodeLine,
  metresBetween,
  shiftSpan,
  type LatLng,
  type Turn,
} from '@softpedal/shared';
import { lengthOf } from '../../lines/length';
import { densify, roundToPolyline, type Heights } from '../../lines/points';
import type { Course } from '../course/course';
import { edgesUnder, type RiddenEdge } from '../course/edges';
import { stretchesOf, type Stretch } from '../course/stretches';
import { cuesAlong } from '../cues/cuesAlong';
import type { Valhalla } from '../valhalla/valhalla';
import { createMemory } from './memory';
import { turnsBack, type Leg } from './spurs';

/** A straight road has few points, and could pass over a hill between two. */
const HEIGHT_EVERY_M = 50;
/** Valhalla tells of a junction only if the line goes this far past it. */
const PAST_JUNCTION_M = 8;
const AT_WAYPOINT_M = 3;

interface SurveyedLeg {
  points: LatLng[];
  heights: Heights;
  edges: RiddenEdge[];
  stretches: Stretch[];
  lengthM: number;
}

type JoinedLegs = Course & { lengthM: number };

function firstMetresOf([start, ...rest]: LatLng[]): LatLng[] {
  if (!start) return [];
  const isPast = (point: LatLng): boolean =>
    metresBetween(start, point) >= PAST_JUNCTION_M;
  return rest.slice(0, rest.findIndex(isPast) + 1);
}

/** `beyond` leads on from the leg, so that a junction at its end is seen whole. */
async function surveyLeg(
  valhalla: Valhalla,
  line: LatLng[],
  beyond: LatLng[]
): Promise<SurveyedLeg> {
  const rounded = line.map(roundToPolyline);
  const points = densify(rounded, HEIGHT_EVERY_M);
  const [heights, traced] = await Promise.all([
    valhalla.heightsAt(points),
    edgesUnder(valhalla, [...line, ...beyond]),
  ]);
  const endM = lengthOf(rounded);
  const lengthM = lengthOf(points);
  const edges = traced.filter(({ fromM }) => fromM < endM - AT_WAYPOINT_M);
  const last = edges.at(-1);
  if (last && last.toM > endM + AT_WAYPOINT_M) last.branches = [];
  if (last) last.toM = lengthM;
  return { points, heights, edges, stretches: stretchesOf(edges), lengthM };
}

function join(legs: Leg[], surveyed: SurveyedLeg[]): JoinedLegs {
  const points: LatLng[] = [];
  const heights: Heights = [];
  const edges: RiddenEdge[] = [];
  const stretches: Stretch[] = [];
  const stops: Turn[] = [];
  let alongM = 0;
  surveyed.forEach((leg, index) => {
    // A leg starts on the point where the one before it ended.
    points.pop();
    heights.pop();
    for (const point of leg.points) points.push(point);
    for (const height of leg.heights) heights.push(height);
    for (const edge of leg.edges) edges.push(shiftSpan(edge, alongM));
    for (const part of leg.stretches) stretches.push(shiftSpan(part, alongM));
    alongM += leg.lengthM;
    const stop = legs[index]?.to.stop;
    if (stop) stops.push({ manoeuvre: 'stop', roadName: null, stop, alongM });
  });
  // At one place, the stop comes before the turn that leads on from it.
  const cues = [...stops, ...cuesAlong(edges)];
  return { points, heights, cues, stretches, lengthM: alongM };
}

export function createJoiner(
  valhalla: Valhalla
): (legs: Leg[]) => Promise<JoinedLegs> {
  const recall = createMemory<SurveyedLeg>(leg => leg.points.length);

  function survey(line: LatLng[], later: Leg[]): Promise<SurveyedLeg> {
    const next = later.find(leg => leg.points.length > 1)?.points ?? [];
    const beyond = turnsBack(line, next) ? [] : firstMetresOf(next);
    return recall(`${encodeLine(line)} ${encodeLine(beyond)}`, () =>
      surveyLeg(valhalla, line, beyond)
    );
  }

  return async legs => {
    const surveyed = await Promise.all(
      legs.map(({ points }, index) => survey(points, legs.slice(index + 1)))
    );
    return join(legs, surveyed);
  };
}
