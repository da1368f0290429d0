// The phone's copy of the rider's zones, emergency contacts and SOS, which must
// all work with no signal. The selectors lay unsent changes over it.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { NewContact, NewZone, OpenSos, Sos } from '@softpedal/shared';
import { isRetryable, type Failure } from '../../helpers/failure';
import { withItem, withoutItem } from '../../helpers/lists';
import { entryDelivered, isDeliveryOf, type OutboxEntry } from '../outbox';
import type { RootState } from '../reducer';
import { createUnsentSelector, selectWaitingEntries } from '../unsent';

export interface SafetyState {
  zones: NewZone[] | null;
  contacts: NewContact[] | null;
  /** Oldest first. One left open on an earlier ride stays beside a new one. */
  sos: OpenSos[];
}

export interface MySos {
  rideId: string;
  /** What the server has done about it. Null until it has arrived there. */
  receipt: Sos | null;
  /** Why the server will not take it. It is tried again all the same. */
  refusal?: Failure;
}

const initialState: SafetyState = { zones: null, contacts: null, sos: [] };

function zonesAfter(
  zones: NewZone[] | null,
  { command }: OutboxEntry
): NewZone[] | null {
  if (!zones) return null;
  if (command.type === 'addZone') return withItem(zones, command.zone);
  if (command.type === 'removeZone') return withoutItem(zones, command.zoneId);
  return zones;
}

function contactsAfter(
  contacts: NewContact[] | null,
  { command }: OutboxEntry
): NewContact[] | null {
  if (!contacts) return null;
  if (command.type === 'addContact' || command.type === 'changeContact')
    return withItem(contacts, command.contact);
  if (command.type === 'removeContact')
    return withoutItem(contacts, command.contactId);
  return contacts;
}

function sosAfter(open: MySos[], { command, failure }: OutboxEntry): MySos[] {
  if (command.type !== 'raiseSos' && command.type !== 'clearSos') return open;
  const { rideId } = command;
  const others = open.filter(sos => sos.rideId !== rideId);
  if (command.type === 'clearSos') return others;
  const refusal = failure && !isRetryable(failure) ? failure : undefined;
  return [...others, { rideId, receipt: null, refusal }];
}

export const safetySlice = createSlice({
  name: 'safety',
  initialState,
  reducers: {
    safetyFetched(state, { payload }: PayloadAction<Partial<SafetyState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(entryDelivered, (state, { payload: { entry } }) => {
        state.zones = zonesAfter(state.zones, entry);
        state.contacts = contactsAfter(state.contacts, entry);
      })
      .addMatcher(
        isDeliveryOf('raiseSos', 'clearSos'),
        (state, { payload }) => {
          const { rideId } = payload.entry.command;
          state.sos = state.sos.filter(other => other.rideId !== rideId);
          if (payload.answer.active)
            state.sos.push({ ...payload.answer, rideId });
        }
      ),
});

export const { safetyFetched } = safetySlice.actions;

/** Null until they have been downloaded. No position may be sent before that. */
export const selectZones = createUnsentSelector(
  state => state.safety.zones,
  zonesAfter
);

/** Null until they have been downloaded. */
export const selectContacts = createUnsentSelector(
  state => state.safety.contacts,
  contactsAfter
);

const selectArrivedSos = createSelector(
  [(state: RootState) => state.safety.sos],
  arrived => arrived.map((sos): MySos => ({ rideId: sos.rideId, receipt: sos }))
);

/** Every SOS that the rider has pressed and not cleared, oldest first. */
export const selectEverySos = createUnsentSelector(selectArrivedSos, sosAfter);

/** The rider's latest SOS, sent or not, until they say that they are OK. */
export function selectMySos(state: RootState): MySos | null {
  return selectEverySos(state).at(-1) ?? null;
}

export function selectIsInSos(state: RootState, rideId: string): boolean {
  return selectMySos(state)?.rideId === rideId;
}

/** The rider has said that they are OK, and nobody has been told yet. */
export function selectIsClearingSos(state: RootState): boolean {
  return selectWaitingEntries(state).some(
    ({ command }) => command.type === 'clearSos'
  );
}
