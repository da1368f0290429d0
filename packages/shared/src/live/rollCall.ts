// A regroup point's roll call: who is there, and when the rest are due.

import { metresBetween, type LatLng } from '../geometry/distance';
import type { LiveGroup } from './liveGroup';
import { secondsToRide } from './motion';
import { passesNear } from './preparedRoute';
import { isSilent } from './trackedRider';

const HERE_WITHIN_M = 75;
/** A group that overshoots a point by less than this is still gathering at it. */
const OVERSHOOT_M = 300;

export interface RegroupSpot extends LatLng {
  id: string;
}

export interface RollCall {
  pointId: string;
  /** Its place on the route, if it and the group are on one. */
  alongM: number | null;
  /** Everyone who has not finished. */
  total: number;
  here: string[];
  /** The soonest first. */
  due: { userId: string; inSeconds: number }[];
  passed: string[];
  /** Silent, not sharing, or standing somewhere else. */
  unknown: string[];
  lastDueSeconds: number | null;
}

/** Where the route passes the point more than once, the group's next pass counts. */
function placeOnRoute(
  { route, standings }: LiveGroup,
  point: LatLng
): number | null {
  if (!route || !standings.areOnRoute) return null;
  const passes = passesNear(route, point);
  const next = passes.find(
    pass => pass.alongM >= standings.medianM - OVERSHOOT_M
  );
  return (next ?? passes.at(-1))?.alongM ?? null;
}

export function rollCallAt(
  group: LiveGroup,
  point: RegroupSpot,
  now: number
): RollCall {
  const alongM = placeOnRoute(group, point);
  const expected = [...group.riders.values()].filter(
    ({ latest }) => latest.status !== 'finished'
  );
  const here: string[] = [];
  const due: RollCall['due'] = [];
  const passed: string[] = [];
  const unknown: string[] = [];

  for (const rider of expected) {
    const { userId, status } = rider.latest;
    if (!rider.motion || (userId !== group.myId && isSilent(rider, now))) {
      unknown.push(userId);
      continue;
    }
    const straightM = metresBetween(rider.motion.fix, point);
    const standing = group.standings.byRider.get(userId);
    const toGoM =
      alongM !== null && standing ? alongM - standing.placeM : straightM;
    if (straightM <= HERE_WITHIN_M) here.push(userId);
    else if (toGoM < 0) passed.push(userId);
    else if (status !== 'riding') unknown.push(userId);
    else
      due.push({
        userId,
        inSeconds: secondsToRide(rider.motion, Math.max(toGoM, straightM)),
      });
  }

  due.sort((a, b) => a.inSeconds - b.inSeconds);
  const lastDueSeconds = due.at(-1)?.inSeconds ?? null;
  return {
    pointId: point.id,
    alongM,
    total: expected.length,
    here,
    due,
    passed,
    unknown,
    lastDueSeconds,
  };
}
