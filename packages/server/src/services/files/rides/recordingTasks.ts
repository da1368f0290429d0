// The two tasks of importing a ride. Between them the server makes the ride if
// there is none, and the samples wait in the uploaded file's place.

import { readFile, writeFile } from 'node:fs/promises';
import { isInsideZone, type Sample } from '@softpedal/shared';
import type { TaskContext } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError } from '../../../helpers/errors';
import { listZones } from '../../safety/zones';
import { storeSamples, type TrackKey } from '../../tracks/samples';
import { refuseLongTrack } from '../../tracks/times';
import { partAt, partsOf } from '../parts';
import { parseFile } from '../read/parseFile';
import type { FileToImport } from '../readRouteFile';
import { findGroupRide } from './findGroupRide';
import { markImported, spanOf, type TimeSpan } from './importedTimes';
import { findRecordedSpans, samplesOutside } from './recordedTimes';
import { samplesOf } from './samplesOf';

export interface RecordingInFile extends TimeSpan {
  name?: string;
  /** The rider's ride that it belongs to, if they have one. */
  rideId?: string;
  isDuplicate: boolean;
}

export async function readRecording(
  context: TaskContext,
  { file, part, userId }: FileToImport & { userId: string }
): Promise<RecordingInFile> {
  const contents = await parseFile(await readFile(file));
  const { lines } =
    typeof part === 'number' ? partAt(partsOf(contents.lines), part) : contents;
  const samples = samplesOf(lines, context.clock.now());
  if (samples.length === 0) {
    throw new ApiError(
      'gpx_no_recording',
      'The file holds a route, but no times at which it was ridden.'
    );
  }
  const span = spanOf(samples);
  refuseLongTrack(span.toT - span.fromT);
  await writeFile(file, JSON.stringify(samples));

  const recorded = await findRecordedSpans(context, userId, span);
  const isDuplicate =
    samplesOutside(recorded, samples, 0).length < samples.length / 2;
  // The phone may have recorded only the way to a group ride, and a little more.
  const groupRideId = isDuplicate
    ? undefined
    : await findGroupRide(context, userId, samples);
  const [longest] = recorded.toSorted(
    (a, b) => b.toT - b.fromT - (a.toT - a.fromT)
  );
  return {
    ...span,
    name: lines[0]?.name ?? contents.name,
    rideId: groupRideId ?? longest?.rideId,
    isDuplicate,
  };
}

/** Two more, since the phone's next Resume takes one. */
async function unusedSegment(
  { db }: TaskContext,
  key: TrackKey
): Promise<number> {
  const { last } = await db
    .selectFrom('samples')
    .select(({ fn, lit }) =>
      fn.max<number | null>(fn.coalesce('segment', lit(0))).as('last')
    )
    .where(sample => sample.and(key))
    .executeTakeFirstOrThrow();
  return last === null ? 0 : last + 2;
}

export async function storeRecording(
  context: TaskContext,
  { file, ...key }: TrackKey & { file: string }
): Promise<void> {
  const { rideId, userId } = key;
  const inFile: Sample[] = JSON.parse(await readFile(file, 'utf8'));
  const recorded = await findRecordedSpans(context, userId, spanOf(inFile));
  const samples = samplesOutside(
    recorded,
    inFile,
    await unusedSegment(context, key)
  );
  if (samples.length === 0) return;

  const zones = await listZones(context, userId);
  for (const sample of samples) sample.hidden = isInsideZone(sample, zones);
  const entries = samples.map(sample => ({
    rideId,
    userId,
    sample,
    recorded: true,
  }));
  await inTransaction(context, async transaction => {
    await storeSamples(transaction, entries);
    await markImported(transaction, key, spanOf(samples));
  });
}
