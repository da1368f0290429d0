// A stored recording, as its owner has edited it.

import {
  applyEdits,
  cleanSamples,
  UNEDITED,
  type EditedTrack,
  type TrackEdits,
} from '@softpedal/shared';
import type { BaseContext } from '../../context';
import { loadSamples, type TrackKey } from './samples';

export async function loadEdits(
  { db }: Pick<BaseContext, 'db'>,
  { rideId, userId }: TrackKey
): Promise<TrackEdits> {
  const edits = await db
    .selectFrom('tracks')
    .select(['fromT', 'toT', 'countsCarried'])
    .where(track => track.and({ rideId, userId }))
    .executeTakeFirst();
  return edits ?? UNEDITED;
}

/** Heavy, so for a worker. `instead` stands in for some of the stored edits. */
export async function loadTrack(
  context: Pick<BaseContext, 'db' | 'clock'>,
  key: TrackKey,
  instead: Partial<TrackEdits> = {}
): Promise<EditedTrack> {
  const stored = await loadSamples(context, key);
  const clean = cleanSamples(stored, context.clock.now().getTime());
  return applyEdits(clean, { ...(await loadEdits(context, key)), ...instead });
}
