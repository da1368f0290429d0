// Locks accounts until the transaction ends, so that racing changes to what a
// rider owns are counted one after the other.

import type { Tier } from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';

export function lockAccount(
  { db }: Pick<Context, 'db'>,
  userId: string
): Promise<{ tier: Tier }> {
  return db
    .selectFrom('users')
    .select('tier')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('rider'));
}

/** The fixed order rules out a deadlock. */
export async function lockAccounts(
  transaction: Context,
  userIds: string[]
): Promise<void> {
  for (const userId of userIds.toSorted())
    await lockAccount(transaction, userId);
}
