import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table follows (
      follower_id uuid not null references users on delete cascade,
      followee_id uuid not null references users on delete cascade,
      status text not null,
      scope jsonb,
      primary key (follower_id, followee_id)
    );
    create index on follows (followee_id);

    create table zones (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      radius_m integer not null,
      created_at timestamptz not null default now()
    );
    create index on zones (user_id);
  `.execute(db);
}
