// Writes a route out as FIT, TCX or GPX. This is a task for a worker.

import {
  decodeLine,
  distancesAlong,
  type FileFormat,
  type Language,
  type PoiCategory,
  type Route,
} from '@softpedal/shared';
import type { TaskContext } from '../../../context';
import { toGzipped, type GzippedFile } from '../../../helpers/gzipped';
import { translator } from '../../../i18n';
import { gapsNoted, splitAtGaps } from '../../maps/lines/gaps';
import { toGpxFile } from './gpx';
import type { FilePoint } from '../read/contents';
import { cuesOf, type CourseStop } from './cues';
import { toDeviceCourse } from './deviceCourse';
import { toFit } from './fit';
import { toTcx } from './tcx';
import { fileNameOf } from './text';

/** Garmin's names for its icons, which other makers follow. */
const SYMBOLS: Record<PoiCategory, string> = {
  cafe: 'Restaurant',
  restaurant: 'Restaurant',
  water: 'Drinking Water',
  bikeShop: 'Shopping Center',
  rest: 'Picnic Area',
};

interface RouteExport {
  route: Route;
  stops: CourseStop[];
  language: Language;
  format: FileFormat;
}

function toGpx(
  { name, notes }: Route,
  points: FilePoint[],
  stops: CourseStop[]
): string {
  const distances = distancesAlong(points);
  return toGpxFile({
    name,
    segments: splitAtGaps(points, distances, gapsNoted(distances, notes)),
    stops: stops.map(stop => ({ ...stop, symbol: SYMBOLS[stop.category] })),
  }).gpx;
}

export async function routeAsFile(
  { clock }: TaskContext,
  { route, language, format, ...found }: RouteExport
): Promise<GzippedFile> {
  const t = translator(language);
  const fileName = fileNameOf(route.name, format);
  const stops = found.stops.map(stop => ({
    ...stop,
    name: stop.name || t(`names.stops.${stop.category}`),
  }));
  const points = decodeLine(route.polyline).map((point, index) => ({
    ele: route.gainM === null ? undefined : route.elevations[index],
    ...point,
  }));
  if (format === 'gpx')
    return { fileName, ...toGzipped(toGpx(route, points, stops)) };

  const cues = cuesOf(t, route, points, stops);
  const course = toDeviceCourse(route.name, points, cues, clock.now());
  return {
    fileName,
    ...toGzipped(format === 'fit' ? toFit(course) : toTcx(course)),
  };
}
