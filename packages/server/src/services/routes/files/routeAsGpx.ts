// Writes a route's line out as GPX. This is a task for a worker.

import { decodeLine, type Route } from '@softpedal/shared';
import type { TaskContext } from '../../../context';
import { toGzipped, type GzippedFile } from '../../../helpers/gzipped';
import { toGpxFile, type GpxContent } from '../gpxFile';

type RouteContent = Pick<Route, 'name' | 'polyline' | 'elevations'> &
  Pick<GpxContent, 'stops'>;

export async function routeAsGpx(
  _context: TaskContext,
  { name, polyline, elevations, stops }: RouteContent
): Promise<GzippedFile> {
  const line = decodeLine(polyline).map((point, index) => ({
    ele: elevations[index],
    ...point,
  }));
  const { fileName, gpx } = toGpxFile({ name, segments: [line], stops });
  return { fileName, ...toGzipped(gpx) };
}
