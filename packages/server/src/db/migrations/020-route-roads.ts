import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // A route that was saved before there was a choice is Direct.
  await sql`
    alter table routes
      add roads text not null default 'direct',
      add stretches jsonb;
  `.execute(db);
}
