// My signal to the group goes through the outbox, and shows on this phone at once.

import { createSelector } from '@reduxjs/toolkit';
import type { Signal } from '@softpedal/shared';
import { selectRide } from '../services/liveRides';
import { hasType, type OutboxEntry } from '../store/outbox';
import { selectRecording } from '../store/recording';
import type { RootState } from '../store/reducer';
import { selectWaitingEntries } from '../store/unsent';
import type { Client } from './client';

/** Null takes it back. It waits for my Start, which may be what gives me a place. */
export function queueSignal(
  { device, outbox, store }: Client,
  rideId: string,
  signal: Signal | null
): Promise<void> {
  const recording = selectRecording(store.getState());
  const waitsFor = recording?.rideId === rideId ? recording.startEntryIds : [];
  const at = new Date(device.clock.now()).toISOString();
  return outbox.add({ type: 'setSignal', rideId, signal, at }, { waitsFor });
}

const selectWaitingSignals = createSelector([selectWaitingEntries], entries =>
  entries.filter(hasType('setSignal'))
);

export function selectUnsentSignal(
  state: RootState,
  rideId: string
): OutboxEntry<'setSignal'> | undefined {
  return selectWaitingSignals(state)
    .filter(({ command }) => command.rideId === rideId)
    .at(-1);
}

export function selectMySignal(
  state: RootState,
  rideId: string
): Signal | null {
  const unsent = selectUnsentSignal(state, rideId);
  if (unsent) return unsent.command.signal;
  const me = selectRide(state, rideId)?.attendees.find(
    ({ userId }) => userId === state.account.user?.id
  );
  return me?.signal ?? null;
}
