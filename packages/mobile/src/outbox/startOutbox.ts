// Delivers everything that must reach the server: each queue in order, again
// and again until the server has answered. Ids are made on the phone, so a
// repeat is harmless.

import { SECOND_MS, type Stop } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { backoffMs } from '../helpers/backoff';
import { isPassing, toFailure } from '../helpers/failure';
import type { Core } from '../runtime/createCore';
import { api } from '../services/api';
import { selectIsSignedIn } from '../store/account';
import { connected } from '../store/connection';
import {
  entryAdded,
  entryDelivered,
  entryDiscarded,
  entryMoved,
  QUEUE_OF,
  selectUnsentEntries,
  type NewEntry,
  type OutboxEntry,
  type QueueName,
} from '../store/outbox';
import { deliver } from './deliver';
import { nextEntry } from './nextEntry';

const SOS_RETRY_MS = 3 * SECOND_MS;

export interface Outbox {
  /** The entry is in the store at once, and on disk when this resolves. */
  add(entry: Omit<NewEntry, 'id'> & { id?: string }): Promise<void>;
  retry(id: string): void;
  discard(id: string): void;
}

interface Queue {
  name: QueueName;
  isBusy: boolean;
  failures: number;
  cancelRetry?: Stop;
}

export function startOutbox(core: Core): Outbox {
  const { device, store } = core;
  const queues = [...new Set(Object.values(QUEUE_OF))].map((name): Queue => ({
    name,
    isBusy: false,
    failures: 0,
  }));
  const unsent = (): OutboxEntry[] => selectUnsentEntries(store.getState());

  /** False when the entry has to be tried again later. */
  async function settle(entry: OutboxEntry): Promise<boolean> {
    const { id } = entry;
    store.dispatch(entryMoved({ id, state: 'uploading' }));
    try {
      const answer = await deliver(core, entry);
      // The rider may have signed out meanwhile.
      if (!unsent().some(other => other.id === id)) return true;
      store.dispatch(entryDelivered({ entry, answer }));
      if (entry.refreshes)
        store.dispatch(api.util.invalidateTags(entry.refreshes));
      return true;
    } catch (error) {
      const failure = toFailure(error);
      const tryAgain = isPassing(failure) || entry.kind === 'sos';
      store.dispatch(
        entryMoved(
          tryAgain ? { id, state: 'queued' } : { id, state: 'failed', failure }
        )
      );
      return !tryAgain;
    }
  }

  async function drain(queue: Queue): Promise<void> {
    const entry = nextEntry(unsent(), queue.name);
    if (!entry || queue.isBusy || !selectIsSignedIn(store.getState())) return;

    queue.cancelRetry?.();
    queue.isBusy = true;
    const isSettled = await settle(entry);
    queue.isBusy = false;

    if (isSettled) {
      queue.failures = 0;
      drainAll();
    } else {
      const longestMs = queue.name === 'sos' ? SOS_RETRY_MS : undefined;
      queue.cancelRetry = device.clock.after(
        backoffMs(queue.failures++, longestMs),
        () => drain(queue)
      );
    }
  }

  function drainAll(): void {
    queues.forEach(drain);
  }

  core.watch(selectIsSignedIn, drainAll);
  core.listen({ actionCreator: connected, effect: drainAll });
  device.network.watch(isConnected => isConnected && drainAll());

  return {
    async add({ id = uuid(), ...entry }) {
      store.dispatch(
        entryAdded({
          ...entry,
          id,
          state: 'queued',
          queuedAt: device.clock.now(),
        })
      );
      drainAll();
      await core.flush();
    },
    retry(id) {
      store.dispatch(entryMoved({ id, state: 'queued' }));
      drainAll();
    },
    discard(id) {
      store.dispatch(entryDiscarded(id));
      drainAll();
    },
  };
}
