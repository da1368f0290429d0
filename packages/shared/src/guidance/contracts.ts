// Asking the server for the ways from where a rider is to a few places.

import { z } from 'zod';
import { latField, lngField } from '../common/fields';
import type { RoutePlan } from '../routes/contracts';

export const MAX_WAY_TARGETS = 8;
/** As the crow flies. A target further off gets no way. */
export const LONGEST_WAY_M = 100_000;

const place = z.object({ lat: latField, lng: lngField });

/** `heading` is the direction to arrive in, in degrees from north. */
const wayTarget = place.extend({
  heading: z.number().min(0).max(360).optional(),
});
export type WayTarget = z.infer<typeof wayTarget>;

export const waysRequest = z.object({
  from: place,
  targets: z.array(wayTarget).min(1).max(MAX_WAY_TARGETS),
});
export type WaysRequest = z.infer<typeof waysRequest>;

export type Way = Pick<RoutePlan, 'polyline' | 'steps' | 'distanceM'>;

export interface Ways {
  /** One for each target, in order. Null where no road leads to it. */
  ways: (Way | null)[];
}
