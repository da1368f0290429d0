// The heights of the road under a track, for a task that runs in a worker.

import {
  distancesAlong,
  encodeLine,
  indexAlong,
  turningPoints,
  type LatLng,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import type { Heights } from './lines/points';
import { currentRegion, isInside } from './region';

/** Small enough that the engine is soon free for somebody's route. */
const HEIGHTS_A_CALL = 2000;
const LOOKUPS_A_CALL = 50;
/** How far to each side the ends of a bridge or tunnel are looked for. */
const REACH_M = 5000;

interface Spot extends LatLng {
  /** Among all the points of the track. */
  index: number;
  heightM: number;
}

async function askInParts<Answer>(
  points: LatLng[],
  size: number,
  ask: (part: LatLng[]) => Promise<Answer[]>
): Promise<Answer[]> {
  const answers: Answer[] = [];
  for (let start = 0; start < points.length; start += size)
    answers.push(...(await ask(points.slice(start, start + size))));
  return answers;
}

/**
 * Matching a whole track to roads is slow. A bridge or tunnel adds climb only if
 * it holds a valley floor or a hilltop, so this gives the slopes around those.
 */
async function partsToLevel(
  context: TaskContext,
  spots: Spot[]
): Promise<Spot[][]> {
  const turns = turningPoints(spots.map(({ heightM }) => heightM));
  const isNear = await askInParts(
    turns.flatMap(turn => spots[turn] ?? []),
    LOOKUPS_A_CALL,
    part => context.askMaps('nearBridgeOrTunnel', part)
  );
  const distances = distancesAlong(spots);
  const parts: { first: number; last: number }[] = [];
  turns.forEach((turn, order) => {
    if (!isNear[order]) return;
    const alongM = distances[turn] ?? 0;
    const [before = 0, after = Infinity] = [turns[order - 1], turns[order + 1]];
    const first = Math.max(before, indexAlong(distances, alongM - REACH_M));
    const last = Math.min(after, indexAlong(distances, alongM + REACH_M));
    const previous = parts.at(-1);
    if (previous && previous.last >= first) previous.last = last;
    else parts.push({ first, last });
  });
  return parts.map(({ first, last }) => spots.slice(first, last + 1));
}

async function roadHeights(
  context: TaskContext,
  points: LatLng[]
): Promise<Heights> {
  const heights = await askInParts(points, HEIGHTS_A_CALL, part =>
    context.askMaps('heightsAlong', encodeLine(part))
  );
  const spots = points.flatMap(({ lat, lng }, index) => {
    const heightM = heights[index];
    return typeof heightM === 'number' ? { lat, lng, index, heightM } : [];
  });
  for (const part of await partsToLevel(context, spots)) {
    const polyline = encodeLine(part);
    const { elevations } = await context.askMaps('describeLine', { polyline });
    part.forEach(({ index, heightM }, order) => {
      heights[index] = elevations[order] ?? heightM;
    });
  }
  return heights;
}

/**
 * The height at each point, or null where we have none. Bridges and tunnels
 * run level, as they do on a route.
 */
export async function heightsAt(
  context: TaskContext,
  points: LatLng[]
): Promise<Heights> {
  const region = await currentRegion(context);
  if (!region || !points.some(isInside(region))) return points.map(() => null);
  try {
    return await roadHeights(context, points);
  } catch (err) {
    // A track must be stored even while the engine is down.
    context.log.warn({ err }, 'A track got no terrain heights');
    return points.map(() => null);
  }
}
