// Writes a track out as JSON, GPX or a route's line. These are tasks for a worker.

import {
  distancesRidden,
  riddenSamples,
  trackFigures,
  trackLines,
  UNEDITED,
  UNTRIMMED,
  visibleSamples,
  type Sample,
  type Scope,
  type Track,
  type TrackFigures,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import {
  toGzipped,
  type Gzipped,
  type GzippedFile,
} from '../../helpers/gzipped';
import { lineFromPieces } from '../files/lineFromPieces';
import type { GivenLine } from '../maps/lines/givenLine';
import { heightsAt } from '../maps/terrain';
import { toGpxFile } from '../files/write/gpx';
import { listZones } from '../safety/zones';
import { loadTrack } from './loadTrack';
import { loadSamples, type TrackKey } from './samples';

/** A track, and how much of it one viewer has been found to see. */
interface TrackView extends TrackKey {
  scope: Scope;
}

/** What was ridden, outside the owner's zones. */
async function showableSamples(
  context: TaskContext,
  key: TrackKey
): Promise<Sample[]> {
  const ridden = riddenSamples(await loadTrack(context, key));
  return visibleSamples(ridden, await listZones(context, key.userId));
}

async function samplesInView(
  context: TaskContext,
  view: TrackView
): Promise<Sample[]> {
  return (await showableSamples(context, view)).map(sample => ({
    ...sample,
    powerW: view.scope.power ? sample.powerW : undefined,
    carried: undefined,
  }));
}

async function figuresOf(
  context: TaskContext,
  samples: Sample[]
): Promise<TrackFigures> {
  return trackFigures(samples, await heightsAt(context, samples));
}

export async function ownTrackAsJson(
  context: TaskContext,
  { whole, ...key }: TrackKey & { whole: boolean }
): Promise<Gzipped> {
  const edited = await loadTrack(context, key, whole ? UNTRIMMED : {});
  const figures = await figuresOf(context, riddenSamples(edited));
  const track: Track = { ...key, ...figures, ...edited };
  return toGzipped(JSON.stringify(track));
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
    ...(await figuresOf(context, samples)),
    ...UNEDITED,
    carried: [],
    samples: scope.speed
      ? samples
      : samples.map(sample => ({ ...sample, speedKmh: undefined })),
  };
  return toGzipped(JSON.stringify(track));
}

export async function viewAsGpx(
  context: TaskContext,
  { name, ...view }: TrackView & { name: string }
): Promise<GzippedFile> {
  const samples = await samplesInView(context, view);
  const { fileName, gpx } = toGpxFile({ name, segments: trackLines(samples) });
  return { fileName, ...toGzipped(gpx) };
}

/** Only where the rider moved on, since a fix wanders about during a stop. */
export async function trackAsLine(
  context: TaskContext,
  key: TrackKey
): Promise<GivenLine> {
  const pieces = trackLines(await showableSamples(context, key)).map(line => {
    const distances = distancesRidden(line);
    return line.filter((_, index) => distances[index] !== distances[index - 1]);
  });
  return lineFromPieces(pieces);
}

/** The whole recording, bad fixes included, for its owner's export. */
export async function samplesAsJson(
  context: TaskContext,
  key: TrackKey
): Promise<Gzipped> {
  return toGzipped(JSON.stringify(await loadSamples(context, key), null, 2));
}
