// Twelve riders on a road, second by second. They follow a pace-setter that
// climbs, descends, slows for turns, and stops at lights and at the café.

import {
  moveBy,
  pointAlong,
  type LatLng,
  type PreparedRoute,
  type Signal,
} from '../../src';
import type { Random, Reading } from './noise';

export const RIDER_NAMES = [
  'Helen',
  'Tom',
  'Ana',
  'Ben',
  'Maya',
  'Cy',
  'Dee',
  'Ed',
  'Flo',
  'Gus',
  'Ivy',
  'Raj',
] as const;
export type RiderName = (typeof RIDER_NAMES)[number];

const WHEEL_TO_WHEEL_M = 5;
const CHASING = 1.15;
const JUNCTION = { withinM: 25, kmh: 18 };
const GATHERING_SECONDS = 120;
const CAFE_SECONDS = 25 * 60;
const CAFE_TABLES = { eastM: 45, northM: 45 };
const WALK_SECONDS = 60;
const LIGHTS = 6;

export interface SimulatedRider {
  name: RiderName;
  backM: number;
  alongM: number;
  kmh: number;
  ridingSeconds: number;
  /** Not yet started, or finished. */
  isAbsent: boolean;
  standsUntil: number;
  signal?: Signal;
  /** A road of their own, which they ride in place of the route. */
  ownRoad: { line: PreparedRoute; alongM: number } | null;
}

export interface Peloton {
  riders: Record<RiderName, SimulatedRider>;
  headM(): number;
  /** `isWaiting`: the front has pulled over for somebody. */
  advance(second: number, isWaiting: boolean): void;
  truthOf(rider: SimulatedRider): Reading;
}

export function pointOn(line: PreparedRoute, alongM: number): LatLng {
  return pointAlong(line.points, line.distances, alongM);
}

function newRider(name: RiderName, place: number): SimulatedRider {
  return {
    name,
    backM: place * WHEEL_TO_WHEEL_M,
    alongM: 0,
    kmh: 0,
    ridingSeconds: 0,
    isAbsent: false,
    standsUntil: 0,
    ownRoad: null,
  };
}

export function createPeloton(route: PreparedRoute, random: Random): Peloton {
  const riders = RIDER_NAMES.map(newRider);
  const hillsFromM = random() * 10_000;
  const cafe = { atM: route.stops[0]?.alongM ?? Infinity, left: CAFE_SECONDS };
  const lights = Array.from({ length: LIGHTS }, () => ({
    atM: random() * route.lengthM,
    left: Math.round(30 + random() * 60),
  }));
  const halts = [{ atM: 0, left: GATHERING_SECONDS }, cafe, ...lights];
  let headM = 0;

  /** From 16 km/h uphill to 36 km/h down. */
  function kmhAt(alongM: number): number {
    const kmh = 26 + 10 * Math.sin((hillsFromM + alongM) / 900);
    const isAtJunction = route.steps.some(
      step => Math.abs(step.alongM - alongM) < JUNCTION.withinM
    );
    return isAtJunction ? Math.min(kmh, JUNCTION.kmh) : kmh;
  }

  function metresRidden(rider: SimulatedRider, second: number): number {
    const { alongM, backM, ownRoad } = rider;
    if (rider.isAbsent || second < rider.standsUntil) return 0;
    if (ownRoad)
      return Math.min(22 / 3.6, ownRoad.line.lengthM - ownRoad.alongM);
    const toWheelM = Math.min(headM - backM, route.lengthM) - alongM;
    return Math.max(0, Math.min(toWheelM, (CHASING * kmhAt(alongM)) / 3.6));
  }

  return {
    riders: Object.fromEntries(
      riders.map(rider => [rider.name, rider])
    ) as Peloton['riders'],
    headM: () => headM,
    advance(second, isWaiting) {
      const halt = halts.find(({ atM, left }) => left > 0 && headM >= atM);
      if (halt) halt.left -= 1;
      else if (!isWaiting) headM += kmhAt(headM) / 3.6;
      for (const rider of riders) {
        const metres = metresRidden(rider, second);
        (rider.ownRoad ?? rider).alongM += metres;
        rider.kmh = metres * 3.6;
        if (metres > 0.5) rider.ridingSeconds += 1;
      }
    },
    truthOf({ alongM, kmh, ownRoad }) {
      const point = pointOn(ownRoad?.line ?? route, ownRoad?.alongM ?? alongM);
      if (kmh > 0 || Math.abs(alongM - cafe.atM) > 100) {
        return { ...point, speedKmh: kmh };
      }
      const seated = Math.min(cafe.left, CAFE_SECONDS - cafe.left);
      const share = Math.min(1, seated / WALK_SECONDS);
      const { eastM, northM } = CAFE_TABLES;
      return {
        ...moveBy(point, { eastM: eastM * share, northM: northM * share }),
        speedKmh: share < 1 ? 3.8 : 0,
      };
    },
  };
}
