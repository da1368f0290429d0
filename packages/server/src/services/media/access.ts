// Who may download a photo or a voice note, and who may use it.

import type { MediaKind } from '@softpedal/shared';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { channelVisibleTo } from '../chat/access';
import { hasRidden } from '../rides/riding/recordings';
import { blockedEitherWay } from '../safety/blocks';

// The pieces of SQL below are for a query that has the `media` table.

/** Having a place matters: anyone can press Start on a public ride that is over. */
function rodeItsRide(userId: string | Expression<string>): RawBuilder<boolean> {
  return sql`exists (
    select from attendees
    where attendees.ride_id = media.ride_id and attendees.user_id = ${userId}
      and rsvp = 'going' and ${hasRidden}
  )`;
}

export function inAlbumOf(userId: string): RawBuilder<boolean> {
  return sql`(
    media.in_album
    and ${rodeItsRide(userId)} and ${rodeItsRide(sql.ref('media.ownerId'))}
  )`;
}

function mediaVisibleTo(userId: string): RawBuilder<boolean> {
  const isProfilePhoto = sql`exists (
    select from users where users.photo_id = media.id
  )`;
  const isInTheirFeed = sql`exists (
    select from post_media
    join posts on posts.id = post_media.post_id
    join memberships on memberships.group_id = posts.group_id
    where post_media.media_id = media.id and memberships.user_id = ${userId}
  )`;
  const isInTheirChat = sql`exists (
    select from messages
    join channels on channels.id = messages.channel_id
    where messages.media_id = media.id and ${channelVisibleTo(userId)}
  )`;

  return sql<boolean>`(
    media.owner_id = ${userId}
    or (
      not ${blockedEitherWay(userId, sql.ref('media.ownerId'))}
      and (
        ${isProfilePhoto} or ${isInTheirFeed} or ${isInTheirChat}
        or ${inAlbumOf(userId)}
      )
    )
  )`;
}

export async function findStoragePath(
  { db }: Context,
  userId: string,
  mediaId: string
): Promise<string> {
  const { storagePath } = await db
    .selectFrom('media')
    .select('storagePath')
    .where('id', '=', mediaId)
    .where(mediaVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('photo or voice note'));
  return storagePath;
}

export async function requireOwnMedia(
  { db }: Context,
  userId: string,
  mediaId: string,
  kind?: MediaKind
): Promise<void> {
  await db
    .selectFrom('media')
    .select('id')
    .where(media => media.and({ id: mediaId, ownerId: userId, kind }))
    .executeTakeFirstOrThrow(() => notFound('photo or voice note'));
}
