// The stretches of a route that riders are told of, or that leave the ground.

import { decodeLine, distancesAlong, type RouteNote } from '@softpedal/shared';
import type { Edge, TripLeg } from './answers';
import { roundToPolyline } from './points';
import type { Valhalla } from './valhalla';

const TOUCHING_M = 10;

export interface Stretch {
  /** `level` is a tunnel, a bridge or a crossing by ferry. */
  kind: RouteNote['kind'] | 'level';
  fromM: number;
  toM: number;
}

function kindsOf({ use, unpaved, tunnel, bridge }: Edge): Stretch['kind'][] {
  if (use === 'ferry' || use === 'rail-ferry') return ['ferry', 'level'];
  const kinds: Stretch['kind'][] = tunnel || bridge ? ['level'] : [];
  if (use === 'steps') kinds.push('steps');
  else if (unpaved) kinds.push('unpaved');
  return kinds;
}

/** In riding order, with those of one kind that touch made one. */
export function mergeStretches(stretches: Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  for (const stretch of stretches.toSorted((a, b) => a.fromM - b.fromM)) {
    const last = merged.findLast(({ kind }) => kind === stretch.kind);
    if (last && stretch.fromM <= last.toM + TOUCHING_M) {
      last.toM = Math.max(last.toM, stretch.toM);
    } else {
      merged.push({ ...stretch });
    }
  }
  return merged;
}

export async function stretchesOf(
  valhalla: Valhalla,
  leg: TripLeg
): Promise<Stretch[]> {
  const walked = await valhalla.edgesOf(leg);
  if (!walked) return [];
  const distances = distancesAlong(
    decodeLine(walked.shape, 6).map(roundToPolyline)
  );
  return mergeStretches(
    walked.edges.flatMap(edge =>
      kindsOf(edge).map(kind => ({
        kind,
        fromM: distances[edge.begin_shape_index] ?? 0,
        toM: distances[edge.end_shape_index] ?? 0,
      }))
    )
  );
}

export function toNotes(stretches: Stretch[]): RouteNote[] {
  return stretches.flatMap(({ kind, fromM, toM }) => {
    const distanceM = Math.round(toM - fromM);
    if (kind === 'level' || distanceM === 0) return [];
    return [{ kind, alongM: Math.round(fromM), distanceM }];
  });
}
