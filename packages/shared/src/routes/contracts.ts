// Routes: planning them, saving them and listing them.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import {
  idField,
  latField,
  lngField,
  nameField,
  textField,
} from '../common/fields';
import { LIMITS } from '../common/limits';
import { pageQuery } from '../common/lists';
import { countPoints } from '../geometry/lines';

export const waypoint = z.object({
  lat: latField,
  lng: lngField,
  poiId: idField.optional(),
});
export type Waypoint = z.infer<typeof waypoint>;

/** Quiet goes out of its way to avoid main roads and rough going. */
export const ROAD_CHOICES = ['quiet', 'direct'] as const;
export type RoadChoice = (typeof ROAD_CHOICES)[number];
export const DEFAULT_ROADS: RoadChoice = 'quiet';

export const planRequest = z.object({
  waypoints: z.array(waypoint).min(2).max(LIMITS.waypoints),
  roads: z.enum(ROAD_CHOICES).optional(),
});
export type PlanRequest = z.infer<typeof planRequest>;

const MANOEUVRES = [
  'start',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'keepLeft',
  'slightRight',
  'right',
  'sharpRight',
  'keepRight',
  'uTurn',
  'roundabout',
  'ferry',
  'stop',
  'arrive',
] as const;
export type Manoeuvre = (typeof MANOEUVRES)[number];

export interface Turn {
  manoeuvre: Manoeuvre;
  roadName: string | null;
  /** The rider is on that road already. */
  staysOn?: boolean;
  /** Which exit of a roundabout. */
  exit?: number;
  /** Of a planned stop. The name is empty when the map gives none. */
  stop?: { poiId: string; name: string };
  /** Where on the line it happens. */
  alongM: number;
}

/** One instruction to the rider. */
export interface RouteStep extends Turn {
  /** In English. The app words a step itself, from the other fields. */
  instruction: string;
  /** From this step to the next. */
  distanceM: number;
  /** A turn that comes too soon after this one to be a step of its own. */
  followedBy?: Turn;
}

export function turnsOf(step: Turn & Pick<RouteStep, 'followedBy'>): Turn[] {
  return step.followedBy ? [step, step.followedBy] : [step];
}

/** A part of a route's line. */
export interface RouteSpan {
  alongM: number;
  distanceM: number;
}

/**
 * Something to warn riders of. A `gap` is a jump in an imported line, as by
 * train, which nobody rides. It is no part of the route's `distanceM` or
 * `gainM`, but every `alongM` runs on across it.
 */
export interface RouteNote extends RouteSpan {
  kind: 'ferry' | 'steps' | 'unpaved' | 'cobbles' | 'mainRoad' | 'gap';
}

/** A lane is any paved road but a main one. Rough is unpaved, cobbled or walked. */
export const ROAD_KINDS = ['lane', 'cycleway', 'mainRoad', 'rough'] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];

export interface RoadStretch extends RouteSpan {
  kind: RoadKind;
}

export interface RouteFigures {
  distanceM: number;
  /** Null for a line that has no heights. */
  gainM: number | null;
  estSeconds: number;
}

export interface RoutePlan extends RouteFigures {
  polyline: string;
  /** One height for each point of the polyline. */
  elevations: number[];
  steps: RouteStep[];
  notes: RouteNote[];
  /**
   * In riding order, leaving out ferries and whatever is not on our map.
   * Absent from a route that was saved before these were worked out.
   */
  stretches?: RoadStretch[];
}

const ROUTE_VISIBILITIES = ['public', 'group', 'private'] as const;
export type RouteVisibility = (typeof ROUTE_VISIBILITIES)[number];

export const polylineField = z
  .string()
  .regex(/^[?-~]+$/)
  .refine(
    polyline => countPoints(polyline) <= LIMITS.linePoints,
    `a line has at most ${LIMITS.linePoints} points`
  );

const heightField = z.number().min(-500).max(9000);

export const metresField = z.number().min(0).max(LIMITS.routeM);

const givenTurn = z.object({
  manoeuvre: z.enum(MANOEUVRES),
  roadName: textField(LIMITS.descriptionCharacters).nullable(),
  exit: z.int().min(1).max(99).optional(),
  alongM: metresField,
});

/** Give `waypoints`, or an imported line as it is, from its `polyline` on. */
export const newRoute = z.object({
  id: idField,
  name: nameField,
  visibility: z.enum(ROUTE_VISIBILITIES),
  /** With visibility `group`: the one of the owner's groups that shares it. */
  groupId: idField.nullish(),
  waypoints: z
    .array(waypoint)
    .max(LIMITS.waypoints)
    .refine(waypoints => waypoints.length !== 1, 'required')
    .optional(),
  roads: planRequest.shape.roads,
  polyline: polylineField.optional(),
  elevations: z.array(heightField).optional(),
  /** Only gaps are taken from these. */
  notes: z
    .array(
      z.object({
        kind: z.string(),
        alongM: metresField,
        distanceM: metresField,
      })
    )
    .optional(),
  /** Taken only if our map gives the line no cues. */
  steps: z
    .array(givenTurn.extend({ followedBy: givenTurn.optional() }))
    .optional(),
  /** With a `polyline`: the stops that it calls at. */
  stopIds: z.array(idField).max(LIMITS.waypoints).optional(),
});
export type NewRoute = z.infer<typeof newRoute>;

export const routeChanges = newRoute.omit({ id: true }).partial();
export type RouteChanges = z.infer<typeof routeChanges>;

const metresFilter = z.coerce
  .number()
  .int()
  .min(0)
  .max(LIMITS.routeM)
  .optional();

export const routeListQuery = pageQuery.extend({
  scope: z.enum(['mine', 'groups', 'community']).default('mine'),
  sort: z.enum(['newest', 'distance', 'popularity']).default('newest'),
  minDistanceM: metresFilter,
  maxDistanceM: metresFilter,
  minGainM: metresFilter,
  maxGainM: metresFilter,
});
export type RouteListQuery = z.infer<typeof routeListQuery>;

/** What a list shows of a route. */
export interface RouteOutline extends RouteFigures {
  id: string;
  name: string;
  /** The line cut down to a few dozen points, encoded. */
  thumbnail: string;
}

export interface RouteSummary extends RouteOutline {
  ownerId: string | null;
  /** Null once the owner's account is gone and only a ride keeps the route. */
  owner: Rider | null;
  visibility: RouteVisibility;
  /** The group that it is shared with, told only to its members. */
  group: { id: string; name: string } | null;
  riderCount: number;
  createdAt: string;
}

export interface Route extends RouteSummary, RoutePlan {
  /** Empty for an imported line. */
  waypoints: Waypoint[];
  roads: RoadChoice;
  /** It has left the library, and only rides keep it. Nobody can change it. */
  deleted: boolean;
  /** Whether the caller has planned a ride on it that others may see. */
  onMyRides: boolean;
}
