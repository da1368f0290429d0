// Locks riders' rows, so that two changes to the same riders run one by one.

import type { Context } from '../../context';

/** Holds until the transaction ends. The fixed order rules out a deadlock. */
export async function lockRiders(
  { db }: Context,
  ...userIds: string[]
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
