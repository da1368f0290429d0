import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table ride_links (
      ride_id uuid primary key references rides on delete cascade,
      token text not null unique
    );

    create table follow_links (
      ride_id uuid not null,
      user_id uuid not null,
      token text not null unique,
      restarted_at timestamptz,
      primary key (ride_id, user_id),
      foreign key (ride_id, user_id) references attendees on delete cascade
    );

    create table calendar_links (
      user_id uuid primary key references users on delete cascade,
      token text not null unique
    );

    -- A calendar takes a change only if its number is higher than the last.
    alter table rides add revision integer not null default 0;
    create function revise_ride() returns trigger language plpgsql as $$
    begin
      new.revision = old.revision + 1;
      return new;
    end $$;
    create trigger revise_ride before update on rides
      for each row when (old is distinct from new) execute function revise_ride();
  `.execute(db);
}
