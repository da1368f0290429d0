// The only code that changes a tier: on a purchase that the store vouches for,
// or on the operator's word. Lapsing deletes nothing.

import { DAY_MS, type Subscription } from '@softpedal/shared';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { ApiError } from '../../helpers/errors';
import { lockAccount } from '../accounts/locks';
import { announceChange } from '../announce';
import type { VerifiedPurchase } from './purchaseVerifier';
import { usageOf } from './quota';

/** Time for a rider to mend a payment that failed. */
const PAST_DUE_GRACE_MS = 7 * DAY_MS;

type Ledger = Pick<Context, 'db' | 'clock'>;
type Terms = Pick<VerifiedPurchase, 'status' | 'renewsAt'>;

function hasLapsed({ clock }: Ledger, { status, renewsAt }: Terms): boolean {
  const graceMs = status === 'past_due' ? PAST_DUE_GRACE_MS : 0;
  return renewsAt.getTime() + graceMs <= clock.now().getTime();
}

/** Plus has room for the solo rides that the free plan could not save. */
async function saveRidesPastLimit(
  { db }: Ledger,
  userId: string
): Promise<void> {
  await sql`
    update rides set saved = true from users
    where users.id = ${userId} and tier = 'plus'
      and organizer_id = users.id and not saved
  `.execute(db);
}

/** Runs `change` on the rider's subscriptions, and has their tier follow. */
function changeSubscriptions(
  ledger: Ledger,
  userId: string,
  change: (transaction: Ledger) => Promise<unknown>
): Promise<void> {
  return inTransaction(ledger, async transaction => {
    await lockAccount(transaction, userId);
    await change(transaction);
    await sql`
      update users set tier = case
        when exists (
          select from subscriptions where user_id = users.id and not lapsed
        ) then 'plus'
        else 'free'
      end
      where id = ${userId}
    `.execute(transaction.db);
    await saveRidesPastLimit(transaction, userId);
  });
}

function replaceSubscription(
  ledger: Ledger,
  row: Insertable<Tables['subscriptions']>
): Promise<void> {
  return changeSubscriptions(ledger, row.userId, async ({ db }) => {
    await db
      .deleteFrom('subscriptions')
      .where('userId', '=', row.userId)
      .where('source', '=', row.source)
      .execute();
    await db
      .insertInto('subscriptions')
      .values(row)
      .onConflict(conflict => conflict.column('purchaseId').doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(
        () =>
          new ApiError('purchase_taken', 'Another account has this purchase.')
      );
  });
}

export async function getSubscription(
  context: Context,
  userId: string
): Promise<Subscription> {
  const best = await context.db
    .selectFrom('subscriptions')
    .select(['source', 'status', 'renewsAt', 'lapsed'])
    .where('userId', '=', userId)
    .orderBy('lapsed')
    .orderBy('renewsAt', 'desc')
    .executeTakeFirst();
  return {
    userId,
    tier: best && !best.lapsed ? 'plus' : 'free',
    source: best?.source ?? null,
    status: best?.status ?? null,
    renewsAt: best?.renewsAt.toISOString() ?? null,
    usage: {
      rides: await usageOf(context, userId, 'rides'),
      routes: await usageOf(context, userId, 'routes'),
      storageBytes: await usageOf(context, userId, 'storageBytes'),
    },
  };
}

/** The operator's gift. It replaces an earlier one. */
export function grantPlus(
  ledger: Ledger,
  userId: string,
  until: Date
): Promise<void> {
  const lapsed = until <= ledger.clock.now();
  return replaceSubscription(ledger, {
    userId,
    source: 'operator',
    status: lapsed ? 'cancelled' : 'active',
    renewsAt: until,
    lapsed,
  });
}

/** Takes the operator's gift back. What the rider has paid for runs on. */
export function withdrawPlus(ledger: Ledger, userId: string): Promise<void> {
  return grantPlus(ledger, userId, ledger.clock.now());
}

async function askStore(
  { purchases, log }: Context,
  receipt: string
): Promise<VerifiedPurchase | null | 'away'> {
  try {
    return await purchases.verify(receipt);
  } catch (err) {
    log.warn({ err }, 'The app store could not be reached');
    return 'away';
  }
}

export async function redeemReceipt(
  context: Context,
  userId: string,
  receipt: string
): Promise<Subscription> {
  const purchase = await askStore(context, receipt);
  if (purchase === 'away')
    throw new ApiError('store_unavailable', 'The store is away. Try again.');
  if (!purchase || hasLapsed(context, purchase))
    throw new ApiError(
      'receipt_refused',
      'The store has no such running subscription.'
    );

  await replaceSubscription(context, {
    ...purchase,
    userId,
    source: 'store',
    receipt,
    lapsed: false,
  });
  await announceChange(context, [userId], 'account', 'rides', 'tracks');
  return getSubscription(context, userId);
}

async function renew(
  context: Context,
  { userId, source, receipt, renewsAt }: Selectable<Tables['subscriptions']>
): Promise<void> {
  const purchase = receipt ? await askStore(context, receipt) : null;
  if (purchase === 'away') return;
  const terms: Terms = purchase ?? { status: 'cancelled', renewsAt };

  await changeSubscriptions(context, userId, ({ db }) =>
    db
      .updateTable('subscriptions')
      .set({ ...terms, lapsed: hasLapsed(context, terms) })
      .where('userId', '=', userId)
      .where('source', '=', source)
      // The rider may have bought anew while we asked the store.
      .where('renewsAt', '=', renewsAt)
      .execute()
  );
  await announceChange(context, [userId], 'account', 'rides', 'tracks');
}

export async function renewDueSubscriptions(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('subscriptions')
    .selectAll()
    .where('lapsed', '=', false)
    .where('renewsAt', '<=', context.clock.now())
    .execute();
  for (const subscription of due) await renew(context, subscription);
}
