// The outbox's entries: each a command, and how far its delivery has got.

import {
  createSelector,
  createSlice,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { UploadState } from '@softpedal/shared';
import type { AnswerTo, Command, CommandType } from '../commands';
import type { Failure } from '../helpers/failure';
import type { RootState } from './reducer';

export interface OutboxEntry<Type extends CommandType = CommandType> {
  id: string;
  command: Command<Type>;
  /** Entries, of any queue, that must arrive first. */
  waitsFor: string[];
  state: UploadState;
  queuedAt: number;
  /** Why the last try did not work. Only `state` says whether that is final. */
  failure?: Failure;
}

interface Delivered<Type extends CommandType = CommandType> {
  entry: OutboxEntry<Type>;
  answer: AnswerTo<Type>;
}

export interface OutboxState {
  entries: OutboxEntry[];
}

const DONE_ENTRIES_KEPT = 10;

export function isFinish({ command }: OutboxEntry): boolean {
  return command.type === 'pressButton' && command.press === 'finish';
}

/** Riders look for these to say "done". The rest simply leave. */
function isShownWhenDone(entry: OutboxEntry): boolean {
  return entry.command.type === 'uploadMedia' || isFinish(entry);
}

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
    entryRewritten(
      state,
      {
        payload,
      }: PayloadAction<Pick<OutboxEntry, 'id' | 'command' | 'waitsFor'>>
    ) {
      const entry = state.entries.find(({ id }) => id === payload.id);
      if (entry) Object.assign(entry, payload);
    },
    entryDelivered(state, { payload }: PayloadAction<Delivered>) {
      const delivered = state.entries.find(({ id }) => id === payload.entry.id);
      if (delivered) delivered.state = 'done';
      const stillShown = state.entries
        .filter(entry => entry.state === 'done' && isShownWhenDone(entry))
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

export const {
  entryAdded,
  entryMoved,
  entryRewritten,
  entryDelivered,
  entryDiscarded,
} = outboxSlice.actions;

/** A filter for the entries of some types of command. */
export function hasType<Type extends CommandType>(
  ...types: Type[]
): (entry: OutboxEntry) => entry is OutboxEntry & OutboxEntry<Type> {
  return (entry): entry is OutboxEntry & OutboxEntry<Type> =>
    types.some(type => type === entry.command.type);
}

/** Matches the arrival of some types of command, and types the server's answer. */
export function isDeliveryOf<Type extends CommandType>(
  ...types: Type[]
): (action: Action) => action is PayloadAction<Delivered<Type>> {
  return (action): action is PayloadAction<Delivered<Type>> =>
    entryDelivered.match(action) && hasType(...types)(action.payload.entry);
}

export function selectEntries(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}

/** Everything that the server does not have yet, refused entries included. */
export const selectUnsentEntries = createSelector([selectEntries], entries =>
  entries.filter(({ state }) => state !== 'done')
);

function selectUnsentSamples(state: RootState, rideId: string): OutboxEntry[] {
  return selectUnsentEntries(state).filter(
    ({ command }) =>
      command.type === 'uploadSamples' && command.rideId === rideId
  );
}

export function selectHasUnsentSamples(
  state: RootState,
  rideId: string
): boolean {
  return selectUnsentSamples(state, rideId).length > 0;
}

export function selectHasWaitingSamples(
  state: RootState,
  rideId: string
): boolean {
  return selectUnsentSamples(state, rideId).some(
    entry => entry.state !== 'failed'
  );
}
