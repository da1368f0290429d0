// A route as FIT and TCX both want it: every point has a time of its own, and
// every cue lies on a point. Units find a cue's place by its time and distance.

import {
  distancesAlong,
  estimateSeconds,
  indexAlong,
  pointAlong,
  SECOND_MS,
  type LatLng,
} from '@softpedal/shared';
import type { FilePoint } from '../read/contents';
import type { DeviceCue } from './cues';

/** A cue's place is in whole metres. */
const SAME_POINT_M = 1;

export interface CoursePoint extends LatLng {
  ele?: number;
  alongM: number;
  at: Date;
}

export interface DeviceCourse {
  name: string;
  seconds: number;
  first: CoursePoint;
  last: CoursePoint;
  points: CoursePoint[];
  cues: (DeviceCue & CoursePoint)[];
}

function withPointsForCues(
  line: FilePoint[],
  cues: DeviceCue[]
): Omit<CoursePoint, 'at'>[] {
  const distances = distancesAlong(line);
  const own = line.map((point, index) => ({
    alongM: distances[index] ?? 0,
    ...point,
  }));
  const added = cues.flatMap(({ alongM }) => {
    const before = own[indexAlong(distances, alongM + SAME_POINT_M)];
    if (!before || alongM - before.alongM <= SAME_POINT_M) return [];
    return { alongM, ele: before.ele, ...pointAlong(line, distances, alongM) };
  });
  return [...own, ...added].sort((a, b) => a.alongM - b.alongM);
}

export function toDeviceCourse(
  name: string,
  line: FilePoint[],
  cues: DeviceCue[],
  now: Date
): DeviceCourse {
  const startSeconds = Math.floor(now.getTime() / SECOND_MS);
  let seconds = -1;
  const points = withPointsForCues(line, cues).map(point => {
    seconds = Math.max(
      seconds + 1,
      estimateSeconds({ distanceM: point.alongM, gainM: null })
    );
    return { at: new Date((startSeconds + seconds) * SECOND_MS), ...point };
  });
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) throw new Error('A course needs at least one point.');

  const distances = points.map(({ alongM }) => alongM);
  const placed = cues.map(cue => {
    const index = indexAlong(distances, cue.alongM + SAME_POINT_M);
    return { ...cue, ...(points[index] ?? last) };
  });
  return { name, seconds, first, last, points, cues: placed };
}
