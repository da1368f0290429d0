// Remembers which accounts were deleted, so that their phones erase their data.
// A missing account is no proof: the database may have been restored.

import { createHash } from 'node:crypto';
import type { Context } from '../../context';

const hashOf = (userId: string): string =>
  createHash('sha256').update(userId).digest('hex');

export async function noteDeletion(
  { db }: Context,
  userId: string
): Promise<void> {
  await db
    .insertInto('deletedAccounts')
    .values({ idHash: hashOf(userId) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function wasDeleted(
  { db }: Context,
  userId: string
): Promise<boolean> {
  const noted = await db
    .selectFrom('deletedAccounts')
    .select('idHash')
    .where('idHash', '=', hashOf(userId))
    .executeTakeFirst();
  return noted !== undefined;
}
