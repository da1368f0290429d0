// The outbox's entries: small records of calls that must reach the server.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Message, Topic, UploadState } from '@softpedal/shared';
import type { Failure } from '../helpers/failure';
import type { RootState } from './reducer';

/** The queue that each kind of entry waits in. Each queue keeps its order. */
export const QUEUE_OF = {
  ride: 'rideEvents',
  start: 'rideEvents',
  pause: 'rideEvents',
  resume: 'rideEvents',
  samples: 'rideEvents',
  finish: 'rideEvents',
  regroup: 'rideEvents',
  sos: 'sos',
  sosCleared: 'sos',
  message: 'messages',
  reaction: 'messages',
  photo: 'media',
  voice: 'media',
  post: 'media',
  profile: 'profile',
  settings: 'settings',
  zone: 'settings',
  contact: 'settings',
  sensor: 'settings',
} as const;

export type EntryKind = keyof typeof QUEUE_OF;
export type QueueName = (typeof QUEUE_OF)[EntryKind];

export interface NewEntry {
  id: string;
  kind: EntryKind;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
  /** Sends `body` and this file together as a multipart form. */
  file?: { name: string; mimeType: string };
  /** Sends the samples in this file as the body. */
  samplesFile?: string;
  rideId?: string;
  /** Entries, of any queue, that must arrive first. */
  waitsFor?: string[];
  /** What to fetch again once it has arrived. */
  refreshes?: Topic[];
  /** While it is unsent, the phone sends no positions. */
  changesPrivacy?: boolean;
  /** Shown while a message waits, and never sent. */
  preview?: Partial<Pick<Message, 'durationMs' | 'ride'>>;
}

export interface OutboxEntry extends NewEntry {
  state: UploadState;
  queuedAt: number;
  /** Why the last try did not work. Only `state` says whether that is final. */
  failure?: Failure;
}

export interface OutboxState {
  entries: OutboxEntry[];
}

// Riders look for these to say "done". The rest simply leave.
const SHOWN_WHEN_DONE: EntryKind[] = ['finish', 'photo', 'voice'];
const DONE_ENTRIES_KEPT = 10;

const initialState: OutboxState = { entries: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryAdded(state, { payload }: PayloadAction<OutboxEntry>) {
      if (!state.entries.some(({ id }) => id === payload.id))
        state.entries.push(payload);
    },
    entryMoved(
      state,
      { payload }: PayloadAction<Pick<OutboxEntry, 'id' | 'state' | 'failure'>>
    ) {
      const entry = state.entries.find(({ id }) => id === payload.id);
      if (!entry) return;
      entry.state = payload.state;
      // The same failure again is no change, so the outbox is not rewritten.
      if (entry.failure?.code !== payload.failure?.code)
        entry.failure = payload.failure;
    },
    entryDelivered(
      state,
      { payload }: PayloadAction<{ entry: OutboxEntry; answer: unknown }>
    ) {
      const delivered = state.entries.find(({ id }) => id === payload.entry.id);
      if (delivered) delivered.state = 'done';
      const stillShown = state.entries
        .filter(
          entry =>
            entry.state === 'done' && SHOWN_WHEN_DONE.includes(entry.kind)
        )
        .slice(-DONE_ENTRIES_KEPT);
      state.entries = state.entries.filter(
        entry => entry.state !== 'done' || stillShown.includes(entry)
      );
    },
    entryDiscarded(state, { payload }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== payload);
    },
  },
});

export const { entryAdded, entryMoved, entryDelivered, entryDiscarded } =
  outboxSlice.actions;

export function selectEntries(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}

/** Everything that the server does not have yet, refused entries included. */
export const selectUnsentEntries = createSelector([selectEntries], entries =>
  entries.filter(({ state }) => state !== 'done')
);

/** What will arrive without the rider doing anything. */
export const selectWaitingEntries = createSelector(
  [selectUnsentEntries],
  entries => entries.filter(({ state }) => state !== 'failed')
);

/** Then no position leaves the phone until the rider retries or discards it. */
export function selectPrivacyChangeFailed(state: RootState): boolean {
  return selectEntries(state).some(
    entry => entry.changesPrivacy && entry.state === 'failed'
  );
}

function hasSamples(entries: OutboxEntry[], rideId: string): boolean {
  return entries.some(
    entry => entry.kind === 'samples' && entry.rideId === rideId
  );
}

export function selectHasUnsentSamples(
  state: RootState,
  rideId: string
): boolean {
  return hasSamples(selectUnsentEntries(state), rideId);
}

export function selectHasWaitingSamples(
  state: RootState,
  rideId: string
): boolean {
  return hasSamples(selectWaitingEntries(state), rideId);
}
