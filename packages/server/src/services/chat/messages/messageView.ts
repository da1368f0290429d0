// A message as one rider may see it. History and frames are both built here.

import {
  MAX_DELIVERED_TO,
  type Message,
  type RideCard,
} from '@softpedal/shared';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import { riderIn } from '../../accounts/riders';
import { rideVisibleTo } from '../../rides/access';
import { rideTitleFor } from '../../rides/titles';
import { blockedEitherWay, type RiderId } from '../../safety/blocks';

export type MessageRow = Omit<Message, 'rideId' | 'sentAt'> & {
  sentAt: Date;
  writtenAt: Date | null;
};

/** A condition for a query that has the `messages` table. */
export function notHiddenFrom(viewer: RiderId): RawBuilder<boolean> {
  return sql<boolean>`not ${blockedEitherWay(viewer, sql.ref('messages.senderId'))}`;
}

export function rideCardFor(viewer: RiderId): RawBuilder<RideCard | null> {
  return sql<RideCard | null>`case when messages.ride_id is not null then (
    select jsonb_build_object(
      'id', rides.id, 'title', ${rideTitleFor(viewer)}, 'startsAt', rides.starts_at,
      'timeZone', rides.time_zone, 'state', rides.state, 'myRsvp', mine.rsvp,
      'distanceM', routes.distance_m, 'thumbnail', routes.thumbnail
    )
    from rides
    left join routes on routes.id = rides.route_id
    left join attendees mine on mine.ride_id = rides.id and mine.user_id = ${viewer}
    where rides.id = messages.ride_id and ${rideVisibleTo(viewer)}
  ) end`;
}

function reactionsFor(viewer: RiderId): RawBuilder<Message['reactions']> {
  return sql`(
    select coalesce(jsonb_object_agg(reactions.user_id, reactions.emoji), '{}')
    from reactions
    where reactions.message_id = messages.id and not messages.deleted
      and not ${blockedEitherWay(viewer, sql.ref('reactions.userId'))}
  )`;
}

function deliveredToFor(viewer: RiderId): RawBuilder<string[]> {
  return sql`array(
    select mark.user_id from channel_marks mark
    where messages.sender_id = ${viewer} and mark.user_id <> ${viewer}
      and mark.channel_id = messages.channel_id
      and mark.delivered_seq >= messages.seq
      and not ${blockedEitherWay(viewer, sql.ref('mark.userId'))}
    limit ${MAX_DELIVERED_TO}
  )`;
}

/** The caller checks that the viewer is in the channel. */
export function selectMessages(
  db: Database,
  viewer: RiderId
): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .select(eb => [
      riderIn('messages.senderId').as('sender'),
      rideCardFor(viewer).as('ride'),
      reactionsFor(viewer).as('reactions'),
      deliveredToFor(viewer).as('deliveredTo'),
      eb
        .selectFrom('media')
        .select('durationMs')
        .whereRef('media.id', '=', 'messages.mediaId')
        .as('durationMs'),
    ])
    .where(notHiddenFrom(viewer));
}

export function toMessage({
  ride,
  sentAt,
  writtenAt,
  ...row
}: MessageRow): Message {
  return {
    ...row,
    rideId: ride?.id ?? null,
    ride: ride && { ...ride, startsAt: new Date(ride.startsAt).toISOString() },
    sentAt: (writtenAt ?? sentAt).toISOString(),
  };
}
