// Decides which road a waypoint means.

import type { LatLng, Turn } from '@softpedal/shared';
import { WELL_CONNECTED } from '../../valhallaConfig';
import type { Candidate } from '../valhalla/answers';
import { SNAP_WITHIN_M, type Valhalla } from '../valhalla/valhalla';

const SIDE_WAYS = new Set([
  'service_road',
  'driveway',
  'parking_aisle',
  'alley',
]);
const SIDE_WAY_M = 40;

/** A waypoint, with what the map's tables know of it. */
export interface RoutingPoint extends LatLng {
  stop?: Turn['stop'];
  /** It is the point that stands for a town or a village. */
  isSettlement?: boolean;
}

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

async function nearestRoad(
  valhalla: Valhalla,
  point: LatLng
): Promise<Candidate | undefined> {
  const road = bestOf(await valhalla.roadsNear(point));
  if (!road || !isSideWay(road)) return road;
  const radiusM = Math.ceil(snapCostOf(road));
  return bestOf([road, ...(await valhalla.roadsNear(point, { radiusM }))]);
}

async function throughRoad(
  valhalla: Valhalla,
  centre: LatLng
): Promise<Candidate | undefined> {
  return (
    bestOf(await valhalla.roadsNear(centre, { atLeast: 'tertiary' })) ??
    bestOf(await valhalla.roadsNear(centre, { atLeast: 'unclassified' })) ??
    nearestRoad(valhalla, centre)
  );
}

export async function snapToRoad(
  valhalla: Valhalla,
  point: RoutingPoint
): Promise<LatLng | null> {
  const findRoad = point.isSettlement ? throughRoad : nearestRoad;
  const road = await findRoad(valhalla, point);
  return road ? { lat: road.correlated_lat, lng: road.correlated_lon } : null;
}
