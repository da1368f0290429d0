// What zones and contacts have in common: a rider keeps only a few, under ids
// made on the phone, so that saving or deleting one twice is harmless.

import type { ErrorCode } from '@softpedal/shared';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { ApiError, idTaken, notFound } from '../../helpers/errors';
import { lockAccount } from '../accounts/locks';

export interface LimitedList {
  table: 'zones' | 'contacts';
  most: number;
  whenFull: { code: ErrorCode; message: string };
}

async function ownerOf(
  { db }: Context,
  { table }: LimitedList,
  id: string
): Promise<string | undefined> {
  const record = await db
    .selectFrom(table)
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirst();
  return record?.userId;
}

export function addToList(
  context: Context,
  list: LimitedList,
  record: Insertable<Tables[LimitedList['table']]>
): Promise<void> {
  return inTransaction(context, async transaction => {
    const { db } = transaction;
    await lockAccount(transaction, record.userId);
    await db
      .insertInto(list.table)
      .values(record)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    if ((await ownerOf(transaction, list, record.id)) !== record.userId) {
      throw idTaken('record');
    }
    const { count } = await db
      .selectFrom(list.table)
      .select(db.fn.countAll<number>().as('count'))
      .where('userId', '=', record.userId)
      .executeTakeFirstOrThrow();
    if (count > list.most) {
      throw new ApiError(list.whenFull.code, list.whenFull.message);
    }
  });
}

export async function removeFromList(
  context: Context,
  list: LimitedList,
  userId: string,
  id: string
): Promise<void> {
  const ownerId = await ownerOf(context, list, id);
  if (!ownerId) return;
  if (ownerId !== userId) throw notFound('record');
  await context.db.deleteFrom(list.table).where('id', '=', id).execute();
}
