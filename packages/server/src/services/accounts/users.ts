// A rider's own account record.

import type { User, UserChanges, VerifyRequest } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { requireOwnMedia } from '../media/access';
import { usageOf } from '../plans/quota';
import { photoUrl } from './riders';

export async function findUserId(
  { db }: Pick<Context, 'db'>,
  email: string
): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}

export function findOrCreateUser(
  context: Context,
  account: Pick<VerifyRequest, 'email' | 'language' | 'timeZone'>
): Promise<string> {
  return inTransaction(context, async ({ db }) => {
    const { id } = await db
      .insertInto('users')
      .values(account)
      // Changes nothing, but makes an existing row come back too.
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({ email: account.email })
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('settings')
      .values({ userId: id })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return id;
  });
}

export async function getUser(context: Context, userId: string): Promise<User> {
  const user = await context.db
    .selectFrom('users')
    .select([
      'id',
      'email',
      'displayName',
      photoUrl.as('photoUrl'),
      'units',
      'language',
      'timeZone',
      'tier',
      'weeklyGoalKm',
      'createdAt',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('rider'));
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    storageUsedBytes: await usageOf(context, userId, 'storageBytes'),
  };
}

export async function updateUser(
  context: Context,
  userId: string,
  changes: UserChanges
): Promise<User> {
  if (changes.photoId) {
    await requireOwnMedia(context, userId, changes.photoId, 'photo');
  }
  if (Object.keys(changes).length > 0) {
    await context.db
      .updateTable('users')
      .set(changes)
      .where('id', '=', userId)
      .execute();
    await announceChange(context, [userId], 'account');
  }
  return getUser(context, userId);
}
