// A recording on disk: numbered files of one sample a line. Each file is one
// upload, so sending it costs the same however long the ride has been.

import { sample, type Sample } from '@softpedal/shared';
import type { Files } from '../device/files';
import type { StoredTrack } from '../store/riding/recording';

type TrackFiles = Pick<StoredTrack, 'rideId' | 'openBatch'>;

export function batchFile(rideId: string, batch: number): string {
  return `rides/${rideId}.${batch}.jsonl`;
}

export function batchFiles({ rideId, openBatch }: TrackFiles): string[] {
  return Array.from({ length: openBatch + 1 }, (_, batch) =>
    batchFile(rideId, batch)
  );
}

/** The line break comes first, so a line torn by a kill cannot spoil the next. */
export function appendSample(
  files: Files,
  name: string,
  recorded: Sample
): Promise<void> {
  return files.append(name, `\n${JSON.stringify(recorded)}`);
}

function parseLine(line: string): Sample[] {
  try {
    return [sample.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

export async function readBatch(files: Files, name: string): Promise<Sample[]> {
  const text = (await files.read(name)) ?? '';
  return text.split('\n').filter(Boolean).flatMap(parseLine);
}

export function readBatches(
  files: Files,
  track: TrackFiles
): Promise<Sample[][]> {
  return Promise.all(batchFiles(track).map(name => readBatch(files, name)));
}
