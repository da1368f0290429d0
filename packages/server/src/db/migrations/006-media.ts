import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      group_id uuid references groups on delete set null,
      ride_id uuid references rides on delete set null,
      kind text not null,
      size_bytes integer not null,
      duration_ms integer,
      created_at timestamptz(3) not null default now()
    );
    create index on media (owner_id);

    alter table users
      add foreign key (photo_id) references media on delete set null;
  `.execute(db);
}
