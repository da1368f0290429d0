// Deletes an account. Most of it goes by the cascades from `users`; this file
// sees to what other riders share, and to what no foreign key reaches.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { inLongTransaction } from '../../db/database';
import { announceChange, announcePrivacyChange } from '../announce';
import { eraseMessagesOf } from '../chat/messages/deleting';
import { peerIdOf } from '../chat/threadView';
import { leaveAllGroups } from '../groups/membership/leaving';
import { removeLooseFiles } from '../media/files';
import { announcePlans } from '../rides/announceRides';
import { releaseRoutesOf } from '../routes/purgeRoutes';
import { withdrawEverySos } from '../sos/sos';
import { noteDeletion } from './deletedAccounts';
import { deleteUnjoinedRides, leaveRides } from './leaveRides';
import { lockAccount } from './locks';

interface Erased {
  sessionIds: string[];
  rideIds: string[];
  acquaintanceIds: string[];
  files: { storagePath: string }[];
}

/** Gives the riders at their other ends. */
async function endFollows({ db }: Context, userId: string): Promise<string[]> {
  const follows = await db
    .deleteFrom('follows')
    .where(eb => eb.or({ followerId: userId, followeeId: userId }))
    .returning(['followerId', 'followeeId'])
    .execute();
  return follows.map(({ followerId, followeeId }) =>
    followerId === userId ? followeeId : followerId
  );
}

/** One stays if the other rider has written in it. Gives the other riders. */
async function leaveConversations(
  { db }: Context,
  userId: string
): Promise<string[]> {
  const { rows } = await sql<{ peerId: string }>`
    with own as (
      select id, ${peerIdOf(userId)} as peer_id from channels
      where ${userId} in (first_user_id, second_user_id)
    ), unanswered as (
      delete from channels where id in (select id from own) and not exists (
        select from messages
        where channel_id = channels.id and sender_id <> ${userId} and not deleted
      )
    )
    select peer_id from own where peer_id is not null
  `.execute(db);
  return rows.map(row => row.peerId);
}

async function eraseRecords(context: Context, userId: string): Promise<Erased> {
  const { db } = context;
  await lockAccount(context, userId);
  await noteDeletion(context, userId);
  // Read first, since some go with the groups and conversations below.
  const files = await db
    .selectFrom('media')
    .select('storagePath')
    .where('ownerId', '=', userId)
    .execute();
  const fellowMemberIds = await leaveAllGroups(context, userId);
  const friendIds = await endFollows(context, userId);
  const peerIds = await leaveConversations(context, userId);
  const rideIds = await leaveRides(context, userId);
  await releaseRoutesOf(context, userId);
  await eraseMessagesOf(context, userId);

  await db.deleteFrom('media').where('ownerId', '=', userId).execute();
  const sessions = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  await sql`
    with gone as (delete from users where id = ${userId} returning email)
    delete from sign_in_codes where email in (select email from gone)
  `.execute(db);

  return {
    sessionIds: sessions.map(session => session.id),
    rideIds,
    acquaintanceIds: [
      ...new Set([...fellowMemberIds, ...friendIds, ...peerIds]),
    ],
    files,
  };
}

export async function deleteAccount(
  context: Context,
  userId: string
): Promise<void> {
  // First, since a ride with an open SOS cannot be deleted.
  await withdrawEverySos(context, userId);
  await deleteUnjoinedRides(context, userId);
  const { sessionIds, rideIds, acquaintanceIds, files } =
    await inLongTransaction(context, transaction =>
      eraseRecords(transaction, userId)
    );

  await context.bus.publish({ kind: 'sessionsEnded', sessionIds });
  await announcePrivacyChange(context, userId);
  await announcePlans(context, rideIds);
  await announceChange(
    context,
    acquaintanceIds,
    'follows',
    'groups',
    'posts',
    'threads'
  );
  await removeLooseFiles(context, files);
}
