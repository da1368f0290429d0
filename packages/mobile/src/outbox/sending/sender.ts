// Keeps each queue's next entry on its way, and waits longer after each try
// that the server did not answer.

import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import { queueOf } from '../../commands';
import { backoffMs } from '../../helpers/async/backoff';
import type { Core } from '../../services/core';
import { selectIsSignedIn } from '../../store/account';
import { hasType, type OutboxEntry } from '../../store/outbox';
import { selectWaitingEntries } from '../../store/unsent';
import { attemptDelivery } from './attemptDelivery';
import { nextEntries, urgentIds } from './nextEntries';
import { selectHoldsPositions } from '../positionHold';

const URGENT_RETRY_MS = 3 * SECOND_MS;

export interface Sender {
  /** Sends whatever is next, unless it is waiting for its next try. */
  sendDue(): void;
  /** The same, once these entries have been spared the rest of that wait. */
  sendNow(entries: OutboxEntry[]): void;
}

/** Files go one at a time, or they would take every connection from an SOS. */
function cannotOverlap(one: OutboxEntry, other: OutboxEntry): boolean {
  return (
    queueOf(one.command) === queueOf(other.command) ||
    [one, other].every(hasType('uploadMedia'))
  );
}

export function createSender(core: Core): Sender {
  const { clock, log } = core.device;
  const inFlight = new Set<OutboxEntry>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, Unsubscribe>();
  const waiting = (): OutboxEntry[] =>
    selectWaitingEntries(core.store.getState());

  function retryLater(entry: OutboxEntry): void {
    const failures = failureCounts.get(entry.id) ?? 0;
    const isUrgent = urgentIds(waiting()).has(entry.id);
    const delayMs = backoffMs(failures, isUrgent ? URGENT_RETRY_MS : undefined);
    failureCounts.set(entry.id, failures + 1);
    retryTimers.set(
      entry.id,
      clock.after(delayMs, () => sendNow([entry]))
    );
  }

  async function send(entry: OutboxEntry): Promise<void> {
    inFlight.add(entry);
    const outcome = await attemptDelivery(core, entry).catch(
      log.errorIn('take in an answer')
    );
    inFlight.delete(entry);
    if (outcome !== 'settled') {
      retryLater(entry);
      return sendDue();
    }
    failureCounts.delete(entry.id);
    // An answer shows that the signal is back.
    sendNow(waiting().filter(({ failure }) => failure?.code === 'unreachable'));
    await core.flush();
  }

  function sendDue(): void {
    const state = core.store.getState();
    if (!selectIsSignedIn(state)) return;
    for (const entry of nextEntries(waiting(), selectHoldsPositions(state))) {
      const mustWait =
        retryTimers.has(entry.id) ||
        [...inFlight].some(other => cannotOverlap(entry, other));
      if (!mustWait) send(entry).catch(log.errorIn('save the outbox'));
    }
  }

  function sendNow(entries: OutboxEntry[]): void {
    for (const { id } of entries) {
      retryTimers.get(id)?.();
      retryTimers.delete(id);
    }
    sendDue();
  }

  return { sendDue, sendNow };
}
