// Says which points lie beside a bridge or a tunnel. Valhalla tells that only in
// its verbose answer, which takes four times as long, so ways that were once
// seen to be neither are not asked about again.

import type { LatLng } from '@softpedal/shared';
import { LRUCache } from 'lru-cache';
import type { NearbyEdge } from './answers';

/** How far a fix may be from its road, and the shortest dip that terrain can show. */
export const TERRAIN_GRID_M = 30;
const REMEMBERED_WAYS = 100_000;

/** For each point, the edges within `TERRAIN_GRID_M` of it. */
type EdgesNear = <Edge>(
  points: LatLng[],
  detail: { verbose: boolean }
) => Promise<Edge[][]>;

function isOffGround({ edge }: NearbyEdge): boolean {
  return edge.bridge || edge.tunnel;
}

function isLongEnough({ edge }: NearbyEdge): boolean {
  return edge.geo_attributes.length >= TERRAIN_GRID_M;
}

export function createBridgeFinder(
  edgesNear: EdgesNear
): (points: LatLng[]) => Promise<boolean[]> {
  const waysOnGround = new LRUCache<number, true>({ max: REMEMBERED_WAYS });

  return async points => {
    const ways = await edgesNear<{ way_id: number }>(points, {
      verbose: false,
    });
    const doubtful = points.filter((_, index) =>
      ways[index]?.some(({ way_id }) => !waysOnGround.get(way_id))
    );
    if (doubtful.length === 0) return points.map(() => false);

    const edges = await edgesNear<NearbyEdge>(doubtful, { verbose: true });
    for (const edge of edges.flat()) {
      if (!isOffGround(edge)) waysOnGround.set(edge.edge_info.way_id, true);
    }
    const beside = doubtful.filter((_, index) =>
      edges[index]?.some(edge => isOffGround(edge) && isLongEnough(edge))
    );
    return points.map(point => beside.includes(point));
  };
}
