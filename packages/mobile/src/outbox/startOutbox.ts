// Delivers everything that must reach the server: each queue in order, again
// and again until the server has answered. Ids are made on the phone, so a
// repeat is harmless.

import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { backoffMs } from '../helpers/backoff';
import type { Core } from '../services/core';
import { selectIsSignedIn } from '../store/account';
import { connected } from '../store/connection';
import {
  entryAdded,
  entryDiscarded,
  entryMoved,
  QUEUE_OF,
  selectEntries,
  selectUnsentEntries,
  type NewEntry,
  type OutboxEntry,
  type QueueName,
} from '../store/outbox';
import { attemptDelivery } from './attemptDelivery';
import { isUrgent, nextEntry } from './nextEntry';
import { selectHoldsPositions } from './positionHold';
import { retryWhenStorageGrows } from './storageRetry';

const URGENT_RETRY_MS = 3 * SECOND_MS;

export interface Outbox {
  /** The entry is in the store at once, and on disk when this resolves. */
  add(entry: Omit<NewEntry, 'id'> & { id?: string }): Promise<void>;
  /** Tries now, whether the entry was refused or is waiting for its next try. */
  retry(id: string): void;
  /** Its photo or voice note leaves the phone with it. */
  discard(id: string): void;
}

interface Queue {
  name: QueueName;
  isBusy: boolean;
  failures: number;
  cancelRetry?: Unsubscribe;
}

export function startOutbox(core: Core): Outbox {
  const { device, store } = core;
  const queues = [...new Set(Object.values(QUEUE_OF))].map((name): Queue => ({
    name,
    isBusy: false,
    failures: 0,
  }));
  const unsent = (): OutboxEntry[] => selectUnsentEntries(store.getState());
  const find = (id: string): OutboxEntry | undefined =>
    selectEntries(store.getState()).find(entry => entry.id === id);

  async function drain(queue: Queue): Promise<void> {
    const state = store.getState();
    if (queue.isBusy || !selectIsSignedIn(state)) return;
    const entry = nextEntry(unsent(), queue.name, selectHoldsPositions(state));
    if (!entry) return;

    queue.cancelRetry?.();
    queue.isBusy = true;
    const outcome = await attemptDelivery(core, entry).finally(
      () => (queue.isBusy = false)
    );

    if (outcome === 'settled') {
      queue.failures = 0;
      drainAll();
      await core.flush();
    } else {
      const longestMs = isUrgent(unsent(), entry) ? URGENT_RETRY_MS : undefined;
      queue.cancelRetry = device.clock.after(
        backoffMs(queue.failures++, longestMs),
        () => drain(queue)
      );
    }
  }

  function drainAll(): void {
    queues.forEach(drain);
  }

  function retry(id: string): void {
    if (find(id)?.state === 'failed')
      store.dispatch(entryMoved({ id, state: 'queued' }));
    drainAll();
  }

  core.watch(selectIsSignedIn, drainAll);
  core.watch(selectHoldsPositions, drainAll);
  core.listen({ actionCreator: connected, effect: drainAll });
  device.network.watch(isConnected => isConnected && drainAll());
  retryWhenStorageGrows(core, retry);

  return {
    retry,
    async add({ id = uuid(), ...entry }) {
      const queuedAt = device.clock.now();
      store.dispatch(entryAdded({ ...entry, id, state: 'queued', queuedAt }));
      drainAll();
      await core.flush();
    },
    discard(id) {
      const file = find(id)?.file;
      store.dispatch(entryDiscarded(id));
      if (file) device.files.remove(file.name);
      drainAll();
    },
  };
}
