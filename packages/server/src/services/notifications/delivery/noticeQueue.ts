// Works through the queued notices. Every instance does, each claiming a few at
// a time. A notice is tried until it is delivered or too old to be worth showing.

import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { backoffMs } from '../../../helpers/backoff';
import { fromNow } from '../../../helpers/clock';
import { coalesceRuns } from '../../../helpers/coalesceRuns';
import {
  deliverNotice,
  type DeliveryContext,
  type QueuedNotice,
} from './deliverNotice';
import { expiryOf } from '../notices';

/** Few enough to leave connections free for an SOS. */
const BATCH_SIZE = 4;
const TIMEOUT_MS = 10 * SECOND_MS;
/** A notice that a dead instance had claimed is free again after this. */
const CLAIM_MS = 15 * SECOND_MS;
const LONGEST_BACKOFF_MS = 5 * MINUTE_MS;
const LONGEST_URGENT_BACKOFF_MS = 10 * SECOND_MS;
/** New notices wake the queue at once. Polling finds those that had to wait. */
const POLL_MS = 2 * SECOND_MS;

export interface NoticeQueue {
  /** Resolves once this instance has tried everything that is due. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

async function claimBatch(
  { db, clock }: DeliveryContext,
  urgent: boolean
): Promise<QueuedNotice[]> {
  const { rows } = await sql<QueuedNotice>`
    with due as materialized (
      select id from queued_notices queued
      where urgent = ${urgent}
        and (not_before is null or not_before <= ${clock.now()})
        and not exists (
          select from queued_notices earlier
          where earlier.subject = queued.subject
            and earlier.audience = queued.audience
            and earlier.position < queued.position
        )
      order by position
      limit ${BATCH_SIZE}
      for update skip locked
    )
    update queued_notices
    set attempts = attempts + 1, not_before = ${fromNow(clock, CLAIM_MS)}
    where id in (select id from due)
    returning *
  `.execute(db);
  return rows;
}

async function attemptDelivery(
  context: DeliveryContext,
  queued: QueuedNotice
): Promise<void> {
  const { db, clock, log } = context;
  const { id, notice, attempts, queuedAt, urgent } = queued;
  const about = { noticeId: id, kind: notice.kind, attempts };
  try {
    if (expiryOf(notice, queuedAt) <= clock.now()) {
      log.warn(about, 'A notice expired before it could be delivered');
    } else {
      await pTimeout(deliverNotice(context, queued), {
        milliseconds: TIMEOUT_MS,
      });
    }
    await db.deleteFrom('queuedNotices').where('id', '=', id).execute();
  } catch (err) {
    log.error({ err, ...about }, 'A notice failed, and will be tried again');
    const waitMs = backoffMs(
      attempts,
      urgent ? LONGEST_URGENT_BACKOFF_MS : LONGEST_BACKOFF_MS
    );
    await db
      .updateTable('queuedNotices')
      .set({ notBefore: fromNow(clock, waitMs) })
      .where('id', '=', id)
      .execute();
  }
}

export function startNoticeQueue(context: DeliveryContext): NoticeQueue {
  let isClosed = false;

  async function deliverDue(urgent: boolean): Promise<void> {
    try {
      while (!isClosed) {
        const batch = await claimBatch(context, urgent);
        if (batch.length === 0) return;
        await Promise.all(
          batch.map(queued => attemptDelivery(context, queued))
        );
      }
    } catch (err) {
      context.log.warn({ err }, 'The notice queue could not be read');
    }
  }

  // Apart, so that an SOS never waits behind other notices.
  const deliverUrgent = coalesceRuns(() => deliverDue(true));
  const deliverOthers = coalesceRuns(() => deliverDue(false));

  async function flush(): Promise<void> {
    await Promise.all([deliverUrgent(), deliverOthers()]);
  }

  const polling = setInterval(flush, POLL_MS);
  context.bus.subscribe(async event => {
    if (event.kind !== 'noticeQueued') return;
    await (event.urgent ? deliverUrgent() : deliverOthers());
  });

  return {
    flush,
    close() {
      isClosed = true;
      clearInterval(polling);
      return flush();
    },
  };
}
