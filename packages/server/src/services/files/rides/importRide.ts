// Adds a recording from a file to the rider's rides, as if they had pressed
// Finish when it ends.

import { randomUUID } from 'node:crypto';
import type { ImportedRide } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { translator } from '../../../i18n';
import { lockAccount } from '../../accounts/locks';
import { getUser } from '../../accounts/users';
import { getRide } from '../../rides/detail';
import { lockRide } from '../../rides/locks';
import { createRide } from '../../rides/planning/createRide';
import {
  applyPhaseToRide,
  completePhase,
  type PhaseChange,
} from '../../rides/riding/presses';
import { openRecording, writePhase } from '../../rides/riding/recordings';
import { countRouteRider } from '../../rides/riding/starting';
import type { TrackKey } from '../../tracks/samples';
import { storeTrackTotals } from '../../tracks/totals';
import type { FileToImport } from '../readRouteFile';
import type { RecordingInFile } from './recordingTasks';

/** An import that runs beside this one, or was cut short, may have made it. */
async function findOrCreateSoloRide(
  transaction: Context,
  userId: string,
  { name, fromT, toT }: RecordingInFile
): Promise<string> {
  await lockAccount(transaction, userId);
  const existing = await transaction.db
    .selectFrom('rides')
    .select('id')
    .where(ride => ride.and({ organizerId: userId, solo: true }))
    .where('state', '<>', 'cancelled')
    .where(ride => ride.between('startsAt', new Date(fromT), new Date(toT)))
    .executeTakeFirst();
  if (existing) return existing.id;

  const { language } = await getUser(transaction, userId);
  const { id } = await createRide(transaction, userId, {
    id: randomUUID(),
    title: name ?? translator(language)('names.importedRide'),
    startsAt: new Date(fromT).toISOString(),
    solo: true,
    visibility: 'private',
    meetLat: 0,
    meetLng: 0,
    meetLabel: '',
  });
  return id;
}

/** Null for a rider who pressed Start: their own Finish speaks for them. */
async function finishIfUnstarted(
  transaction: Context,
  { rideId, userId }: TrackKey,
  phaseAt: Date
): Promise<PhaseChange | null> {
  const ride = await lockRide(transaction, rideId);
  const rider = await openRecording(transaction, rideId, userId);
  if (rider.phase !== 'waiting') return null;
  await writePhase(transaction, rider, { phase: 'finished', phaseAt });
  await countRouteRider(transaction, ride, userId);
  return applyPhaseToRide(transaction, ride, rider);
}

export async function importRide(
  context: Context,
  userId: string,
  upload: FileToImport
): Promise<ImportedRide> {
  const { workers, liveWriter } = context;
  await liveWriter.flush();
  const recording = await workers.run(
    'readRecording',
    { ...upload, userId },
    userId
  );
  const rideId =
    recording.rideId ??
    (await inTransaction(context, transaction =>
      findOrCreateSoloRide(transaction, userId, recording)
    ));
  const key = { rideId, userId };
  await workers.run('storeRecording', { ...key, file: upload.file }, userId);

  const finish = await inTransaction(context, transaction =>
    finishIfUnstarted(transaction, key, new Date(recording.toT))
  );
  if (finish) await completePhase(context, finish);
  else await storeTrackTotals(context, key);
  const ride = await getRide(context, userId, rideId);
  return { ...ride, isDuplicate: recording.isDuplicate };
}
