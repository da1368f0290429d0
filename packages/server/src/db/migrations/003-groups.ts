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
      weekly_goal_km integer not null default 500,
      created_at timestamptz(3) not null default now()
    );
    create index on groups (owner_id);

    create table group_invites (
      group_id uuid primary key references groups on delete cascade,
      code text not null unique,
      expires_at timestamptz(3) not null
    );

    create table memberships (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null,
      joined_at timestamptz(3) not null default now(),
      primary key (group_id, user_id)
    );
    create index on memberships (user_id);

    create table departures (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      ride_ids uuid[] not null,
      barred_code text,
      primary key (group_id, user_id)
    );
    create index on departures (user_id);
  `.execute(db);
}
