// "Take me to": turns a destination into a detour, with ways from the server.

import type { LatLng } from '../geometry/distance';
import { pointAlong } from '../geometry/lines';
import type { Way, WaysRequest } from '../guidance/contracts';
import type { Destination, Detour, Guide } from '../guidance/guide';
import { findMeeting } from '../guidance/meeting';
import type { Motion } from '../guidance/motion';
import { paceSoFarKmh, stopsAhead } from '../guidance/outlook';
import type { PreparedRoute } from '../guidance/preparedRoute';
import {
  bestWayBack,
  rejoinSpots,
  type RouteSpot,
  type WayToSpot,
} from '../guidance/wayBack';
import type { SpeedRange } from '../routes/estimate';
import { bunchesOf, largestOf, type Member } from './bunches';
import type { LiveGroup } from './liveGroup';
import { isPositionCurrent } from './locatedRider';
import { isExcused } from '../rides/signals';

/** Answers no ways at all when the server cannot be asked. */
export type FindWays = (request: WaysRequest) => Promise<(Way | null)[]>;

export interface DetourFacts {
  guide: Guide;
  group: LiveGroup;
  myKmh: number;
  band: SpeedRange | null;
  findWays: FindWays;
}

/** Its destination is a stop or the finish when the group cannot be caught. */
export interface DetourPlan extends Detour {
  /** How long before the group I would reach the place to meet it. */
  leadSeconds?: number;
}

type Facts = DetourFacts & { motion: Motion };

const placeOf = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

async function waysTo(
  { findWays, motion }: Facts,
  spots: RouteSpot[]
): Promise<WayToSpot[]> {
  if (spots.length === 0) return [];
  const targets = spots.map(({ lat, lng, heading }) => ({ lat, lng, heading }));
  const ways = await findWays({ from: placeOf(motion.fix), targets });
  return spots.flatMap((spot, index) => {
    const way = ways[index];
    return way ? { spot, way } : [];
  });
}

async function toPoint(
  { findWays, motion }: Facts,
  destination: Destination,
  point: LatLng,
  rejoinM: number | null = null
): Promise<DetourPlan> {
  const target = placeOf(point);
  const from = placeOf(motion.fix);
  const [way = null] = await findWays({ from, targets: [target] });
  return { destination, target, rejoinM, way };
}

function toStopOrFinish(
  facts: Facts,
  { points, distances, lengthM }: PreparedRoute,
  destination: Destination
): Promise<DetourPlan> {
  const alongM = destination.kind === 'stop' ? destination.alongM : lengthM;
  const point = pointAlong(points, distances, alongM);
  return toPoint(facts, destination, point, alongM);
}

async function toRoute(
  facts: Facts,
  route: PreparedRoute
): Promise<DetourPlan | null> {
  const { guide, motion } = facts;
  const leftAtM = guide.route?.match?.alongM ?? null;
  const spots = rejoinSpots(route, leftAtM, motion.fix);
  const best = bestWayBack(await waysTo(facts, spots), motion.heading);
  const spot = best?.spot ?? spots[0];
  if (!spot) return null;
  return {
    destination: { kind: 'route' },
    target: placeOf(spot),
    rejoinM: spot.alongM,
    way: best?.way ?? null,
  };
}

/** The first rider of the largest bunch that the others make. */
function frontOfGroup(
  { myId, located, standings }: LiveGroup,
  now: number
): Member | undefined {
  const others = [...located.values()].filter(
    rider =>
      rider.userId !== myId &&
      !isExcused(rider.latest.signal) &&
      isPositionCurrent(rider, now)
  );
  const [anyone] = others;
  const unplaced = anyone && { rider: anyone, placeM: 0 };
  return largestOf(bunchesOf(others, standings))?.front ?? unplaced;
}

async function toGroup(facts: Facts, now: number): Promise<DetourPlan | null> {
  const { group, motion, myKmh, band } = facts;
  const { route, standings } = group;
  const front = frontOfGroup(group, now);
  if (!front) return null;
  const { rider, placeM } = front;
  const isWaiting = rider.latest.status !== 'riding' || !rider.match;
  if (!route || !standings.areOnRoute || isWaiting) {
    return toPoint(facts, { kind: 'group' }, rider.point);
  }

  const chase = {
    group: { alongM: placeM, kmh: paceSoFarKmh(rider.motion.ridden, band) },
    me: { point: motion.fix, kmh: myKmh },
  };
  const meeting = await findMeeting(route, chase, spots =>
    waysTo(facts, spots)
  );
  if (meeting) {
    const { spot, way, leadSeconds } = meeting;
    const where = { target: placeOf(spot), rejoinM: spot.alongM };
    return { destination: { kind: 'group' }, ...where, way, leadSeconds };
  }
  const [step] = stopsAhead(route, placeM);
  const instead = await toStopOrFinish(
    facts,
    route,
    step
      ? { kind: 'stop', name: step.stop?.name ?? '', alongM: step.alongM }
      : { kind: 'finish' }
  );
  if (instead.way) return instead;
  // With no ways to go by, nothing says that the group cannot be caught.
  const target = placeOf(rider.point);
  return { destination: { kind: 'group' }, target, rejoinM: null, way: null };
}

/** Null when my position, or the destination's, is not known. */
export async function planDetour(
  destination: Destination,
  known: DetourFacts,
  now: number
): Promise<DetourPlan | null> {
  const { motion, route } = known.guide;
  if (!motion) return null;
  const facts = { ...known, motion };
  switch (destination.kind) {
    case 'route':
      return route && toRoute(facts, route.line);
    case 'group':
      return toGroup(facts, now);
    case 'rider': {
      const rider = known.group.located.get(destination.userId);
      return rider ? toPoint(facts, destination, rider.point) : null;
    }
    case 'stop':
    case 'finish':
      return route && toStopOrFinish(facts, route.line, destination);
  }
}
