// Queues a notice. Call these with the context of the transaction that causes
// it, so that the change and its notice are stored together or not at all.

import type { Notice } from '@softpedal/shared';
import type { Expression } from 'kysely';
import type { BaseContext } from '../../context';
import type { Audience } from '../../db/tables/notifications';
import {
  isSosNotice,
  referencesOf,
  subjectOf,
  type SosNotice,
} from './notices';

type NoticeContext = Pick<BaseContext, 'db' | 'clock'>;

/** Ids, or a subquery that gives them, so that thousands need not leave the database. */
type Recipients = string[] | Expression<string[]>;

async function enqueue(
  { db, clock }: NoticeContext,
  audience: Audience,
  recipientIds: Recipients,
  notice: Notice,
  notBefore: Date | null = null
): Promise<void> {
  if (Array.isArray(recipientIds) && recipientIds.length === 0) return;
  await db
    .insertInto('queuedNotices')
    .values({
      notice: JSON.stringify(notice),
      audience,
      recipientIds,
      subject: subjectOf(notice),
      urgent: isSosNotice(notice),
      queuedAt: clock.now(),
      notBefore,
      ...referencesOf(notice),
    })
    .execute();
}

/**
 * One row, however many riders there are. Their switches, mutes and blocks are
 * applied when it is delivered.
 */
export function notify(
  context: NoticeContext,
  userIds: Recipients,
  notice: Notice
): Promise<void> {
  return enqueue(context, 'riders', userIds, notice);
}

/** It takes the place of any notice of the same SOS that is still held back. */
export async function notifyRidersOfSos(
  context: NoticeContext,
  userIds: string[],
  notice: SosNotice,
  heldUntil: Date | null = null
): Promise<void> {
  await context.db
    .deleteFrom('queuedNotices')
    .where('subject', '=', subjectOf(notice))
    .where('attempts', '=', 0)
    .where('notBefore', 'is not', null)
    .execute();
  await enqueue(context, 'riders', userIds, notice, heldUntil);
}

/** Each emergency contact is sent their own link to the SOS. */
export function notifyContacts(
  context: NoticeContext,
  contactIds: string[],
  notice: SosNotice
): Promise<void> {
  return enqueue(context, 'contacts', contactIds, notice);
}
