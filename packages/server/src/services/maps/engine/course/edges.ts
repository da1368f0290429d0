// The edges that a line runs along, each with its place on that line.

import { distancesAlong, type LatLng } from '@softpedal/shared';
import { roundToPolyline } from '../../lines/points';
import type { Branch, Edge } from '../valhalla/answers';
import type { Valhalla } from '../valhalla/valhalla';

export interface Span {
  fromM: number;
  toM: number;
}

export interface RiddenEdge
  extends
    Span,
    Omit<Edge, 'begin_shape_index' | 'end_shape_index' | 'end_node'> {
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
    .map(({ begin_shape_index, end_shape_index, end_node, ...edge }) => ({
      fromM: distances[begin_shape_index] ?? 0,
      toM: distances[end_shape_index] ?? 0,
      branches: end_node?.intersecting_edges ?? [],
      ...edge,
    }))
    .filter(({ fromM, toM }) => toM > fromM);
}
