import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function plain_name(text) returns text
      language sql immutable parallel safe
      return lower(unaccent('unaccent', $1));

    alter table users add column search_name text collate "C" not null
      generated always as (plain_name(display_name)) stored;
    create index on users using gin (search_name gin_trgm_ops);

    create table follows (
      follower_id uuid not null references users on delete cascade,
      followee_id uuid not null references users on delete cascade,
      status text not null,
      scope jsonb,
      seems_requested boolean not null default false,
      primary key (follower_id, followee_id)
    );
    create index on follows (followee_id, status);
    create index on follows (follower_id) where status = 'blocked';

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

    create table contacts (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      name text not null,
      phone text not null,
      notify_on_sos boolean not null,
      created_at timestamptz not null default now()
    );
    create index on contacts (user_id);

    create table sos_alerts (
      id uuid primary key default gen_random_uuid(),
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null references users on delete cascade,
      raised_at timestamptz,
      cleared_at timestamptz,
      alerted_at timestamptz,
      alerted_ids uuid[] not null default '{}',
      announced boolean not null default true,
      unique (ride_id, user_id)
    );
    create index on sos_alerts (user_id);

    create table sos_links (
      token text primary key,
      alert_id uuid not null references sos_alerts on delete cascade,
      contact_id uuid not null references contacts on delete cascade,
      opened_at timestamptz,
      unique (alert_id, contact_id)
    );
    create index on sos_links (contact_id);
  `.execute(db);
}
