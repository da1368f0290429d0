// A route's line cut down to a few dozen points, for a list.

import {
  distancesAlong,
  encodeLine,
  pointAlong,
  simplifyLine,
  type LatLng,
} from '@softpedal/shared';

const THUMBNAIL_SAMPLES = 400;

export function thumbnailOf(points: LatLng[]): string {
  const distances = distancesAlong(points);
  const stepM = (distances.at(-1) ?? 0) / THUMBNAIL_SAMPLES;
  const samples = Array.from({ length: THUMBNAIL_SAMPLES + 1 }, (_, index) =>
    pointAlong(points, distances, index * stepM)
  );
  return encodeLine(simplifyLine(samples, stepM));
}
