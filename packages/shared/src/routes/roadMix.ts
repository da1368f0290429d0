// How much of a route runs on each kind of road.

import type { RoadKind, RoadStretch } from './contracts';

/** In metres. */
export type RoadMix = Record<RoadKind, number>;

export function roadMixOf(stretches: RoadStretch[] = []): RoadMix {
  const mix = { lane: 0, cycleway: 0, mainRoad: 0, rough: 0 };
  for (const { kind, distanceM } of stretches) mix[kind] += distanceM;
  return mix;
}
