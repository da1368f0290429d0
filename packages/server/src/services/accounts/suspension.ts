// A suspended account keeps all that it has, and nobody can sign in to it.

import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError } from '../../helpers/errors';
import { supportAddress } from './support';

type WithDb = Pick<Context, 'db'>;

/** The database announces each ended session, which closes its sockets. */
export function suspendAccount(context: WithDb, userId: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    await db
      .updateTable('users')
      .set({ suspended: true })
      .where('id', '=', userId)
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  });
}

export async function restoreAccount(
  { db }: WithDb,
  userId: string
): Promise<void> {
  await db
    .updateTable('users')
    .set({ suspended: false })
    .where('id', '=', userId)
    .execute();
}

/** Call in the transaction that starts a session: a suspension then waits for it. */
export async function refuseIfSuspended(
  { db, settings }: Context,
  userId: string
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('suspended')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirst();
  if (user?.suspended) {
    throw new ApiError('account_suspended', 'This account is suspended.', {
      supportEmail: supportAddress(settings),
    });
  }
}
