// Stops: cafés, water and the like.

import { z } from 'zod';
import { dateTimeField, idField } from '../common/fields';
import { LIMITS } from '../common/limits';
import type { LatLng } from '../geometry/distance';
import { metresField, newRoute, polylineField } from './contracts';
import { pointQuery, queryNumber } from './places';
import type { StopNote } from './stopNotes';

export const POI_CATEGORIES = [
  'cafe',
  'restaurant',
  'water',
  'bikeShop',
  'rest',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

const speedField = z.number().min(1).max(100);

/**
 * A ride gives the start and the speed, and each can also be given by itself.
 * With neither, the rider sets off now, at 20 km/h.
 */
export const stopOptions = z.object({
  category: z.enum(POI_CATEGORIES).optional(),
  rideId: idField.optional(),
  startsAt: dateTimeField.optional(),
  speedKmh: speedField.optional(),
});
export type StopOptions = z.infer<typeof stopOptions>;

/**
 * Lists stops along `routeId`, near `lat` and `lng`, or else along the ride's
 * route or near its meeting point. `saved` keeps the caller's saved stops:
 * those along the route if there is one, else all of them.
 */
export const stopListQuery = stopOptions.extend({
  ...pointQuery.partial().shape,
  routeId: idField.optional(),
  saved: z.stringbool().optional(),
  speedKmh: queryNumber.pipe(speedField).optional(),
});
export type StopListQuery = z.infer<typeof stopListQuery>;

/** A line from the builder. Without heights, arrivals count no climb. */
export const stopsAlongRequest = stopOptions.extend({
  polyline: polylineField,
  elevations: newRoute.shape.elevations,
  /** From its plan's steps. */
  plannedStops: z
    .array(z.object({ poiId: idField, alongM: metresField }))
    .max(LIMITS.waypoints)
    .optional(),
});
export type StopsAlongRequest = z.infer<typeof stopsAlongRequest>;

/** Pass a listed stop's `opening.at` to see the week of the visit. */
export const stopDetailQuery = z.object({ at: dateTimeField.optional() });
export type StopDetailQuery = z.infer<typeof stopDetailQuery>;

export type StopReason =
  | 'openOnArrival'
  | 'shortDetour'
  | 'knownToGroup'
  | 'savedByRiders'
  | 'nearMiddle';

/** Whether a stop is open when the riders arrive. On no route, that is now. */
export interface Opening {
  /** They arrive between these two. */
  at: string;
  latestAt: string;
  /** The stop's own zone, to show these times in. */
  timeZone: string;
  /** Open or closed throughout that window, or opening or closing within it. */
  state: 'open' | 'closed' | 'opening' | 'closing' | 'unknown';
  /** When it next opens or closes after `at`, if that is within a week. */
  changesAt: string | null;
}

export interface Poi extends LatLng {
  id: string;
  sourceId: string;
  /** Empty when the map gives none. */
  name: string;
  category: PoiCategory;
  /** Street and town, as far as they are known. */
  address: string;
  phone: string | null;
  /** The caller's id if they saved it. */
  savedBy: string | null;
  /** Counts the caller too. */
  savedCount: number;
  /** Those of the caller's groups, the newest first. */
  notes: StopNote[];
  /** False for a kiosk or a shop's counter, or where a note gives too few seats. */
  suitsGroup: boolean;
  opening: Opening;
  /** Present for stops along a route. */
  alongM?: number;
  offRouteM?: number;
  /** Whether the route calls at it. */
  planned?: boolean;
  /** Present for stops near a point: the straight distance from it. */
  distanceM?: number;
  /** Present for recommended stops; rank 1 is the best. */
  recommendation?: { rank: number; reasons: StopReason[] };
}

export interface DayHours {
  /** Such as 2027-01-09. */
  date: string;
  /** Minutes after midnight, 0 to 1440. None means closed all day. */
  spans: { fromMinute: number; toMinute: number; isCertain: boolean }[];
}

export interface PoiDetail extends Poi {
  /** Seven days from that of `opening.at`, or null when hours are unknown. */
  week: DayHours[] | null;
}
