// A route rides through a village on its way, rather than far out to it and back.

import {
  bearingBetween,
  type LatLng,
  type RoadChoice,
} from '@softpedal/shared';
import { lengthOf } from '../../lines/length';
import type { Valhalla } from '../valhalla/valhalla';
import { cutSpur, NEEDLESS_VILLAGE_SPUR_M, type Leg } from './spurs';

/** Riding on, round the village, may be this much longer than turning back. */
const WAY_ROUND_M = 1500;

type Lines = [arriving: LatLng[], leaving: LatLng[]];

function goesThrough(...lines: Lines): boolean {
  return cutSpur(...lines).spurM < NEEDLESS_VILLAGE_SPUR_M;
}

async function linesThrough(
  [arriving, leaving]: Lines,
  roads: RoadChoice,
  route: Valhalla['route']
): Promise<Lines | null> {
  const { spurM } = cutSpur(arriving, leaving);
  if (spurM < NEEDLESS_VILLAGE_SPUR_M) return null;
  const [from, before, village, to] = [
    arriving[0],
    arriving.at(-2),
    leaving[0],
    leaving.at(-1),
  ];
  if (!from || !before || !village || !to) return null;

  // A Direct leg will do if it halves the way, counting the ride back down the spur.
  const isWorth = (direct: LatLng[], quiet: LatLng[]): boolean =>
    2 * lengthOf(direct) <= lengthOf(quiet) + spurM;
  const directIn = await route(from, village, 'direct');
  if (
    directIn &&
    isWorth(directIn, arriving) &&
    goesThrough(directIn, leaving)
  ) {
    return [directIn, leaving];
  }
  const directOut = await route(village, to, 'direct');
  if (
    directOut &&
    isWorth(directOut, leaving) &&
    goesThrough(arriving, directOut)
  ) {
    return [arriving, directOut];
  }

  const heading = bearingBetween(before, village);
  const onward = await route({ ...village, heading }, to, roads);
  if (!onward || lengthOf(onward) > lengthOf(leaving) + WAY_ROUND_M)
    return null;
  return [arriving, onward];
}

export async function throughVillages(
  legs: Leg[],
  roads: RoadChoice,
  route: Valhalla['route']
): Promise<Leg[]> {
  const mended = legs.map(leg => ({ ...leg }));
  for (const [index, leg] of mended.entries()) {
    const next = mended[index + 1];
    if (!next || !leg.to.isSettlement) continue;
    const lines = await linesThrough([leg.points, next.points], roads, route);
    if (lines) [leg.points, next.points] = lines;
  }
  return mended;
}
