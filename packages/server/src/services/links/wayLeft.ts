// How far a rider has to go along their ride's route, and how long that takes.

import { secondsToFinish } from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { progressOnRoute } from '../tracks/progress';
import type { TrackKey } from '../tracks/samples';

export interface WayLeft {
  metres: number;
  seconds: number;
}

export async function estimateWayLeft(
  context: TaskContext,
  track: TrackKey
): Promise<WayLeft | null> {
  const progress = await progressOnRoute(context, track);
  if (!progress) return null;
  const { outlook, speedKmh } = progress;
  return {
    metres: outlook.remainingM,
    seconds: secondsToFinish(outlook, speedKmh),
  };
}
