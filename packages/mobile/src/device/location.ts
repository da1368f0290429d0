// Position fixes, their permission, and what keeps them coming in a pocket.

import type { LatLng, Unsubscribe } from '@softpedal/shared';

/** Approximate location counts as `refused`: it cannot record a ride. */
export type LocationPermission =
  'undecided' | 'refused' | 'whileInUse' | 'always';

export interface Fix extends LatLng {
  /** Whole epoch milliseconds. */
  t: number;
  accuracyM: number;
  /** Absent when the phone does not know it. */
  speedKmh?: number;
  ele?: number;
}

export interface Location {
  permission(): Promise<LocationPermission>;
  requestWhileInUse(): Promise<LocationPermission>;
  requestAlways(): Promise<LocationPermission>;
  /** Never prompts. Null without permission, or when no fix comes in time. */
  current(): Promise<Fix | null>;
  /** About one fix a second, and possibly none while standing still. */
  watch(onFix: (fix: Fix) => void): Unsubscribe;
  /** Saves battery until released. Watches go on, with rough fixes or none. */
  restGps(): Unsubscribe;
}

export interface RideServiceNotice {
  title: string;
  body: string;
}

/** Keeps the app running with the screen off. Start it while the app is visible. */
export interface RideService {
  start(notice: RideServiceNotice): Promise<void>;
  stop(): Promise<void>;
}
