import type {
  RouteNote,
  RouteStep,
  RouteVisibility,
  Waypoint,
} from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface MapTables {
  routes: {
    id: string;
    ownerId: string | null;
    name: string;
    visibility: RouteVisibility;
    waypoints: Json<Waypoint[]>;
    polyline: string;
    thumbnail: string;
    elevations: Json<number[]>;
    steps: Json<RouteStep[]>;
    notes: Json<RouteNote[]>;
    distanceM: number;
    gainM: number;
    riderCount: Generated<number>;
    createdAt: Generated<Date>;
    /** A deleted route leaves the library but stays for its rides. */
    deletedAt: Date | null;
  };
}
