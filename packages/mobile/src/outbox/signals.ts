// My signal to the group goes through the outbox, and shows on this phone at once.

import type { Signal } from '@softpedal/shared';
import { selectRide } from '../services/rides/liveRides';
import { selectMyId } from '../store/account';
import { hasType, selectUnsentEntries } from '../store/outbox';
import { selectRecordingOf } from '../store/riding/recording';
import type { RootState } from '../store/reducer';
import { refusalsOf } from '../store/unsent';
import type { Client } from './client';

/** Null takes it back. It waits for my Start, which may be what gives me a place. */
export function queueSignal(
  { device, outbox, store }: Client,
  rideId: string,
  signal: Signal | null
): Promise<void> {
  const waitsFor = selectRecordingOf(store.getState(), rideId)?.startEntryIds;
  const at = new Date(device.clock.now()).toISOString();
  return outbox.add({ type: 'setSignal', rideId, signal, at }, { waitsFor });
}

export interface SignalStatus {
  signal: Signal;
  delivery: 'sent' | 'unsent' | 'refused' | 'takingBack';
}

/** What I have signalled, and whether the group has it. Null if nothing. */
export function selectSignalStatus(
  state: RootState,
  rideId: string
): SignalStatus | null {
  const stored = selectRide(state, rideId)?.attendees.find(
    ({ userId }) => userId === selectMyId(state)
  )?.signal;
  const unsent = selectUnsentEntries(state);
  const press = unsent
    .filter(hasType('setSignal'))
    .find(({ command }) => command.rideId === rideId);
  const isWaiting = press && refusalsOf(press, unsent).length === 0;

  if (press?.command.signal)
    return {
      signal: press.command.signal,
      delivery: isWaiting ? 'unsent' : 'refused',
    };
  return stored
    ? { signal: stored, delivery: isWaiting ? 'takingBack' : 'sent' }
    : null;
}

/** My signal as it is once what waits has arrived. */
export function selectMySignal(
  state: RootState,
  rideId: string
): Signal | null {
  const status = selectSignalStatus(state, rideId);
  const stands = status?.delivery === 'sent' || status?.delivery === 'unsent';
  return stands ? status.signal : null;
}
