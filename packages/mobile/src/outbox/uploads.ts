// Groups the outbox's entries for the Uploads screen: one ride is one upload.

import { createSelector } from '@reduxjs/toolkit';
import type { UploadState } from '@softpedal/shared';
import { definitionOf, rideIdOf } from '../commands';
import type { UploadKind } from '../commands/definition';
import {
  selectEntries,
  selectUnsentEntries,
  type OutboxEntry,
} from '../store/outbox';
import type { RootState } from '../store/reducer';

/** These cannot be discarded while they may still arrive. */
const NOT_DISCARDABLE: UploadKind[] = ['track', 'sos', 'sosCleared'];

export interface Upload {
  key: string;
  kind: UploadKind;
  /** The entry that speaks for it: a failed one, or else the next to go. */
  entry: OutboxEntry;
  failedIds: string[];
}

function toUploads(entries: OutboxEntry[]): Upload[] {
  const uploads = new Map<string, Upload>();
  for (const entry of entries) {
    const kind = definitionOf(entry.command).shownAs(entry.command);
    const key =
      kind === 'track' ? `track-${rideIdOf(entry.command)}` : entry.id;
    const upload = uploads.get(key) ?? { key, kind, entry, failedIds: [] };
    if (entry.state === 'failed') {
      if (upload.failedIds.length === 0) upload.entry = entry;
      upload.failedIds.push(entry.id);
    }
    uploads.set(key, upload);
  }
  return [...uploads.values()];
}

export const selectUploads = createSelector([selectUnsentEntries], toUploads);

/** The last few tracks, photos and voice notes to arrive, newest first. */
export const selectDoneUploads = createSelector(
  [selectEntries, selectUploads],
  (entries, unsent) =>
    toUploads(entries.filter(({ state }) => state === 'done'))
      .filter(({ key }) => !unsent.some(upload => upload.key === key))
      .reverse()
);

export function selectTrackUpload(
  state: RootState,
  rideId: string
): Upload | undefined {
  return selectUploads(state).find(
    ({ kind, entry }) => kind === 'track' && rideIdOf(entry.command) === rideId
  );
}

/** An upload leaves the outbox once it has arrived. */
export function uploadStateOf(upload?: Upload): UploadState {
  return upload?.entry.state ?? 'done';
}

export function discardableIds({ kind, entry, failedIds }: Upload): string[] {
  const canWithdraw =
    entry.state === 'queued' && !NOT_DISCARDABLE.includes(kind);
  return canWithdraw ? [entry.id] : failedIds;
}
