// A route's stretches: what each is like to ride, and which leave the ground.

import type {
  RoadKind,
  RoadStretch,
  RouteNote,
  RouteSpan,
  Span,
} from '@softpedal/shared';
import type { Edge } from '../valhalla/answers';
import type { RiddenEdge } from './edges';

/** Less than any edge is long, so that stretches never overlap. */
const TOUCHING_M = 0.5;
const MAIN_CLASSES = /^(trunk|primary)$/;
const CAR_FREE_USES = /^(cycleway|path|footway|sidewalk|bridleway|pedestrian)/;

/** `level` is a tunnel, a bridge or a ferry, and overlaps the other kinds. */
type StretchKind = RouteNote['kind'] | 'lane' | 'cycleway' | 'walked' | 'level';

export interface Stretch<Kind = StretchKind> extends Span {
  kind: Kind;
}

const NOTED = [
  'ferry',
  'steps',
  'unpaved',
  'cobbles',
  'mainRoad',
  'gap',
] as const;

const ROAD_KIND: Partial<Record<StretchKind, RoadKind>> = {
  lane: 'lane',
  cycleway: 'cycleway',
  mainRoad: 'mainRoad',
  steps: 'rough',
  unpaved: 'rough',
  cobbles: 'rough',
  walked: 'rough',
};

export function isFerry({ use }: Edge): boolean {
  return use === 'ferry' || use === 'rail-ferry';
}

function kindOf(edge: Edge): StretchKind {
  if (isFerry(edge)) return 'ferry';
  if (edge.use === 'steps') return 'steps';
  if (edge.unpaved) return 'unpaved';
  if (edge.surface === 'paved_rough') return 'cobbles';
  if (edge.travel_mode === 'pedestrian') return 'walked';
  if (MAIN_CLASSES.test(edge.road_class)) return 'mainRoad';
  return CAR_FREE_USES.test(edge.use) ? 'cycleway' : 'lane';
}

/** In riding order, with those of one kind that touch made one. */
export function mergeStretches<Kind>(
  stretches: Stretch<Kind>[]
): Stretch<Kind>[] {
  const merged: Stretch<Kind>[] = [];
  const lastOfKind = new Map<Kind, Stretch<Kind>>();
  for (const stretch of stretches.toSorted((a, b) => a.fromM - b.fromM)) {
    const last = lastOfKind.get(stretch.kind);
    if (last && stretch.fromM <= last.toM + TOUCHING_M) {
      last.toM = Math.max(last.toM, stretch.toM);
    } else {
      const begun = { ...stretch };
      merged.push(begun);
      lastOfKind.set(begun.kind, begun);
    }
  }
  return merged;
}

export function stretchesOf(edges: RiddenEdge[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { road, fromM, toM } of edges) {
    stretches.push({ kind: kindOf(road), fromM, toM });
    if (road.tunnel || road.bridge || isFerry(road)) {
      stretches.push({ kind: 'level', fromM, toM });
    }
  }
  return mergeStretches(stretches);
}

function inWholeMetres<Kind>(
  stretches: Stretch<Kind>[]
): (RouteSpan & { kind: Kind })[] {
  return stretches
    .map(({ kind, fromM, toM }) => ({
      kind,
      alongM: Math.round(fromM),
      distanceM: Math.round(toM) - Math.round(fromM),
    }))
    .filter(({ distanceM }) => distanceM > 0);
}

export function toNotes(stretches: Stretch[]): RouteNote[] {
  const noted = stretches.flatMap(stretch => {
    const kind = NOTED.find(kind => kind === stretch.kind);
    return kind ? [{ ...stretch, kind }] : [];
  });
  return inWholeMetres(noted);
}

export function toRoadStretches(stretches: Stretch[]): RoadStretch[] {
  const roads = stretches.flatMap(stretch => {
    const kind = ROAD_KIND[stretch.kind];
    return kind ? [{ ...stretch, kind }] : [];
  });
  return inWholeMetres(mergeStretches(roads));
}
