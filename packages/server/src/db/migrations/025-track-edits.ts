import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Tracks that are already stored keep the distance that their riders know.
    alter table tracks
      add from_t bigint,
      add to_t bigint,
      add counts_carried boolean not null default true,
      alter gain_m drop not null,
      alter visible_gain_m drop not null;
    alter table tracks alter counts_carried set default false;

    alter table samples add carried boolean;
    alter table media add in_album boolean not null default false;
  `.execute(db);
}
