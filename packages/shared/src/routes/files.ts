// Files to and from bike computers and other apps.

import { z } from 'zod';
import type { Ride } from '../rides/contracts';
import type { RoadChoice, RoutePlan, Waypoint } from './contracts';

export const FILE_FORMATS = ['fit', 'tcx', 'gpx'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const FILE_MIME_TYPES: Record<FileFormat, string> = {
  fit: 'application/vnd.ant.fit',
  tcx: 'application/vnd.garmin.tcx+xml',
  gpx: 'application/gpx+xml',
};

export const importQuery = z.object({
  /** Which of a file's separate routes to take, from 0. */
  part: z.union([z.literal('all'), z.coerce.number().int().min(0)]).optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

/** One of a file's separate routes, for the rider to choose from. */
export interface FilePart {
  name?: string;
  distanceM: number;
  thumbnail: string;
}

/** The route in a file. `POST /routes` takes it as it is. */
export interface ImportedRoute extends RoutePlan {
  name?: string;
  /** These two come when the file held only waypoints, which were planned. */
  waypoints?: Waypoint[];
  roads?: RoadChoice;
  /** When the file's ride began, if it holds one that `/rides/import` takes. */
  riddenAt?: string;
}

/** The ride that now holds a file's recording. */
export interface ImportedRide extends Ride {
  /** The rider had most of it already, from their phone or from a file. */
  isDuplicate: boolean;
}
