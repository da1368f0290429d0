// E-mails the news of a ride that a rider must not miss, when no phone of theirs
// has taken it. All that waits about one ride goes in one plain-text mail.

import { MINUTE_MS, type PushPayload } from '@softpedal/shared';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { translator, type Translate } from '../../i18n';
import { isRecipientRefusal } from '../mail/mailer';
import { stopMailUrl } from './stopMail';
import { findWaiting } from './waiting';

const MAILS_AT_ONCE = 4;
const RETRY_MS = 2 * MINUTE_MS;

interface DueMail {
  userId: string;
  notificationIds: string[];
}

function dueMails({ db, clock }: Context): Promise<DueMail[]> {
  return db
    .selectFrom('waitingNotifications')
    .select(['userId', sql<string[]>`array_agg(id)`.as('notificationIds')])
    .where('mailAt', 'is not', null)
    .groupBy(['userId', 'rideId'])
    .having(sql`min(mail_at)`, '<=', clock.now())
    .orderBy(sql`min(mail_at)`)
    .execute();
}

/** The quotation marks make the mailer encode it, so no title is read as MIME. */
function subjectLine({ kind, title }: PushPayload, t: Translate): string {
  if (kind === 'rideCancelled') return t('mail.news.cancelled', { title });
  if (kind === 'placeGiven') return t('mail.news.placeGiven', { title });
  return t('mail.news.changed', { title });
}

async function sendIfWanted(
  context: Context,
  { userId, notificationIds }: DueMail
): Promise<void> {
  const rider = await context.db
    .selectFrom('users')
    .innerJoin('settings', 'settings.userId', 'users.id')
    .select(['email', 'language', 'alerts'])
    .where('users.id', '=', userId)
    .where('suspended', '=', false)
    .executeTakeFirst();
  const news = await findWaiting(context, userId, notificationIds);
  const latest = news.at(-1);
  if (!rider || rider.alerts.rideMail === false || !latest) return;

  const t = translator(rider.language);
  const url = stopMailUrl(context, userId, rider.language);
  await context.mailer.send({
    to: rider.email,
    subject: subjectLine(latest, t),
    text: [
      latest.title,
      ...news.map(({ body }) => body),
      t('mail.news.footer', { url }),
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

async function attemptMail(context: Context, due: DueMail): Promise<void> {
  const { db, clock, log } = context;
  let mailAt: Date | null = null;
  try {
    await sendIfWanted(context, due);
  } catch (err) {
    if (!isRecipientRefusal(err)) mailAt = fromNow(clock, RETRY_MS);
    log.error({ err, retryAt: mailAt }, 'News of a ride could not be mailed');
  }
  await db
    .updateTable('waitingNotifications')
    .set({ mailAt })
    .where('userId', '=', due.userId)
    .where('id', 'in', due.notificationIds)
    .execute();
}

/** A job, so only one instance runs it at a time. */
export async function mailUntakenNotices(context: Context): Promise<void> {
  const limit = pLimit(MAILS_AT_ONCE);
  const mails = await dueMails(context);
  try {
    await Promise.all(mails.map(due => limit(attemptMail, context, due)));
  } finally {
    // After a failure the next run takes over, and must not race with this one.
    limit.clearQueue();
  }
}
