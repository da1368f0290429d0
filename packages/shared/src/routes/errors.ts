// What can go wrong with planning and importing a route.

export const ROUTE_ERRORS = {
  /** Details: `waypointIndex`, from 0, and `area`. */
  waypoint_off_map: 422,
  /** Details: `waypointIndex`, the waypoint that cannot be reached. */
  no_route: 422,
  route_too_long: 422,
  /** The codes that begin with `gpx_` serve FIT and TCX files too. */
  gpx_empty: 422,
  gpx_broken: 422,
  /** Details: `count`, and the first `parts` to choose from. */
  gpx_separate_routes: 422,
  gpx_too_large: 413,
  gpx_only_waypoints: 422,
  gpx_no_recording: 422,
  no_map: 503,
  routing_unavailable: 503,
} as const;
