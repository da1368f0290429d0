import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_tokens (
      session_id uuid primary key references sessions on delete cascade,
      value text not null
    );
  `.execute(db);
}
