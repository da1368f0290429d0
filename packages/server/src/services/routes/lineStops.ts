// Has an imported line call at stops, and leaves its shape as it is.

import { STOP_REACH_M, withStop, type RoutePlan } from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { invalidField } from '../../helpers/errors';
import { stopsByIds } from '../stops/stops';

/** A task. */
export async function addStopsToLine(
  context: TaskContext,
  { plan, stopIds }: { plan: RoutePlan; stopIds: string[] }
): Promise<RoutePlan> {
  const stops = await stopsByIds(context, stopIds);
  return stops.reduce((soFar, stop) => {
    const calling = withStop(soFar, stop);
    if (calling) return calling;
    throw invalidField(
      'stopIds',
      `a stop lies over ${STOP_REACH_M} m from the line`
    );
  }, plan);
}
