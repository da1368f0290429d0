import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table tracks
      add imported_from timestamptz(3),
      add imported_to timestamptz(3);

    alter table routes alter gain_m drop not null;

    -- An imported line with no heights was stored as lying at 0 m.
    update routes set gain_m = null
    where waypoints = '[]' and elevations <@ '[0]';
  `.execute(db);
}
