// Which entry of a queue goes next.

import { QUEUE_OF, type OutboxEntry, type QueueName } from '../store/outbox';

function holdsUpSos(unsent: OutboxEntry[], { id }: OutboxEntry): boolean {
  return unsent.some(sos => sos.kind === 'sos' && sos.waitsFor?.includes(id));
}

export function isUrgent(unsent: OutboxEntry[], entry: OutboxEntry): boolean {
  return QUEUE_OF[entry.kind] === 'sos' || holdsUpSos(unsent, entry);
}

/** What an SOS waits for goes ahead of whatever an earlier ride left behind. */
function inOrder(unsent: OutboxEntry[], queue: QueueName): OutboxEntry[] {
  const alarms = unsent.filter(({ kind }) => kind === 'sos');
  const waiting = unsent.filter(
    ({ kind, state }) => QUEUE_OF[kind] === queue && state !== 'failed'
  );
  return [
    ...waiting.filter(entry => holdsUpSos(alarms, entry)),
    ...waiting.filter(entry => !holdsUpSos(alarms, entry)),
  ];
}

/**
 * A refused entry, whatever needs it, and samples that are held back all let
 * the rest of the queue pass.
 */
export function nextEntry(
  unsent: OutboxEntry[],
  queue: QueueName,
  holdsPositions: boolean
): OutboxEntry | null {
  for (const entry of inOrder(unsent, queue)) {
    if (entry.kind === 'samples' && holdsPositions) continue;
    const awaited = unsent.filter(({ id }) => entry.waitsFor?.includes(id));
    if (awaited.some(({ state }) => state === 'failed')) {
      if (entry.kind === 'sos') return entry;
      continue;
    }
    return awaited.length === 0 ? entry : null;
  }
  return null;
}
