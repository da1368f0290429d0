// What a rider has used of their tier, and whether more fits.

import { TIER_LIMITS } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { lockAccount } from '../accounts/locks';

export type Allowance = keyof typeof TIER_LIMITS.free;

/** A condition for a query that has the `rides` table. */
function countsFor(userId: string): RawBuilder<boolean> {
  return sql`organizer_id = ${userId} and state <> 'cancelled'
    and saved and not inherited`;
}

export async function usageOf(
  { db }: Context,
  userId: string,
  allowance: Allowance
): Promise<number> {
  const count = db.fn.countAll<number>().as('used');
  const queries = {
    rides: db
      .selectFrom('rides')
      .select(db.fn.count<number>('eventId').distinct().as('used'))
      .where(countsFor(userId)),
    routes: db
      .selectFrom('routes')
      .select(count)
      .where('ownerId', '=', userId)
      .where('deletedAt', 'is', null),
    storageBytes: db
      .selectFrom('media')
      .select(sql<number>`coalesce(sum(size_bytes), 0)`.as('used'))
      .where('ownerId', '=', userId),
  };
  const { used } = await queries[allowance].executeTakeFirstOrThrow();
  return used;
}

/** Call in the transaction that saves: it locks the account. */
export async function fitsAllowance(
  context: Context,
  userId: string,
  allowance: Allowance,
  amount = 1
): Promise<boolean> {
  const { tier } = await lockAccount(context, userId);
  const used = await usageOf(context, userId, allowance);
  return used + amount <= TIER_LIMITS[tier][allowance];
}

/** Pace groups count as one ride, so one more in a counted event always fits. */
export async function fitsRide(
  context: Context,
  userId: string,
  eventId: string
): Promise<boolean> {
  const counted = await context.db
    .selectFrom('rides')
    .select('id')
    .where('eventId', '=', eventId)
    .where(countsFor(userId))
    .executeTakeFirst();
  return counted !== undefined || fitsAllowance(context, userId, 'rides');
}

/** The 402 that opens the Paywall. */
export function tierLimit(allowance: Allowance): ApiError {
  return new ApiError('tier_limit', 'Your plan has no room for more.', {
    allowance,
  });
}
