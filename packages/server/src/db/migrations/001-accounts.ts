import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;
    create extension if not exists unaccent;

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null default '',
      photo_id uuid,
      units text not null default 'km',
      language text not null default 'en',
      time_zone text not null default 'UTC',
      tier text not null default 'free',
      weekly_goal_km double precision not null default 100,
      created_at timestamptz not null default now()
    );

    create table settings (
      user_id uuid primary key references users on delete cascade,
      style text not null default 'system',
      share_default text not null default 'everyone',
      alerts jsonb not null default '{}',
      updated_at timestamptz not null default now()
    );

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      generation integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table passkeys (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null default '',
      credential_id text not null unique,
      public_key bytea not null,
      counter bigint not null,
      created_at timestamptz not null,
      last_used_at timestamptz
    );
    create index on passkeys (user_id);

    create table passkey_challenges (
      challenge text primary key,
      user_id uuid references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on passkey_challenges (user_id);

    create table subscriptions (
      user_id uuid not null references users on delete cascade,
      source text not null,
      purchase_id text unique,
      receipt text,
      status text not null,
      renews_at timestamptz(3) not null,
      lapsed boolean not null,
      primary key (user_id, source)
    );
    create index on subscriptions (renews_at) where not lapsed;

    create table sensors (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      device_id text not null,
      name text not null default '',
      last_seen timestamptz not null,
      unique (user_id, kind, device_id)
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
