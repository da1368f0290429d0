import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_tokens (
      session_id uuid primary key references sessions on delete cascade,
      value text not null
    );

    create table waiting_notifications (
      user_id uuid not null references users on delete cascade,
      id text not null,
      position bigint generated always as identity,
      payload jsonb not null,
      message_id uuid references messages on delete cascade,
      ride_id uuid,
      rider_id uuid references users on delete cascade,
      expires_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on waiting_notifications (message_id);
    create index on waiting_notifications (rider_id) where rider_id is not null;
    create index on waiting_notifications (expires_at);

    create function withdraw_previews() returns trigger language plpgsql as $$
    begin
      delete from waiting_notifications where message_id = new.id;
      return null;
    end $$;
    create trigger withdraw_previews after update on messages
      for each row when (new.deleted) execute function withdraw_previews();

    create table sent_reminders (
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null references users on delete cascade,
      starts_at timestamptz(3) not null,
      primary key (ride_id, user_id, starts_at)
    );
    create index on sent_reminders (user_id);
    create index rides_to_remind_of on rides (starts_at)
      where state not in ('cancelled', 'finished');
  `.execute(db);
}
