import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table rides (
      id uuid primary key,
      organizer_id uuid references users on delete set null,
      group_id uuid references groups on delete set null,
      route_id uuid references routes,
      title text not null,
      starts_at timestamptz(3) not null,
      time_zone text not null default 'UTC',
      meet_lat double precision not null,
      meet_lng double precision not null,
      meet_label text not null,
      visibility text not null,
      pace_band jsonb,
      state text not null default 'planned',
      solo boolean not null default false,
      saved boolean not null default true,
      created_at timestamptz not null default now()
    );
    create index on rides (organizer_id);
    create index on rides (route_id);
    create index on rides (group_id, starts_at);

    create table attendees (
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null references users on delete cascade,
      rsvp text not null,
      phase text not null default 'waiting',
      phase_at timestamptz,
      sos_active boolean not null default false,
      primary key (ride_id, user_id)
    );
    create index on attendees (user_id);

    create table tracks (
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null references users on delete cascade,
      started_at timestamptz(3) not null,
      distance_m integer not null default 0,
      moving_seconds integer not null default 0,
      elapsed_seconds integer not null default 0,
      gain_m integer not null default 0,
      visible_distance_m integer not null default 0,
      primary key (ride_id, user_id)
    );
    create index on tracks (user_id, started_at);
  `.execute(db);
}
