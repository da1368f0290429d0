// The parts of Valhalla's answers that we read.

/** What sort of road or path something is. */
export interface RoadSort {
  use: string;
  road_class: string;
}

/** Which way along an edge one may travel. Absent for neither. */
type Direction = 'forward' | 'backward' | 'both';

/** A way out of a junction that the route does not take. */
export interface Branch extends RoadSort {
  begin_heading: number;
  cyclability?: Direction;
  driveability?: Direction;
  /** It shares a name with the edge that leads in, or neither has one. */
  from_edge_name_consistency: boolean;
}

/** A piece of a way, from one junction to the next. */
export interface Edge extends RoadSort {
  begin_shape_index: number;
  end_shape_index: number;
  begin_heading: number;
  end_heading: number;
  names?: string[];
  surface: string;
  /** `pedestrian` where the bike is pushed or carried. */
  travel_mode: string;
  unpaved: boolean;
  tunnel: boolean;
  bridge: boolean;
  roundabout: boolean;
  end_node?: { intersecting_edges?: Branch[] };
}

const BRANCH_FIELDS: (keyof Branch)[] = [
  'use',
  'road_class',
  'begin_heading',
  'cyclability',
  'driveability',
  'from_edge_name_consistency',
];

const EDGE_FIELDS: (keyof Edge)[] = [
  'use',
  'road_class',
  'begin_shape_index',
  'end_shape_index',
  'begin_heading',
  'end_heading',
  'names',
  'surface',
  'travel_mode',
  'unpaved',
  'tunnel',
  'bridge',
  'roundabout',
];

export interface Trace {
  /** A polyline of precision 6, as are all of Valhalla's. */
  shape: string;
  edges: Edge[];
}

export const TRACE_FIELDS = [
  'shape',
  ...EDGE_FIELDS.map(field => `edge.${field}`),
  ...BRANCH_FIELDS.map(field => `node.intersecting_edge.${field}`),
];

export interface Candidate {
  correlated_lat: number;
  correlated_lon: number;
  distance: number;
  inbound_reach: number;
  outbound_reach: number;
  edge: { classification: { use: string } };
}

export interface NearbyEdge {
  edge_info: { way_id: number };
  edge: Pick<Edge, 'bridge' | 'tunnel'> & {
    geo_attributes: { length: number };
  };
}

export interface Trip {
  trip: { legs: { shape: string }[] };
  /** Of a match: what follows each break in it. */
  alternates?: Trip[];
}
