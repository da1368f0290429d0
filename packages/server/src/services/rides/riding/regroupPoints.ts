// Places where the group waits. They are for those going, blocks aside.

import {
  LIMITS,
  type NewRegroupPoint,
  type RegroupPoint,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError, idTaken } from '../../../helpers/errors';
import { sendFrame } from '../../announce';
import { blockedEitherWay } from '../../safety/blocks';
import { findVisibleRide, requireManager } from '../access';
import { lockVisibleRide } from '../locks';

/** On one ride. Its leaders can go on to their own limit all the same. */
const MAX_POINTS = 100;
const FIELDS = ['id', 'rideId', 'creatorId', 'lat', 'lng', 'note'] as const;

/** With no viewer, all of them. */
export function regroupPointsFor(
  { db }: Context,
  viewerId: string | null,
  rideId: string
): Promise<RegroupPoint[]> {
  const points = db
    .selectFrom('regroupPoints')
    .select(FIELDS)
    .where('rideId', '=', rideId)
    .orderBy('createdAt');
  if (!viewerId) return points.execute();
  return points
    .where(blockedEitherWay(viewerId, sql.ref('creatorId')), '=', false)
    .execute();
}

export async function sendRegroupPoints(
  context: Context,
  rideId: string
): Promise<void> {
  const all = await regroupPointsFor(context, null, rideId);
  const makerIds = all.map(point => point.creatorId);
  // Riders with the same blocks get the same frame: usually that is everyone.
  const { rows } = await sql<{ userIds: string[]; blockedIds: string[] }>`
    select array_agg(user_id) as user_ids, array(
      select maker from unnest(${makerIds}::uuid[]) maker
      where ${blockedEitherWay(sql.ref('attendees.userId'), sql.ref('maker'))}
    ) as blocked_ids
    from attendees where ride_id = ${rideId} and rsvp = 'going'
    group by blocked_ids
  `.execute(context.db);
  for (const { userIds, blockedIds } of rows) {
    const points = all.filter(point => !blockedIds.includes(point.creatorId));
    await sendFrame(context, userIds, { type: 'regroup', rideId, points });
  }
}

export async function dropRegroupPoint(
  context: Context,
  userId: string,
  rideId: string,
  wanted: NewRegroupPoint
): Promise<RegroupPoint> {
  const point = await inTransaction(context, async transaction => {
    const { may } = await lockVisibleRide(transaction, userId, rideId);
    if (!may.watch) {
      throw new ApiError('forbidden', 'Only those going can do that.');
    }
    const points = await regroupPointsFor(transaction, null, rideId);
    const repeated = points.find(({ id }) => id === wanted.id);
    if (repeated?.creatorId === userId) return repeated;
    const own = points.filter(({ creatorId }) => creatorId === userId);
    const isCrowded = points.length >= MAX_POINTS && !may.manage;
    if (own.length >= LIMITS.regroupPointsPerRider || isCrowded) {
      throw new ApiError('regroup_limit', 'Remove a regroup point first.');
    }
    return transaction.db
      .insertInto('regroupPoints')
      .values({ ...wanted, rideId, creatorId: userId })
      .onConflict(conflict => conflict.doNothing())
      .returning(FIELDS)
      .executeTakeFirstOrThrow(() => idTaken('regroup point'));
  });
  await sendRegroupPoints(context, rideId);
  return point;
}

export async function removeRegroupPoint(
  context: Context,
  userId: string,
  rideId: string,
  pointId: string
): Promise<void> {
  const ride = await findVisibleRide(context, userId, rideId);
  const points = await regroupPointsFor(context, null, rideId);
  const point = points.find(({ id }) => id === pointId);
  if (!point) return;
  if (point.creatorId !== userId) requireManager(ride);
  await context.db
    .deleteFrom('regroupPoints')
    .where('id', '=', pointId)
    .execute();
  await sendRegroupPoints(context, rideId);
}

export async function deleteRegroupPoints(
  { db }: Context,
  rideIds: string[],
  creatorId: string
): Promise<void> {
  await db
    .deleteFrom('regroupPoints')
    .where('creatorId', '=', creatorId)
    .where(sql<boolean>`ride_id = any(${rideIds})`)
    .execute();
}
