// The edges that a line runs along, each with its place on that line.

import { distancesAlong, type LatLng, type Span } from '@softpedal/shared';
import { roundToPolyline } from '../../lines/points';
import type { Branch, Edge } from '../valhalla/answers';
import type { Valhalla } from '../valhalla/valhalla';

export interface RiddenEdge extends Span {
  road: Edge;
  /** The other ways out of the junction at its end. */
  branches: Branch[];
  endsAtMiniRoundabout: boolean;
}

export async function edgesUnder(
  valhalla: Valhalla,
  line: LatLng[]
): Promise<RiddenEdge[]> {
  const { points, edges } = await valhalla.trace(line);
  const distances = distancesAlong(points.map(roundToPolyline));
  return edges
    .map(road => {
      const end = points[road.end_shape_index];
      return {
        road,
        fromM: distances[road.begin_shape_index] ?? 0,
        toM: distances[road.end_shape_index] ?? 0,
        branches: road.end_node?.intersecting_edges ?? [],
        endsAtMiniRoundabout: end ? valhalla.isMiniRoundabout(end) : false,
      };
    })
    .filter(({ fromM, toM }) => toM > fromM);
}
