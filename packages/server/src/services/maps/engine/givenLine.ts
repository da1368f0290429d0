// Makes a plan of a line that a rider brings. Its shape stays as it is.

import { decodeLine, type LatLng, type RoutePlan } from '@softpedal/shared';
import { invalidField } from '../../../helpers/errors';
import { lengthOf, refuseIfTooLong, toPlan, type Heights } from './course';
import { matchLine } from './matchLine';
import type { Valhalla } from './valhalla';

export interface GivenLine {
  polyline: string;
  /** Used only where we have no terrain. */
  elevations?: Heights;
}

export function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function readGivenLine({ polyline, elevations }: GivenLine): LatLng[] {
  const points = decodeLine(polyline);
  const lengthM = lengthOf(points);
  if (lengthM === 0 || !points.every(isOnEarth)) {
    throw invalidField('polyline', 'not a line of two or more places');
  }
  if (elevations && elevations.length !== points.length) {
    throw invalidField(
      'elevations',
      'give one height for each point of the line'
    );
  }
  refuseIfTooLong(lengthM);
  return points;
}

export async function describeLine(
  valhalla: Valhalla | null,
  line: GivenLine
): Promise<RoutePlan> {
  const points = readGivenLine(line);
  const course = valhalla
    ? await matchLine(valhalla, points)
    : { points, cues: [], stretches: [] };
  const terrain = await valhalla?.heightsAt(points);
  return toPlan(
    course,
    points.map(
      (_, index) => terrain?.[index] ?? line.elevations?.[index] ?? null
    )
  );
}
