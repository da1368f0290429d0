// The terrain under a track, for a task that runs in a worker.

import { encodeLine, type LatLng } from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { currentRegion, isInside } from './region';

/** Small enough that the engine is soon free for somebody's route. */
const POINTS_A_CALL = 2000;

/** The height at each point, or null where we have none. */
export async function heightsAt(
  context: TaskContext,
  points: LatLng[]
): Promise<(number | null)[]> {
  const region = await currentRegion(context);
  if (!region || !points.some(isInside(region))) return points.map(() => null);
  const heights: (number | null)[] = [];
  try {
    for (let start = 0; start < points.length; start += POINTS_A_CALL) {
      const polyline = encodeLine(points.slice(start, start + POINTS_A_CALL));
      heights.push(...(await context.askMaps('heightsAlong', polyline)));
    }
    return heights;
  } catch (err) {
    // A track must be stored even while the engine is down.
    context.log.warn({ err }, 'A track got no terrain heights');
    return points.map(() => null);
  }
}
