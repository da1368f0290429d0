import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_turns (name text primary key, turn bigint not null)
  `.execute(db);
}
