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
      crew_notified boolean not null default false,
      created_at timestamptz not null default now(),
      deleted_at timestamptz
    );
    create index on rides (organizer_id);
    create index on rides (route_id);
    create index on rides (group_id, starts_at, id);
    create index on rides (starts_at, id, meet_lat) where visibility = 'public';
    create index on rides (meet_lat, starts_at) where visibility = 'public';
    create index on rides (deleted_at) where deleted_at is not null;
    create index on rides (id) where not saved;

    create table attendees (
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null references users on delete cascade,
      rsvp text not null,
      was_invited boolean not null default false,
      phase text not null default 'waiting',
      phase_at timestamptz,
      restarted_at timestamptz,
      heard_at timestamptz,
      stopped boolean not null default false,
      sos_active boolean not null default false,
      primary key (ride_id, user_id)
    );
    create index on attendees (user_id);
    create index on attendees (phase) where phase in ('out', 'paused');

    create table regroup_points (
      id uuid primary key,
      ride_id uuid not null references rides on delete cascade,
      creator_id uuid not null references users on delete cascade,
      lat double precision not null,
      lng double precision not null,
      note text not null,
      created_at timestamptz not null default now()
    );
    create index on regroup_points (ride_id);
    create index on regroup_points (creator_id);

    create table route_riders (
      route_id uuid not null references routes on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (route_id, user_id)
    );
    create index on route_riders (user_id);

    create table samples (
      ride_id uuid not null,
      user_id uuid not null,
      t bigint not null,
      lat double precision not null,
      lng double precision not null,
      speed_kmh double precision not null,
      power_w double precision,
      ele double precision,
      accuracy_m double precision,
      segment smallint,
      hidden boolean not null,
      recorded boolean not null,
      primary key (ride_id, user_id, t),
      foreign key (ride_id, user_id) references attendees on delete cascade
    );

    create table tracks (
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null references users on delete cascade,
      started_at timestamptz(3) not null,
      distance_m integer not null default 0,
      moving_seconds integer not null default 0,
      elapsed_seconds bigint not null default 0,
      gain_m integer not null default 0,
      visible_distance_m integer not null default 0,
      visible_moving_seconds integer not null default 0,
      visible_gain_m integer not null default 0,
      visible_lines jsonb not null default '[]',
      revision integer not null default 0,
      primary key (ride_id, user_id)
    );
    create index on tracks (user_id, started_at);
    create index on tracks (started_at)
      include (user_id, ride_id, visible_distance_m);
  `.execute(db);
}
