import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table groups (
      id uuid primary key,
      name text not null,
      description text not null default '',
      visibility text not null,
      owner_id uuid not null references users,
      pace_bands jsonb not null default '[]',
      time_zone text not null default 'UTC',
      created_at timestamptz(3) not null default now()
    );

    create table memberships (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null,
      joined_at timestamptz(3) not null default now(),
      primary key (group_id, user_id)
    );
    create index on memberships (user_id);
  `.execute(db);
}
