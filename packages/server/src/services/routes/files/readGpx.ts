// Finds the one line that a GPX file describes.

import { readFile } from 'node:fs/promises';
import { encodeLine, LIMITS, metresBetween } from '@softpedal/shared';
import type { TaskContext } from '../../../context';
import { ApiError } from '../../../helpers/errors';
import { lengthOf, refuseIfTooLong } from '../../maps/engine/course';
import type { GivenLine } from '../../maps/engine/givenLine';
import { parseGpx, type GpxLine, type GpxPoint } from './parseGpx';
import { roundToPolyline, thin } from '../../maps/engine/points';

/** A wider gap is no pause in one ride, and we draw no straight line over it. */
const JOIN_WITHIN_M = 500;
/** Thinning keeps both ends as well. */
const MAX_GAPS = LIMITS.linePoints - 2;

function areClose(one?: GpxPoint, other?: GpxPoint): boolean {
  return !!one && !!other && metresBetween(one, other) <= JOIN_WITHIN_M;
}

function isLoop(line: GpxLine): boolean {
  const points = line.flat();
  const isNearStart = (point?: GpxPoint): boolean => areClose(points[0], point);
  return isNearStart(points.at(-1)) && !points.every(isNearStart);
}

/** Pieces that follow on are one route, but a long and a short loop are two. */
function countRoutes(lines: GpxLine[]): number {
  let count = 0;
  let end: GpxPoint | undefined;
  for (const line of lines) {
    for (const segment of line) {
      if (!areClose(end, segment[0])) count += 1;
      end = segment.at(-1);
    }
    if (isLoop(line)) end = undefined;
  }
  return count;
}

function withPoints(lines: GpxLine[]): GpxLine[] {
  return lines
    .map(line => line.filter(segment => segment.length > 0))
    .filter(line => line.flat().length > 1);
}

function readGpx(file: Uint8Array): GivenLine {
  const gpx = parseGpx(file);
  // Where a file has both, its route is the track's few planning points.
  const tracks = withPoints(gpx.tracks);
  const lines = tracks.length > 0 ? tracks : withPoints(gpx.routes);
  const count = countRoutes(lines);
  if (count > 1) {
    throw new ApiError(
      'gpx_separate_routes',
      `The file holds ${count} separate routes. Export one at a time.`,
      { count }
    );
  }

  const all = lines.flat(2);
  const lengthM = lengthOf(all.map(roundToPolyline));
  if (lengthM === 0) {
    throw new ApiError('gpx_empty', 'The file holds no track or route.');
  }
  refuseIfTooLong(lengthM);
  const points =
    all.length > LIMITS.linePoints ? thin(all, lengthM / MAX_GAPS) : all;
  return {
    polyline: encodeLine(points),
    elevations: points.map(point => point.height),
  };
}

/** A task. */
export async function readRouteFile(
  _context: TaskContext,
  file: string
): Promise<GivenLine> {
  return readGpx(await readFile(file));
}
