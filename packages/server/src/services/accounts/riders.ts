// How a query shows one rider to another: name and photo, never the address.

import type { Rider } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { blockedEitherWay } from '../safety/blocks';

/** For a query that has the `users` table. */
export const photoUrl = sql<string | null>`'/media/' || users.photo_id`;

/** Across a block a rider seems to have no photo. */
export function photoUrlFor(viewerId: string): RawBuilder<string | null> {
  return sql`case when not ${blockedEitherWay(viewerId, sql.ref('users.id'))}
    then ${photoUrl} end`;
}

/** The rider whose id is in a column, such as `posts.authorId`. */
export function riderIn(idColumn: string): RawBuilder<Rider> {
  return sql<Rider>`(
    select json_build_object(
      'id', users.id, 'displayName', users.display_name, 'photoUrl', ${photoUrl}
    )
    from users where users.id = ${sql.ref(idColumn)}
  )`;
}
