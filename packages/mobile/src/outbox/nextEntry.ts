// Which entry of a queue goes next.

import { QUEUE_OF, type OutboxEntry, type QueueName } from '../store/outbox';

/** A refused entry, and whatever needs it, lets the rest of the queue pass. */
export function nextEntry(
  unsent: OutboxEntry[],
  queue: QueueName
): OutboxEntry | null {
  for (const entry of unsent) {
    if (QUEUE_OF[entry.kind] !== queue || entry.state === 'failed') continue;
    const awaited = unsent.filter(({ id }) => entry.waitsFor?.includes(id));
    if (awaited.some(({ state }) => state !== 'failed')) return null;
    if (awaited.length === 0 || entry.kind === 'sos') return entry;
  }
  return null;
}
