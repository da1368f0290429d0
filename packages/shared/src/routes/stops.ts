// Stops (cafés, water and the like) and places found by search.

import type { LatLng } from '../geometry/distance';

export const POI_CATEGORIES = [
  'cafe',
  'restaurant',
  'water',
  'bikeShop',
  'rest',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export type StopReason =
  'openOnArrival' | 'shortDetour' | 'savedByRiders' | 'nearMiddle';

/** Whether a stop is open at one moment: the group's arrival, or else now. */
export interface Opening {
  at: string;
  state: 'open' | 'closed' | 'unknown';
  /** When it next opens or closes. */
  changesAt: string | null;
}

export interface Poi extends LatLng {
  id: string;
  sourceId: string;
  /** Empty when the map gives none. */
  name: string;
  category: PoiCategory;
  phone: string | null;
  /** The caller's id if they saved it. */
  savedBy: string | null;
  savedCount: number;
  opening: Opening;
  /** Present for stops along a route. */
  alongM?: number;
  offRouteM?: number;
  /** Present for recommended stops; rank 1 is the best. */
  recommendation?: { rank: number; reasons: StopReason[] };
}

export interface Place extends LatLng {
  label: string;
}
