// The recordings that this phone still holds.

import {
  applyEdits,
  cleanSamples,
  riddenSamples,
  trackFigures,
  UNEDITED,
  type Track,
} from '@softpedal/shared';
import { rideIdOf } from '../commands';
import { batchFiles, readBatches } from '../outbox/sampleFiles';
import type { Core } from '../services/core';
import { selectUnsentEntries } from '../store/outbox';
import { trackForgotten, type StoredTrack } from '../store/riding/recording';

const TRACKS_KEPT = 10;

export type TrackContent = Omit<Track, 'rideId' | 'userId'>;

export async function readTrack(
  { device: { clock, files } }: Core,
  track: StoredTrack
): Promise<TrackContent> {
  const batches = await readBatches(files, track);
  const clean = cleanSamples(batches.flat(), clock.now());
  const edited = applyEdits(clean, UNEDITED);
  return { ...edited, ...trackFigures(riddenSamples(edited)) };
}

export async function forgetTrack(
  { device: { files }, store }: Core,
  track: StoredTrack
): Promise<void> {
  await Promise.all(batchFiles(track).map(name => files.remove(name)));
  store.dispatch(trackForgotten(track.rideId));
}

/** Keeps the newest few, and any that the server lacks a part of. */
export async function forgetOldTracks(core: Core): Promise<void> {
  const state = core.store.getState();
  const unsent = selectUnsentEntries(state);
  for (const track of state.recording.finished.slice(0, -TRACKS_KEPT)) {
    if (!unsent.some(({ command }) => rideIdOf(command) === track.rideId))
      await forgetTrack(core, track);
  }
}
