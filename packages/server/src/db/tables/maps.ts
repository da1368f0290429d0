import type {
  Bounds,
  RoadChoice,
  RoadStretch,
  RouteNote,
  RouteStep,
  RouteVisibility,
  Waypoint,
} from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { Json, OptionalJson } from './columns';

export interface MapTables {
  /** At most one row. Its id names the region's folder. */
  region: { id: string; name: string; bounds: Json<Bounds> };
  routes: {
    id: string;
    ownerId: string | null;
    name: string;
    visibility: RouteVisibility;
    /** Set while the visibility is `group`. */
    groupId: string | null;
    waypoints: Json<Waypoint[]>;
    roads: Generated<RoadChoice>;
    polyline: string;
    thumbnail: string;
    elevations: Json<number[]>;
    steps: Json<RouteStep[]>;
    notes: Json<RouteNote[]>;
    /** Null for a route that was saved before these were worked out. */
    stretches: OptionalJson<RoadStretch[] | null>;
    distanceM: number;
    gainM: number | null;
    riderCount: Generated<number>;
    createdAt: Generated<Date>;
    /** A deleted route leaves the library but stays for its rides. */
    deletedAt: Date | null;
    /** Set on the copy that rides keep when their route changes. */
    originalId: string | null;
  };
}
