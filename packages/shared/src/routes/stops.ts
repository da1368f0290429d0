// Stops (cafés, water and the like) and places found by search.

import { z } from 'zod';
import {
  dateTimeField,
  idField,
  latField,
  lngField,
  textField,
  timeZoneField,
} from '../common/fields';
import type { LatLng } from '../geometry/distance';
import { newRoute } from './contracts';

export * from './stopOnLine';

export const POI_CATEGORIES = [
  'cafe',
  'restaurant',
  'water',
  'bikeShop',
  'rest',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export const SEARCH_CHARACTERS = 200;

const queryNumber = z.string().trim().min(1).transform(Number);
const speedField = z.number().min(1).max(100);

export const pointQuery = z.object({
  lat: queryNumber.pipe(latField),
  lng: queryNumber.pipe(lngField),
});

export function optionalPoint({ lat, lng }: Partial<LatLng>): LatLng | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/**
 * A ride gives the start, zone and speed, and each can also be given by itself.
 * With neither, the rider sets off now, in their own zone, at 20 km/h.
 */
export const stopOptions = z.object({
  category: z.enum(POI_CATEGORIES).optional(),
  rideId: idField.optional(),
  startsAt: dateTimeField.optional(),
  timeZone: timeZoneField.optional(),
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
  polyline: newRoute.shape.polyline.unwrap(),
  elevations: newRoute.shape.elevations,
});
export type StopsAlongRequest = z.infer<typeof stopsAlongRequest>;

/** Pass a listed stop's `opening.at` and zone to see the week of the visit. */
export const stopDetailQuery = z.object({
  at: dateTimeField.optional(),
  timeZone: timeZoneField.optional(),
});
export type StopDetailQuery = z.infer<typeof stopDetailQuery>;

export type StopReason =
  'openOnArrival' | 'shortDetour' | 'savedByRiders' | 'nearMiddle';

/** Whether a stop is open at one moment: the group's arrival, or else now. */
export interface Opening {
  at: string;
  /** The zone that the hours were read in, and to show these times in. */
  timeZone: string;
  state: 'open' | 'closed' | 'unknown';
  /** When it next opens or closes, if that is within a week. */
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
  opening: Opening;
  /** Present for stops along a route. */
  alongM?: number;
  offRouteM?: number;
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

export const placeQuery = z.object({
  q: textField(SEARCH_CHARACTERS),
  ...pointQuery.partial().shape,
});
export type PlaceQuery = z.infer<typeof placeQuery>;

export type PlaceKind =
  | 'town'
  | 'village'
  | 'district'
  | 'postcode'
  | 'street'
  | 'station'
  | 'stop'
  | 'landmark'
  | 'address';

export interface Place extends LatLng {
  label: string;
  kind: PlaceKind;
}

export interface PointLabel {
  /** Null when no address or named street is near. */
  label: string | null;
}

export type RoadClass =
  'major' | 'minor' | 'street' | 'service' | 'cycleway' | 'path';
