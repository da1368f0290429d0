// Sends one entry once, then marks it delivered, failed or waiting for a retry.

import { isRetryable, toFailure, type Failure } from '../helpers/failure';
import { api } from '../services/api';
import type { Core } from '../services/core';
import { selectIsOffline } from '../store/connection';
import {
  entryDelivered,
  entryDiscarded,
  entryMoved,
  QUEUE_OF,
  selectUnsentEntries,
  type EntryKind,
  type OutboxEntry,
} from '../store/outbox';
import { deliver } from './deliver';

type Outcome = 'settled' | 'tryAgain';

/** These have nothing left to do once their message, ride or sensor is gone. */
const NEEDLESS_WHEN_GONE: EntryKind[] = ['reaction', 'sosCleared', 'sensor'];

function accept({ store }: Core, entry: OutboxEntry, answer: unknown): Outcome {
  // The rider may have signed out meanwhile.
  if (selectUnsentEntries(store.getState()).some(({ id }) => id === entry.id)) {
    store.dispatch(entryDelivered({ entry, answer }));
    if (entry.refreshes)
      store.dispatch(api.util.invalidateTags(entry.refreshes));
  }
  return 'settled';
}

function handleFailure(
  { store }: Core,
  { id, kind }: OutboxEntry,
  failure: Failure
): Outcome {
  if (failure.code === 'not_found' && NEEDLESS_WHEN_GONE.includes(kind)) {
    store.dispatch(entryDiscarded(id));
    return 'settled';
  }
  const isRefused = !isRetryable(failure);
  if (isRefused && kind !== 'sos') {
    store.dispatch(entryMoved({ id, state: 'failed', failure }));
    return 'settled';
  }
  // A refused SOS gives way only to the rider's later word, which it would block.
  const latestPress = selectUnsentEntries(store.getState())
    .filter(entry => QUEUE_OF[entry.kind] === 'sos')
    .at(-1);
  if (isRefused && latestPress?.id !== id) {
    store.dispatch(entryDiscarded(id));
    return 'settled';
  }
  store.dispatch(entryMoved({ id, state: 'queued', failure }));
  return 'tryAgain';
}

export function attemptDelivery(
  core: Core,
  entry: OutboxEntry
): Promise<Outcome> {
  const { id, failure } = entry;
  // Hours with no signal would otherwise rewrite the outbox twice for each try.
  if (!selectIsOffline(core.store.getState()))
    core.store.dispatch(entryMoved({ id, state: 'uploading', failure }));
  return deliver(core, entry).then(
    answer => accept(core, entry, answer),
    error => handleFailure(core, entry, toFailure(error))
  );
}
