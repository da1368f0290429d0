// Closes the recordings that nobody will finish.

import {
  GONE_SILENT_AFTER_MS,
  isRecordingPhase,
  RECORDING_PHASES,
} from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { fromNow } from '../../../helpers/clock';
import { findAttendee, type AttendeeRow } from '../attendees';
import { lockRide } from '../locks';
import { applyPhaseToRide, completePhase } from './presses';
import { writePhase } from './recordings';

export function isSilentSince(
  { phase, heardAt }: AttendeeRow,
  since: Date
): boolean {
  return isRecordingPhase(phase) && heardAt !== null && heardAt < since;
}

export async function closeSilentRecordings(context: Context): Promise<void> {
  const closeBefore = fromNow(context.clock, -GONE_SILENT_AFTER_MS);
  const silent = await context.db
    .selectFrom('attendees')
    .select(['rideId', 'userId'])
    .where('phase', 'in', RECORDING_PHASES)
    .where('heardAt', '<', closeBefore)
    .execute();

  for (const { rideId, userId } of silent) {
    const change = await inTransaction(context, async transaction => {
      const ride = await lockRide(transaction, rideId);
      const rider = await findAttendee(transaction, rideId, userId);
      if (!rider || !isSilentSince(rider, closeBefore)) return null;
      await writePhase(transaction, rider, {
        phase: 'goneSilent',
        phaseAt: context.clock.now(),
      });
      return applyPhaseToRide(transaction, ride, rider);
    });
    if (change) await completePhase(context, change);
  }
}
