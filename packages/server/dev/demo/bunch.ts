// Where each simulated rider is. They ride wheel to wheel until something
// befalls one, who chases back on once it is over.

import {
  bearingBetween,
  decodeLine,
  distancesAlong,
  moveBy,
  pointAlong,
  type LatLng,
} from '@softpedal/shared';
import type { DemoName } from './riders';
import { CLUB_KMH, metresIn } from './rides';

const WHEEL_TO_WHEEL_M = 2;
const CHASING_KMH = 42;
/** A rider who has turned off stops here, to look at the map. */
const FURTHEST_ASIDE_M = 500;

export interface BunchRider {
  name: DemoName;
  doing: 'riding' | 'standing' | 'straying';
  alongM: number;
  /** To the right of the route. */
  asideM: number;
  speedKmh: number;
}

export interface Bunch {
  /** From the front to the back. */
  riders: BunchRider[];
  advance(ms: number): void;
  positionOf(rider: BunchRider): LatLng;
  hasArrived(): boolean;
}

/** `placeM` is where on the route the rider belongs. */
function move(rider: BunchRider, placeM: number, ms: number): void {
  const { doing, alongM, asideM } = rider;
  const chaseM = metresIn(ms, CHASING_KMH);
  if (doing === 'straying') {
    rider.asideM = Math.min(FURTHEST_ASIDE_M, asideM + metresIn(ms, CLUB_KMH));
  } else if (doing === 'riding') {
    const backM = Math.min(asideM, chaseM);
    rider.asideM -= backM;
    rider.alongM = Math.min(placeM, alongM + chaseM - backM);
  }
  const movedM = rider.alongM - alongM + Math.abs(rider.asideM - asideM);
  rider.speedKmh = (CHASING_KMH * movedM) / chaseM;
}

export function createBunch(
  names: DemoName[],
  polyline: string,
  fromM: number
): Bunch {
  const points = decodeLine(polyline);
  const distances = distancesAlong(points);
  let frontM = fromM;
  const placeOf = (index: number): number => frontM - index * WHEEL_TO_WHEEL_M;
  const riders = names.map<BunchRider>((name, index) => ({
    name,
    doing: 'riding',
    alongM: placeOf(index),
    asideM: 0,
    speedKmh: CLUB_KMH,
  }));

  return {
    riders,
    hasArrived: () => frontM >= (distances.at(-1) ?? 0),
    advance(ms) {
      frontM += metresIn(ms, CLUB_KMH);
      riders.forEach((rider, index) => move(rider, placeOf(index), ms));
    },
    positionOf({ alongM, asideM }) {
      const onRoute = pointAlong(points, distances, alongM);
      const ahead = pointAlong(points, distances, alongM + FURTHEST_ASIDE_M);
      const heading = (bearingBetween(onRoute, ahead) * Math.PI) / 180;
      return moveBy(onRoute, {
        eastM: asideM * Math.cos(heading),
        northM: -asideM * Math.sin(heading),
      });
    },
  };
}
