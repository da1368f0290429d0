// Sends one entry once, then marks it delivered, failed or waiting for a retry.

import { definitionOf, refreshedBy } from '../../commands';
import { isRetryable, toFailure } from '../../helpers/failure';
import { api } from '../../services/api';
import type { Core } from '../../services/core';
import { selectIsOffline } from '../../store/connection';
import {
  entryDelivered,
  entryDiscarded,
  entryMoved,
  selectUnsentEntries,
  type OutboxEntry,
} from '../../store/outbox';
import { deliver } from './deliver';

type Outcome = 'settled' | 'tryAgain';

function accept({ store }: Core, entry: OutboxEntry, answer: unknown): Outcome {
  // It may have been discarded meanwhile. The server has changed all the same.
  if (selectUnsentEntries(store.getState()).some(({ id }) => id === entry.id))
    store.dispatch(entryDelivered({ entry, answer }));
  store.dispatch(api.util.invalidateTags(refreshedBy(entry.command)));
  return 'settled';
}

function handleFailure(
  { device, store }: Core,
  { id, command }: OutboxEntry,
  error: unknown
): Outcome {
  device.log.error(`send ${command.type}`, error);
  const failure = toFailure(error);
  const { needlessAfter, neverGivesUp } = definitionOf(command);
  if (needlessAfter?.includes(failure.code)) {
    store.dispatch(entryDiscarded(id));
    return 'settled';
  }
  if (isRetryable(failure) || neverGivesUp) {
    store.dispatch(entryMoved({ id, state: 'queued', failure }));
    return 'tryAgain';
  }
  store.dispatch(entryMoved({ id, state: 'failed', failure }));
  return 'settled';
}

export function attemptDelivery(
  core: Core,
  entry: OutboxEntry
): Promise<Outcome> {
  const { id, command, failure } = entry;
  // Hours with no signal would otherwise rewrite the outbox twice for each try.
  if (!selectIsOffline(core.store.getState()))
    core.store.dispatch(entryMoved({ id, state: 'uploading', failure }));
  return deliver(core, command).then(
    answer => accept(core, entry, answer),
    error => handleFailure(core, entry, error)
  );
}
