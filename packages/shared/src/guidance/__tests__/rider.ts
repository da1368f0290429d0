// Drawn roads with turns, and one rider who is guided along them.

import {
  guidanceOf,
  guideAlong,
  NEW_GUIDE,
  takeDetour,
  updateGuide,
  type Guide,
} from '..';
import {
  bearingBetween,
  degreesTurned,
  encodeLine,
  metresBetween,
  pointBetween,
  type LatLng,
} from '../../geometry';
import { planDetour, startLiveGroup, type FindWays } from '../../live';
import { place, roadThrough } from '../../live/__tests__/roads';
import type { Manoeuvre, RouteStep } from '../../routes';
import { START } from '../../tracks/__tests__/line';

export function stepAt(alongM: number, manoeuvre: Manoeuvre): RouteStep {
  return { manoeuvre, alongM, distanceM: 0, instruction: '', roadName: null };
}

/** A turn at each corner, and a café if its place is given. */
export function roadWithTurns(corners: number[][], cafeM?: number) {
  const { points, distances, lengthM } = roadThrough(corners).route;
  const turns = points.slice(1, -1).map((corner, index) => {
    const degrees = degreesTurned(
      bearingBetween(points[index]!, corner),
      bearingBetween(corner, points[index + 2]!)
    );
    const alongM = Math.round(distances[index + 1]!);
    return stepAt(alongM, degrees > 0 ? 'right' : 'left');
  });
  const stop = { poiId: 'cafe', name: 'The Mill' };
  const stops = cafeM ? [{ ...stepAt(cafeM, 'stop'), stop }] : [];
  const steps = [stepAt(0, 'start'), stepAt(Math.round(lengthM), 'arrive')]
    .concat(turns, stops)
    .sort((a, b) => a.alongM - b.alongM);
  return roadThrough(corners, steps);
}

/** A square of 12 km, ridden clockwise, with a café at km 7.5. */
export const CAFE_LOOP = roadWithTurns(
  [
    [0, 0],
    [0, 3000],
    [3000, 3000],
    [3000, 0],
    [0, 0],
  ],
  7500
);

/** A country where a straight road leads from anywhere to anywhere. */
export const straightWays: FindWays = async ({ from, targets }) =>
  targets.map(target => {
    const distanceM = Math.round(metresBetween(from, target));
    const steps = [stepAt(0, 'start'), stepAt(distanceM, 'arrive')];
    return { polyline: encodeLine([from, target]), steps, distanceM };
  });

export const noWays: FindWays = async () => [];

export function riderOn(road = CAFE_LOOP, fromM = 0) {
  let now = START;
  let guide = guideAlong(NEW_GUIDE, road.route);
  let alongM = fromM;
  const listeners: (() => void)[] = [];

  function wait(seconds: number) {
    now += seconds * 1000;
    listeners.forEach(listener => listener());
  }

  function fixAt(point: LatLng, speedKmh = 25) {
    now += 1000;
    guide = updateGuide(guide, { ...point, t: now, speedKmh }, now);
    wait(0);
  }

  fixAt(road.at(fromM), 0);
  return {
    fixAt,
    wait,
    now: () => now,
    alongM: () => alongM,
    guide: () => guide,
    change: (change: (before: Guide) => Guide) => (guide = change(guide)),
    guidance: () => guidanceOf(guide, now)!,
    onSecond: (listener: () => void) => listeners.push(listener),
    /** Along the route, either way. */
    rideTo(toM: number, kmh = 25) {
      while (alongM !== toM) {
        const stepM = Math.min(kmh / 3.6, Math.abs(toM - alongM));
        alongM += Math.sign(toM - alongM) * stepM;
        fixAt(road.at(alongM), kmh);
      }
    },
    /** In a straight line, to so many metres east and north. */
    cutTo(eastM: number, northM: number, kmh = 25) {
      const [from, to] = [guide.motion!.fix, place(eastM, northM)];
      const seconds = Math.ceil(metresBetween(from, to) / (kmh / 3.6));
      for (let second = 1; second <= seconds; second += 1) {
        fixAt(pointBetween(from, to, second / seconds), kmh);
      }
    },
    async takeMeTo(
      destination,
      { findWays = straightWays, group = startLiveGroup('me', road.route) } = {}
    ) {
      const facts = { guide, group, myKmh: 25, band: null, findWays };
      const at = group.located.values().next().value?.heardAt ?? now;
      const plan = await planDetour(destination, facts, at);
      if (plan) guide = takeDetour(guide, plan, now);
      return plan!;
    },
  };
}
