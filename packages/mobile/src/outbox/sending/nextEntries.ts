// Which entry of each queue goes next.

import { definitionOf, queueOf } from '../../commands';
import type { OutboxEntry } from '../../store/outbox';
import { awaitedBy } from '../../store/unsent';

/** Urgent commands, and the creation and Start that an SOS waits for. */
export function urgentIds(waiting: OutboxEntry[]): Set<string> {
  return new Set(
    waiting
      .filter(({ command }) => definitionOf(command).isUrgent)
      .flatMap(({ id, waitsFor }) => [id, ...waitsFor])
  );
}

/**
 * The urgent ones first, then the oldest. Samples that are held back let the
 * rest of their queue pass.
 */
export function nextEntries(
  waiting: OutboxEntry[],
  holdsPositions: boolean
): OutboxEntry[] {
  const urgent = urgentIds(waiting);
  const inOrder = [
    ...waiting.filter(({ id }) => urgent.has(id)),
    ...waiting.filter(({ id }) => !urgent.has(id)),
  ];
  const firstByQueue = new Map<string, OutboxEntry>();
  for (const entry of inOrder) {
    const queue = queueOf(entry.command);
    const isHeldBack = holdsPositions && entry.command.type === 'uploadSamples';
    if (!isHeldBack && !firstByQueue.has(queue)) firstByQueue.set(queue, entry);
  }
  return [...firstByQueue.values()].filter(
    entry => awaitedBy(entry, waiting).length === 0
  );
}
