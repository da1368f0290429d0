import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table channels (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      name text not null default '',
      group_id uuid references groups on delete cascade,
      ride_id uuid unique references rides on delete cascade,
      position integer not null default 0
    );
    create index on channels (group_id);
  `.execute(db);
}
