// Places: those found by search, and points on the map.

import { z } from 'zod';
import { latField, lngField, textField } from '../common/fields';
import type { LatLng } from '../geometry/distance';

/** Room for a pasted link to a map. */
export const SEARCH_CHARACTERS = 600;

/** Unlike `z.coerce`, it does not read an empty value as 0. */
export const queryNumber = z.string().trim().min(1).transform(Number);

export const pointQuery = z.object({
  lat: queryNumber.pipe(latField),
  lng: queryNumber.pipe(lngField),
});

export function optionalPoint({ lat, lng }: Partial<LatLng>): LatLng | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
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
  kind: PlaceKind | 'coordinates';
  /** Present for a stop. */
  poiId?: string;
}

export interface PointLabel {
  /** Null when no address or named street is near. */
  label: string | null;
}

export type RoadClass =
  'major' | 'minor' | 'street' | 'service' | 'cycleway' | 'path';
