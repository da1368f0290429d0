// Groups the outbox's entries for the Uploads screen: one ride is one upload.

import { createSelector } from '@reduxjs/toolkit';
import type { UploadState } from '@softpedal/shared';
import {
  selectEntries,
  selectUnsentEntries,
  type OutboxEntry,
} from '../store/outbox';
import type { RootState } from '../store/reducer';

const SHOWN_AS = {
  ride: 'track',
  start: 'track',
  pause: 'track',
  resume: 'track',
  samples: 'track',
  finish: 'track',
  regroup: 'regroup',
  sos: 'sos',
  sosCleared: 'sosCleared',
  message: 'message',
  reaction: 'reaction',
  photo: 'photo',
  voice: 'voice',
  post: 'post',
  profile: 'profile',
  settings: 'settings',
  zone: 'zone',
  contact: 'contact',
  sensor: 'sensor',
} as const;

export type UploadKind = (typeof SHOWN_AS)[OutboxEntry['kind']];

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
    const kind = SHOWN_AS[entry.kind];
    const key = kind === 'track' ? `track-${entry.rideId}` : entry.id;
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
    ({ kind, entry }) => kind === 'track' && entry.rideId === rideId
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
