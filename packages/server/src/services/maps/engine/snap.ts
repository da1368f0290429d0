// Decides which road a waypoint means.

import type { LatLng } from '@softpedal/shared';
import { WELL_CONNECTED } from '../valhallaConfig';
import type { Candidate } from './answers';
import { SNAP_WITHIN_M, type Valhalla } from './valhalla';

const SIDE_WAYS = new Set([
  'service_road',
  'driveway',
  'parking_aisle',
  'alley',
]);
const SIDE_WAY_M = 40;

function isSideWay({ edge }: Candidate): boolean {
  return SIDE_WAYS.has(edge.classification.use);
}

function reachOf({ inbound_reach, outbound_reach }: Candidate): number {
  return Math.min(inbound_reach, outbound_reach, WELL_CONNECTED);
}

/** A tap between a street and somebody's drive means the street. */
function snapCostOf(road: Candidate): number {
  return road.distance + (isSideWay(road) ? SIDE_WAY_M : 0);
}

function bestOf(roads: Candidate[]): Candidate | undefined {
  return roads
    .filter(({ distance }) => distance <= SNAP_WITHIN_M)
    .sort(
      (a, b) => reachOf(b) - reachOf(a) || snapCostOf(a) - snapCostOf(b)
    )[0];
}

export async function snapToRoad(
  valhalla: Valhalla,
  point: LatLng
): Promise<LatLng | null> {
  let road = bestOf(await valhalla.roadsNear(point, 0));
  if (road && isSideWay(road)) {
    const radiusM = Math.ceil(snapCostOf(road));
    road = bestOf([road, ...(await valhalla.roadsNear(point, radiusM))]);
  }
  return road ? { lat: road.correlated_lat, lng: road.correlated_lon } : null;
}
