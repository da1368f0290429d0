// The phone's copy of the rider's zones, emergency contacts and SOS, which must
// all work with no signal. The selectors lay unsent changes over it.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { NewContact, NewZone, OpenSos, Sos } from '@softpedal/shared';
import { isRetryable, type Failure } from '../helpers/failure';
import {
  entryDelivered,
  QUEUE_OF,
  selectWaitingEntries,
  type OutboxEntry,
} from './outbox';
import type { RootState } from './reducer';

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

/** The list as it is once the entry has arrived. A repeat changes nothing. */
function withChange<Item extends { id: string }>(
  items: Item[],
  { method, url, body }: OutboxEntry
): Item[] {
  if (method === 'DELETE') return items.filter(({ id }) => !url.endsWith(id));
  if (method === 'PATCH')
    return items.map(item =>
      url.endsWith(item.id) ? { ...item, ...body } : item
    );
  const added = body as Item;
  return items.some(({ id }) => id === added.id) ? items : [...items, added];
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
    builder.addCase(entryDelivered, (state, { payload: { entry, answer } }) => {
      const { kind, rideId } = entry;
      if (kind === 'zone') state.zones &&= withChange(state.zones, entry);
      if (kind === 'contact')
        state.contacts &&= withChange(state.contacts, entry);
      if (QUEUE_OF[kind] === 'sos' && rideId) {
        const sos = { ...(answer as Sos), rideId };
        state.sos = state.sos.filter(other => other.rideId !== rideId);
        if (sos.active) state.sos.push(sos);
      }
    }),
});

export const { safetyFetched } = safetySlice.actions;

/** Null until they have been downloaded. No position may be sent before that. */
export const selectZones = createSelector(
  [(state: RootState) => state.safety.zones, selectWaitingEntries],
  (zones, entries): NewZone[] | null =>
    zones &&
    entries.filter(({ kind }) => kind === 'zone').reduce(withChange, zones)
);

/** Null until they have been downloaded. */
export const selectContacts = createSelector(
  [(state: RootState) => state.safety.contacts, selectWaitingEntries],
  (contacts, entries): NewContact[] | null =>
    contacts &&
    entries
      .filter(({ kind }) => kind === 'contact')
      .reduce(withChange, contacts)
);

/** Every SOS that the rider has pressed and not cleared, oldest first. */
export const selectEverySos = createSelector(
  [(state: RootState) => state.safety.sos, selectWaitingEntries],
  (arrived, entries): MySos[] => {
    let open = arrived.map((sos): MySos => ({
      rideId: sos.rideId,
      receipt: sos,
    }));
    for (const { kind, rideId, failure } of entries) {
      if (QUEUE_OF[kind] !== 'sos' || !rideId) continue;
      const refusal = failure && !isRetryable(failure) ? failure : undefined;
      open = open.filter(sos => sos.rideId !== rideId);
      if (kind === 'sos') open.push({ rideId, receipt: null, refusal });
    }
    return open;
  }
);

/** The rider's latest SOS, sent or not, until they say that they are OK. */
export function selectMySos(state: RootState): MySos | null {
  return selectEverySos(state).at(-1) ?? null;
}

/** The rider has said that they are OK, and nobody has been told yet. */
export function selectIsClearingSos(state: RootState): boolean {
  return selectWaitingEntries(state).some(({ kind }) => kind === 'sosCleared');
}
