// The first place ahead of the group that a rider can reach before it does.

import { metresBetween, type LatLng } from '../geometry/distance';
import { pointAlong } from '../geometry/lines';
import { secondsAt } from '../geometry/speed';
import { turnsOf } from '../routes/contracts';
import { MAX_WAY_TARGETS } from './contracts';
import { stopsAhead } from './outlook';
import type { PreparedRoute } from './preparedRoute';
import { spotAt, type RouteSpot, type WayToSpot } from './wayBack';

const SCAN_EVERY_M = 250;
const LEAST_LEAD_SECONDS = 60;

export interface Chase {
  /** The front of the main bunch. */
  group: { alongM: number; kmh: number };
  me: { point: LatLng; kmh: number };
}

export interface Meeting extends WayToSpot {
  /** How long before the group I would be there. */
  leadSeconds: number;
}

function leadAt({ group, me }: Chase, alongM: number, wayM: number): number {
  return secondsAt(group.kmh, alongM - group.alongM) - secondsAt(me.kmh, wayM);
}

/**
 * The places that a straight road would get me to in time. They end at the
 * group's next stop, since nobody knows when it will leave there.
 */
function placesInReach(route: PreparedRoute, chase: Chase): number[] {
  const { group, me } = chase;
  const lastM = stopsAhead(route, group.alongM)[0]?.alongM ?? route.lengthM;
  const places: number[] = [];
  for (let alongM = group.alongM; alongM < lastM; alongM += SCAN_EVERY_M) {
    const point = pointAlong(route.points, route.distances, alongM);
    const lead = leadAt(chase, alongM, metresBetween(me.point, point));
    if (lead >= LEAST_LEAD_SECONDS) places.push(alongM);
  }
  return places;
}

/** As many as one request takes, evenly spaced and ending with the last. */
function thinOut(places: number[]): number[] {
  const stride = Math.ceil(places.length / MAX_WAY_TARGETS);
  return places.filter(
    (_, index) => (places.length - 1 - index) % stride === 0
  );
}

/** A ferry keeps its own time, so a way with one promises nothing. */
function firstInTime(options: WayToSpot[], chase: Chase): Meeting | undefined {
  return options
    .filter(({ way }) =>
      way.steps.flatMap(turnsOf).every(turn => turn.manoeuvre !== 'ferry')
    )
    .map(({ spot, way }) => ({
      spot,
      way,
      leadSeconds: leadAt(chase, spot.alongM, way.distanceM),
    }))
    .find(({ leadSeconds }) => leadSeconds >= LEAST_LEAD_SECONDS);
}

/** Tries places far apart, and then those just before the first that works. */
export async function findMeeting(
  route: PreparedRoute,
  chase: Chase,
  waysTo: (spots: RouteSpot[]) => Promise<WayToSpot[]>
): Promise<Meeting | undefined> {
  async function firstOf(places: number[]): Promise<Meeting | undefined> {
    const spots = places.map(alongM => spotAt(route, alongM));
    return firstInTime(await waysTo(spots), chase);
  }

  const places = placesInReach(route, chase);
  const farApart = thinOut(places);
  const rough = await firstOf(farApart);
  if (!rough) return undefined;
  const isEarlier = (alongM: number): boolean =>
    spotAt(route, alongM).alongM < rough.spot.alongM;
  const failedM = farApart.filter(isEarlier).at(-1) ?? -1;
  const between = places.filter(
    alongM => alongM > failedM && isEarlier(alongM)
  );
  return (await firstOf(thinOut(between))) ?? rough;
}
