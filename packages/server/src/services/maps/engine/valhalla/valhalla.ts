// Typed calls to Valhalla.

import {
  decodeLine,
  encodeLine,
  type LatLng,
  type RoadChoice,
  type WayTarget,
} from '@softpedal/shared';
import { Actor } from '@valhallajs/valhallajs';
import type { Heights } from '../../lines/points';
import { loadMiniRoundabouts } from '../../miniRoundabouts';
import { isInside, type StoredRegion } from '../../region';
import { valhallaConfig, WELL_CONNECTED } from '../../valhallaConfig';
import { TRACE_FIELDS, type Candidate, type Trace, type Trip } from './answers';
import { createBridgeFinder, TERRAIN_GRID_M } from './bridges';
import { costingFor } from './costing';

export const SNAP_WITHIN_M = 500;

/** Between points further apart, no road is guessed. */
const MATCH_GAP_M = 2000;
const PRECISION = 6;

export interface Departure extends LatLng {
  /** The direction to set off in, if only one will do. */
  heading?: number;
}

interface RoadSearch {
  radiusM?: number;
  /** Leaves out roads of a lesser class. */
  atLeast?: 'tertiary' | 'unclassified';
}

export interface Valhalla {
  region: StoredRegion;
  isMiniRoundabout(point: LatLng): boolean;
  /** The nearest road, the nearest well-connected one, and all in the radius. */
  roadsNear(point: LatLng, search?: RoadSearch): Promise<Candidate[]>;
  route(
    from: Departure,
    to: WayTarget,
    roads: RoadChoice
  ): Promise<LatLng[] | null>;
  /** The parts of a line that follow roads, in order. */
  match(points: LatLng[]): Promise<LatLng[][]>;
  /** The edges under a line from `route` or `match`, and the points they index. */
  trace(points: LatLng[]): Promise<{ points: LatLng[]; edges: Trace['edges'] }>;
  heightsAt(points: LatLng[]): Promise<Heights>;
  nearBridgeOrTunnel(points: LatLng[]): Promise<boolean[]>;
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

function onLand(
  { lat, lng, heading }: WayTarget,
  { atLeast }: RoadSearch = {}
): object {
  return {
    lat,
    lon: lng,
    heading: heading && Math.round(heading),
    search_cutoff: SNAP_WITHIN_M,
    search_filter: { exclude_ferry: true, min_road_class: atLeast },
  };
}

function linesOf(found: Trip | null): LatLng[][] {
  if (!found) return [];
  return [found, ...(found.alternates ?? [])]
    .flatMap(({ trip }) => trip.legs)
    .map(({ shape }) => decodeLine(shape, PRECISION));
}

export function openValhalla(region: StoredRegion): Valhalla {
  const networks: Record<RoadChoice, Actor> = {
    quiet: new Actor(valhallaConfig(region.folder, 'quiet')),
    direct: new Actor(valhallaConfig(region.folder, 'direct')),
  };
  // Only this one holds the roads' true surfaces.
  const { direct } = networks;
  const costing = costingFor('direct');
  const isOnMap = isInside(region);

  async function edgesNear<Edge>(
    points: LatLng[],
    { verbose }: { verbose: boolean }
  ): Promise<Edge[][]> {
    const locations = points.map(({ lat, lng }) => ({
      lat,
      lon: lng,
      radius: TERRAIN_GRID_M,
      search_cutoff: TERRAIN_GRID_M,
      minimum_reachability: 0,
    }));
    const found = await orNull<{ edges: Edge[] | null }[]>(
      direct.locate({ ...costing, locations, verbose })
    );
    return (found ?? []).map(({ edges }) => edges ?? []);
  }

  return {
    region,
    isMiniRoundabout: loadMiniRoundabouts(region.folder),

    async roadsNear(point, search) {
      const location = {
        ...onLand(point, search),
        radius: search?.radiusM,
        minimum_reachability: WELL_CONNECTED,
      };
      const found = await orNull<{ edges: Candidate[] | null }[]>(
        direct.locate({ ...costing, locations: [location], verbose: true })
      );
      return found?.[0]?.edges ?? [];
    },

    async route(from, to, roads) {
      const locations = [onLand(from), onLand(to)];
      const found = await orNull<Trip>(
        networks[roads].route({ ...costingFor(roads), locations })
      );
      return linesOf(found)[0] ?? null;
    },

    async match(points) {
      const found = await orNull<Trip>(
        direct.traceRoute({
          ...costing,
          shape: points.map(({ lat, lng }) => ({ lat, lon: lng })),
          shape_match: 'map_snap',
          trace_options: { breakage_distance: MATCH_GAP_M },
        })
      );
      return linesOf(found);
    },

    async trace(points) {
      const found = await orNull<Trace>(
        direct.traceAttributes({
          ...costing,
          encoded_polyline: encodeLine(points, PRECISION),
          shape_match: 'walk_or_snap',
          // The line is exact. Smoothing it would lose a turn near either end.
          trace_options: { interpolation_distance: 0, turn_penalty_factor: 0 },
          filters: { action: 'include', attributes: TRACE_FIELDS },
        })
      );
      return {
        points: decodeLine(found?.shape ?? '', PRECISION),
        edges: found?.edges ?? [],
      };
    },

    async heightsAt(points) {
      const { height } = await direct.height({
        encoded_polyline: encodeLine(points),
        shape_format: 'polyline5',
        height_precision: 1,
      });
      // Beyond the roads, a tile that was cut to the region holds made-up zeros.
      return points.map((point, index) =>
        isOnMap(point) ? height[index] : null
      );
    },

    nearBridgeOrTunnel: createBridgeFinder(edgesNear),
  };
}
