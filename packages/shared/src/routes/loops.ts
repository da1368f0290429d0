// Finding loops: round trips of a given length, with a café on the way.

import { z } from 'zod';
import { LIMITS } from '../common/limits';
import {
  polylineField,
  waypoint,
  type RoutePlan,
  type Waypoint,
} from './contracts';
import { stopOptions, type Poi } from './stops';

export const HILLS = ['flat', 'rolling', 'hilly'] as const;
export type Hills = (typeof HILLS)[number];

export const MOST_SEEN_LOOPS = 6;

export const loopRequest = stopOptions
  .pick({ startsAt: true, speedKmh: true })
  .extend({
    start: waypoint.omit({ poiId: true }),
    distanceM: z.number().min(1000).max(LIMITS.routeM),
    hills: z.enum(HILLS).default('rolling'),
    withStop: z.boolean().default(true),
    /** Another seed gives other loops, and the same seed the same ones. */
    seed: z.int().default(0),
    /** The lines of loops that the rider has seen, and wants others than. */
    unlike: z.array(polylineField).max(MOST_SEEN_LOOPS).default([]),
  });
export type LoopRequest = z.infer<typeof loopRequest>;

/** Clockwise. */
export const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface LoopName {
  /** In English. The app words it itself, from the other two fields. */
  name: string;
  direction: CompassPoint;
  /** A place that it passes, if the map names one. */
  via: string | null;
}

export interface Loop extends RoutePlan, LoopName {
  /** On Quiet roads, these plan to the same line. */
  waypoints: Waypoint[];
  /** Null if none was asked for, or none that may be open lies on the way. */
  stop: Poi | null;
  /** False, for every loop of an answer, if only another length was found. */
  fitsLength: boolean;
}
