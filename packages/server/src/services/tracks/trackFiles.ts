// Writes a track out as JSON or GPX. These are tasks for a worker.

import {
  cleanSamples,
  trackLines,
  visibleSamples,
  type Sample,
  type Scope,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import {
  toGzipped,
  type Gzipped,
  type GzippedFile,
} from '../../helpers/gzipped';
import { toGpxFile } from '../routes/gpxFile';
import { listZones } from '../safety/zones';
import { loadSamples, type TrackKey } from './samples';
import { totalsOf } from './totals';

/** A track, and how much of it one viewer has been found to see. */
export interface TrackView extends TrackKey {
  scope: Scope;
  showsHidden: boolean;
}

async function samplesInView(
  context: TaskContext,
  view: TrackView
): Promise<Sample[]> {
  const stored = await loadSamples(context, view);
  const clean = cleanSamples(stored, context.clock.now().getTime());
  if (view.showsHidden) return clean;
  return visibleSamples(clean, await listZones(context, view.userId));
}

export async function viewAsJson(
  context: TaskContext,
  view: TrackView
): Promise<Gzipped> {
  const { rideId, userId, scope } = view;
  const samples = await samplesInView(context, view);
  const track = {
    rideId,
    userId,
    ...(await totalsOf(context, samples)),
    samples: samples.map(sample => ({
      ...sample,
      speedKmh: scope.speed ? sample.speedKmh : undefined,
      powerW: scope.power ? sample.powerW : undefined,
    })),
  };
  return toGzipped(JSON.stringify(track));
}

export async function viewAsGpx(
  context: TaskContext,
  { name, ...view }: TrackView & { name: string }
): Promise<GzippedFile> {
  const samples = (await samplesInView(context, view)).map(sample =>
    view.scope.power ? sample : { ...sample, powerW: undefined }
  );
  const { fileName, gpx } = toGpxFile({ name, segments: trackLines(samples) });
  return { fileName, ...toGzipped(gpx) };
}

/** The whole recording, bad fixes included, for its owner's export. */
export async function samplesAsJson(
  context: TaskContext,
  key: TrackKey
): Promise<Gzipped> {
  return toGzipped(JSON.stringify(await loadSamples(context, key), null, 2));
}
