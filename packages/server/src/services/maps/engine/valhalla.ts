// Typed calls to Valhalla.

import { encodeLine, type LatLng } from '@softpedal/shared';
import { Actor } from '@valhallajs/valhallajs';
import { isInside, type StoredRegion } from '../region';
import { valhallaConfig, WELL_CONNECTED } from '../valhallaConfig';
import {
  EDGE_FIELDS,
  type Candidate,
  type Edge,
  type Trip,
  type TripLeg,
} from './answers';

export const SNAP_WITHIN_M = 500;

export const ROAD_BIKE = {
  costing: 'bicycle',
  costing_options: {
    bicycle: {
      bicycle_type: 'Road',
      use_roads: 0.4,
      use_hills: 0.5,
      avoid_bad_surfaces: 0.5,
    },
  },
  directions_type: 'maneuvers',
};

/** Between points further apart, no road is guessed. */
const MATCH_GAP_M = 2000;

export interface Valhalla {
  region: StoredRegion;
  /** The nearest road, the nearest well-connected one, and all in the radius. */
  roadsNear(point: LatLng, radiusM: number): Promise<Candidate[]>;
  route(from: LatLng, to: LatLng): Promise<TripLeg | null>;
  /** The parts of a line that follow roads, in order. */
  match(points: LatLng[]): Promise<TripLeg[]>;
  edgesOf(leg: TripLeg): Promise<{ shape: string; edges: Edge[] } | null>;
  heightsAt(points: LatLng[]): Promise<(number | null)[]>;
}

/** Valhalla answers 400 for no road nearby, no way through and no match. */
async function orNull<Found>(answer: Promise<object>): Promise<Found | null> {
  try {
    return (await answer) as Found;
  } catch (error) {
    const status =
      error instanceof Error && 'httpCode' in error && error.httpCode;
    if (status === 400) return null;
    throw error;
  }
}

function onLand({ lat, lng }: LatLng): object {
  return {
    lat,
    lon: lng,
    search_cutoff: SNAP_WITHIN_M,
    search_filter: { exclude_ferry: true },
  };
}

export function openValhalla(region: StoredRegion): Valhalla {
  const actor = new Actor(valhallaConfig(region.folder));
  const isOnMap = isInside(region);

  return {
    region,

    async roadsNear(point, radius) {
      const location = {
        ...onLand(point),
        radius,
        minimum_reachability: WELL_CONNECTED,
      };
      const found = await orNull<{ edges: Candidate[] | null }[]>(
        actor.locate({ ...ROAD_BIKE, locations: [location], verbose: true })
      );
      return found?.[0]?.edges ?? [];
    },

    async route(from, to) {
      const found = await orNull<Trip>(
        actor.route({ ...ROAD_BIKE, locations: [from, to].map(onLand) })
      );
      return found?.trip.legs[0] ?? null;
    },

    async match(points) {
      const found = await orNull<Trip>(
        actor.traceRoute({
          ...ROAD_BIKE,
          shape: points.map(({ lat, lng }) => ({ lat, lon: lng })),
          shape_match: 'map_snap',
          trace_options: { breakage_distance: MATCH_GAP_M },
        })
      );
      if (!found) return [];
      return [found, ...(found.alternates ?? [])].flatMap(
        ({ trip }) => trip.legs
      );
    },

    edgesOf: ({ shape }) =>
      orNull(
        actor.traceAttributes({
          ...ROAD_BIKE,
          encoded_polyline: shape,
          shape_match: 'walk_or_snap',
          filters: {
            action: 'include',
            attributes: ['shape', ...EDGE_FIELDS.map(field => `edge.${field}`)],
          },
        })
      ),

    async heightsAt(points) {
      const { height } = await actor.height({
        encoded_polyline: encodeLine(points),
        shape_format: 'polyline5',
        height_precision: 1,
      });
      // Beyond the roads, a tile that was cut to the region holds made-up zeros.
      return points.map((point, index) =>
        isOnMap(point) ? height[index] : null
      );
    },
  };
}
