// A line that a rider brings, and what it must be like.

import { decodeLine, type LatLng, type NewRoute } from '@softpedal/shared';
import { invalidField } from '../../../helpers/errors';
import { lengthOf, refuseIfTooLong } from './length';
import { isOnEarth, type Heights } from './points';

export interface GivenLine extends Pick<NewRoute, 'notes' | 'steps'> {
  polyline: string;
  /** Used only where we have no terrain. */
  elevations?: Heights;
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
