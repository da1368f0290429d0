// Every plan of a route looks for settlements, which are few among the places.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index places_settlements_idx on places using gist (point(lng, lat))
      where kind in ('town', 'village', 'district');
  `.execute(db);
}
