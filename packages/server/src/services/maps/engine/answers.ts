// The parts of Valhalla's answers that we read.

export interface Maneuver {
  type: number;
  begin_shape_index: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
}

export interface TripLeg {
  /** A polyline of precision 6, as are all of Valhalla's. */
  shape: string;
  maneuvers: Maneuver[];
}

export interface Edge {
  begin_shape_index: number;
  end_shape_index: number;
  use: string;
  unpaved?: boolean;
  tunnel?: boolean;
  bridge?: boolean;
}

export const EDGE_FIELDS: (keyof Edge)[] = [
  'begin_shape_index',
  'end_shape_index',
  'use',
  'unpaved',
  'tunnel',
  'bridge',
];

export interface Candidate {
  correlated_lat: number;
  correlated_lon: number;
  distance: number;
  inbound_reach: number;
  outbound_reach: number;
  edge: { classification: { use: string } };
}

export interface Trip {
  trip: { legs: TripLeg[] };
  /** Of a match: what follows each break in it. */
  alternates?: Trip[];
}
