// Lays the changes that wait in the outbox over the server's data, so that they
// show at once. A refused change is left out, since it will not come about.

import { createSelector } from '@reduxjs/toolkit';
import { definitionOf } from '../commands';
import { selectUnsentEntries, type OutboxEntry } from './outbox';
import type { RootState } from './reducer';

/** The data as it is once this entry has arrived. A repeat must change nothing. */
export type ApplyEntry<Data> = (data: Data, entry: OutboxEntry) => Data;

export function awaitedBy(
  { waitsFor }: OutboxEntry,
  unsent: OutboxEntry[]
): OutboxEntry[] {
  return unsent.filter(({ id }) => waitsFor.includes(id));
}

/** The refused entries that stop this one: itself, or what it waits for. */
export function refusalsOf(
  entry: OutboxEntry,
  unsent: OutboxEntry[]
): OutboxEntry[] {
  if (entry.state === 'failed') return [entry];
  if (definitionOf(entry.command).neverGivesUp) return [];
  return awaitedBy(entry, unsent).flatMap(awaited =>
    refusalsOf(awaited, unsent)
  );
}

/** What will arrive without the rider doing anything. */
function waitingEntries(unsent: OutboxEntry[]): OutboxEntry[] {
  const noneIsRefused = unsent.every(({ state }) => state !== 'failed');
  return unsent.filter(
    entry => noneIsRefused || refusalsOf(entry, unsent).length === 0
  );
}

export const selectWaitingEntries = createSelector(
  [selectUnsentEntries],
  waitingEntries
);

export function withUnsent<Data>(
  data: Data,
  unsent: OutboxEntry[],
  apply: ApplyEntry<Data>
): Data {
  return waitingEntries(unsent).reduce(apply, data);
}

/** A selector of the stored data with the unsent changes laid over it. */
export function createUnsentSelector<Data>(
  selectStored: (state: RootState) => Data,
  apply: ApplyEntry<Data>
): (state: RootState) => Data {
  return createSelector([selectStored, selectUnsentEntries], (stored, unsent) =>
    withUnsent(stored, unsent, apply)
  );
}
