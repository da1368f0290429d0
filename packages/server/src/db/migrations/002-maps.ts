import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table region (
      id uuid primary key,
      name text not null,
      bounds jsonb not null
    );
    create unique index region_is_single on region ((true));

    create table routes (
      id uuid primary key,
      owner_id uuid references users on delete set null,
      name text not null,
      visibility text not null,
      waypoints jsonb not null,
      polyline text not null,
      thumbnail text not null,
      elevations jsonb not null,
      steps jsonb not null,
      notes jsonb not null,
      distance_m integer not null,
      gain_m integer not null,
      rider_count integer not null default 0,
      created_at timestamptz(3) not null default now(),
      deleted_at timestamptz
    );
    create index on routes (owner_id);
    create index on routes (created_at, id)
      where visibility = 'public' and deleted_at is null;
    create index on routes (distance_m, id)
      where visibility = 'public' and deleted_at is null;
    create index on routes (rider_count, id)
      where visibility = 'public' and deleted_at is null;
  `.execute(db);
}
