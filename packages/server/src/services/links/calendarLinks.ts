// A rider's one link to their calendar feed.

import type { ShareLink } from '@softpedal/shared';
import type { Context } from '../../context';
import { newLinkToken } from '../../helpers/secrets';
import { toShareLink } from './shareLink';

export async function getCalendarLink(
  context: Context,
  userId: string
): Promise<ShareLink> {
  const link = await context.db
    .selectFrom('calendarLinks')
    .select('token')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return toShareLink(context, 'calendar', link);
}

export async function makeCalendarLink(
  context: Context,
  userId: string
): Promise<ShareLink> {
  await context.db
    .insertInto('calendarLinks')
    .values({ userId, token: newLinkToken() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return getCalendarLink(context, userId);
}

export async function withdrawCalendarLink(
  { db }: Context,
  userId: string
): Promise<void> {
  await db.deleteFrom('calendarLinks').where('userId', '=', userId).execute();
}
