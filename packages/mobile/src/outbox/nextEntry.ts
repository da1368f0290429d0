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
  const waiting = unsent.filter(({ kind }) => QUEUE_OF[kind] === queue);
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
  const awaitedBy = ({ waitsFor = [] }: OutboxEntry): OutboxEntry[] =>
    unsent.filter(({ id }) => waitsFor.includes(id));
  const isStuck = (entry: OutboxEntry): boolean =>
    entry.state === 'failed' ||
    (entry.kind === 'samples' && holdsPositions) ||
    (entry.kind !== 'sos' && awaitedBy(entry).some(isStuck));

  const next = inOrder(unsent, queue).find(entry => !isStuck(entry));
  return next && awaitedBy(next).every(isStuck) ? next : null;
}
