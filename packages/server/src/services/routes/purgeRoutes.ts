// A deleted route stays only for as long as a ride uses it.

import { sql } from 'kysely';
import type { Context } from '../../context';

export async function purgeDeletedRoutes({ db }: Context): Promise<void> {
  await sql`
    delete from routes
    where deleted_at is not null
      and not exists (select from rides where route_id = routes.id)
  `.execute(db);
}

/** For deleting an account. Published routes stay in the community's library. */
export async function releaseRoutesOf(
  context: Context,
  userId: string
): Promise<void> {
  await context.db
    .updateTable('routes')
    .set({ ownerId: null, deletedAt: context.clock.now() })
    .where('ownerId', '=', userId)
    .where(eb =>
      eb('visibility', '!=', 'public').or('deletedAt', 'is not', null)
    )
    .execute();
  await purgeDeletedRoutes(context);
}
