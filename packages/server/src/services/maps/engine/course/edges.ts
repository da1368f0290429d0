// The edges that a line runs along, each with its place on that line.

import { distancesAlong, type LatLng } from '@softpedal/shared';
import { roundToPolyline } from '../../lines/points';
import type { Span } from '../../lines/spans';
import type { Branch, Edge } from '../valhalla/answers';
import type { Valhalla } from '../valhalla/valhalla';

export interface RiddenEdge extends Span {
  road: Edge;
  /** The other ways out of the junction at its end. */
  branches: Branch[];
}

export async function edgesUnder(
  valhalla: Valhalla,
  line: LatLng[]
): Promise<RiddenEdge[]> {
  const { points, edges } = await valhalla.trace(line);
  const distances = distancesAlong(points.map(roundToPolyline));
  return edges
    .map(road => ({
      road,
      fromM: distances[road.begin_shape_index] ?? 0,
      toM: distances[road.end_shape_index] ?? 0,
      branches: road.end_node?.intersecting_edges ?? [],
    }))
    .filter(({ fromM, toM }) => toM > fromM);
}
