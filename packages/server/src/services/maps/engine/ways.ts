// The short ways from a rider on the road to a few places, with cues and
// without heights.

import {
  encodeLine,
  LONGEST_WAY_M,
  metresBetween,
  type LatLng,
  type Way,
  type Ways,
  type WaysRequest,
  type WayTarget,
} from '@softpedal/shared';
import { lengthOf } from '../lines/length';
import { roundToPolyline } from '../lines/points';
import { edgesUnder } from './course/edges';
import { cuesAlong } from './cues/cuesAlong';
import { toSteps } from './cues/steps';
import type { Valhalla } from './valhalla/valhalla';

async function findWay(
  valhalla: Valhalla,
  from: LatLng,
  target: WayTarget
): Promise<Way | null> {
  if (metresBetween(from, target) > LONGEST_WAY_M) return null;
  const line = await valhalla.route(from, target, 'direct');
  if (!line) return null;
  const cues = cuesAlong(await edgesUnder(valhalla, line));
  const distanceM = Math.round(lengthOf(line.map(roundToPolyline)));
  return {
    polyline: encodeLine(line),
    distanceM,
    steps: toSteps(cues, distanceM),
  };
}

export async function findWays(
  valhalla: Valhalla,
  { from, targets }: WaysRequest
): Promise<Ways> {
  const ways = targets.map(target => findWay(valhalla, from, target));
  return { ways: await Promise.all(ways) };
}
