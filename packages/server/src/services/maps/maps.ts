// The imported region, as the rest of the server uses it.

import type { LatLng } from '@softpedal/shared';
import type { Core } from '../../context';

export interface Maps {
  /** The terrain's height at each point, or null where we have none. */
  heightsAt(points: LatLng[]): Promise<(number | null)[]>;
  close(): Promise<void>;
}

export async function openMaps(_core: Core): Promise<Maps> {
  return {
    heightsAt: async points => points.map(() => null),
    close: async () => undefined,
  };
}
