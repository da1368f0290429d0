// Valhalla's settings for one region's folder. Its own generator needs Python,
// and it insists on limits even for services that we never call.

import path from 'node:path';
import { LIMITS, type RoadChoice } from '@softpedal/shared';

/** A road that leads to fewer junctions than this may be a cut-off scrap. */
export const WELL_CONNECTED = 200;

/** Each choice of roads has a network of its own, as an archive of tiles. */
export function valhallaPaths(
  folder: string
): Record<RoadChoice | 'admins' | 'terrain', string> {
  return {
    quiet: path.join(folder, 'quiet.tar'),
    direct: path.join(folder, 'direct.tar'),
    admins: path.join(folder, 'admins.sqlite'),
    terrain: path.join(folder, 'terrain'),
  };
}

/** Where a network's tiles lie while it is being built. */
export function looseTilesIn(folder: string, roads: RoadChoice): string {
  return path.join(folder, roads);
}

const ROUTE_LIMITS = {
  max_distance: LIMITS.routeM,
  max_locations: LIMITS.waypoints,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

const SERVICE_LIMITS = {
  bicycle: ROUTE_LIMITS,
  pedestrian: {
    ...ROUTE_LIMITS,
    min_multimodal_walking_distance: 1,
    max_multimodal_walking_distance: 1,
  },
  trace: {
    max_distance: 2 * LIMITS.routeM,
    max_shape: 1_000_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_alternates: 3,
    max_alternates_shape: 100,
  },
  skadi: { max_shape: 1_000_000, min_resample: 10 },
  isochrone: {
    max_contours: 0,
    max_time_contour: 0,
    max_distance_contour: 0,
    max_distance: 0,
    max_locations: 0,
  },
  centroid: { max_distance: 0, max_locations: 0 },
  status: { allow_verbose: false },
  max_reachability: WELL_CONNECTED,
  max_radius: 200,
  max_alternates: 0,
  max_timedep_distance: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  min_linear_cost_factor: 1,
  max_linear_cost_edges: 0,
};

const MATCHING = {
  mode: 'bicycle',
  customizable: [
    'breakage_distance',
    'interpolation_distance',
    'turn_penalty_factor',
  ],
  grid: { size: 500, cache_size: 64 },
  default: {
    sigma_z: 4.07,
    gps_accuracy: 5,
    beta: 3,
    max_route_distance_factor: 5,
    max_route_time_factor: 5,
    search_radius: 30,
    max_search_radius: 100,
    breakage_distance: LIMITS.routeM,
    interpolation_distance: 10,
    turn_penalty_factor: 140,
    geometry: false,
    route: true,
  },
};

export function valhallaConfig(folder: string, roads: RoadChoice): object {
  const paths = valhallaPaths(folder);
  return {
    // Its messages quote positions, which our log must never hold.
    logging: { type: '' },
    mjolnir: {
      tile_dir: looseTilesIn(folder, roads),
      tile_extract: paths[roads],
      admin: paths.admins,
      // Each thread of the build holds tiles of its own in memory.
      concurrency: 2,
      max_cache_size: 200_000_000,
      id_table_size: 1_000_000,
      // Both serve cars alone.
      hierarchy: false,
      shortcuts: false,
      // A main road's slip road stays a main road.
      reclassify_links: false,
    },
    additional_data: { elevation: paths.terrain },
    loki: {
      actions: ['locate', 'route', 'height', 'trace_route', 'trace_attributes'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 0,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    meili: MATCHING,
    service_limits: SERVICE_LIMITS,
  };
}
