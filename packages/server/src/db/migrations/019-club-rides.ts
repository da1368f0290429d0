import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table series (
      id uuid primary key default gen_random_uuid(),
      organizer_id uuid not null references users on delete cascade,
      inherited boolean not null default false,
      group_id uuid references groups on delete cascade,
      route_id uuid references routes on delete set null,
      title text not null,
      titled_by uuid references users on delete set null,
      notes text not null,
      starts_at timestamptz(3) not null,
      occurrence integer not null,
      time_zone text not null,
      meet_lat double precision not null,
      meet_lng double precision not null,
      meet_label text not null,
      visibility text not null check (visibility in ('public', 'private', 'group')),
      pace_band jsonb,
      max_riders integer check (max_riders > 0),
      every_weeks integer not null check (every_weeks in (1, 2)),
      event_seed uuid not null default gen_random_uuid(),
      next_occurrence integer not null,
      status text not null default 'running'
        check (status in ('running', 'atLimit', 'ended'))
    );
    create index on series (organizer_id);
    create index on series (group_id);
    create index on series (route_id);

    create table series_roles (
      series_id uuid not null references series on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('leader', 'backMarker')),
      primary key (series_id, user_id)
    );
    create index on series_roles (user_id);

    alter table rides
      add inherited boolean not null default false,
      add titled_by uuid references users on delete set null,
      add notes text not null default '',
      add reason text not null default '',
      add max_riders integer check (max_riders > 0),
      add event_id uuid not null default gen_random_uuid(),
      add series_id uuid references series on delete set null,
      add occurrence integer not null default 0,
      add unique (series_id, occurrence),
      add check (visibility in ('public', 'private', 'group')),
      add check (state in ('planned', 'active', 'paused', 'finished', 'cancelled'));
    create index on rides (event_id);
    create index on rides (titled_by);

    create sequence waiting_order;
    alter table attendees
      alter rsvp drop not null,
      add role text check (role in ('leader', 'backMarker')),
      add barred boolean not null default false,
      add invited_by uuid references users on delete set null,
      add waiting_order bigint,
      add asked_again boolean not null default false,
      add home_tick text check (home_tick in ('home', 'absent'));
    create index on attendees (invited_by) where invited_by is not null;
    create index on attendees (ride_id) where role is not null;

    alter table settings
      add phone text,
      add leaders_see_contacts boolean not null default false;
  `.execute(db);

  // `removed` also stood for having left the group, and for a deleted ride.
  await sql`
    update rides set titled_by = organizer_id,
      organizer_id = case when not exists (
        select from attendees
        where ride_id = rides.id and user_id = organizer_id and rsvp = 'removed'
      ) then organizer_id end;

    update attendees
    set rsvp = null, was_invited = false,
      barred = rides.deleted_at is null and not exists (
        select from departures
        where departures.user_id = attendees.user_id and rides.id = any(ride_ids)
      )
    from rides where rides.id = ride_id and rsvp = 'removed';

    update attendees set role = 'leader'
    from rides where rides.id = ride_id and user_id = organizer_id and rsvp = 'going';

    alter table departures drop ride_ids;

    alter table attendees
      add check (rsvp in ('invited', 'going', 'waitlisted', 'declined')),
      add check (phase in ('waiting', 'out', 'paused', 'finished', 'goneSilent')),
      add constraint role_needs_place
        check (role is null or rsvp is not distinct from 'going'),
      add constraint barred_has_no_answer check (not barred or rsvp is null),
      add constraint waiting_has_order
        check ((waiting_order is null) = (rsvp is distinct from 'waitlisted'));

    create or replace trigger announce_privacy
      after update of rsvp, role, sos_active on attendees
      for each row
      when (old.rsvp = 'going' and (
        (new.rsvp, new.role) is distinct from (old.rsvp, old.role) or old.sos_active
      ))
      execute function announce_privacy('user_id');
  `.execute(db);
}
