import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table past_targets (
      id integer primary key generated always as identity,
      group_id uuid not null references groups on delete cascade,
      weekly_goal_km integer not null,
      replaced_at timestamptz(3) not null
    );
    create index on past_targets (group_id, replaced_at);

    create table past_memberships (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      joined_at timestamptz(3) not null,
      left_at timestamptz(3) not null
    );
    create index on past_memberships (group_id, left_at);
    create index on past_memberships (user_id);
  `.execute(db);
}
