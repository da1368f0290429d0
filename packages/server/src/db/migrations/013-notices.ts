import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table queued_notices (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      notice jsonb not null,
      audience text not null check (audience in ('riders', 'contacts')),
      recipient_ids uuid[] not null,
      subject text,
      urgent boolean not null,
      message_id uuid references messages on delete cascade,
      rider_id uuid references users on delete cascade,
      attempts integer not null default 0,
      queued_at timestamptz not null,
      not_before timestamptz
    );
    create index on queued_notices (urgent, position);
    create index on queued_notices (subject, position);

    -- NOTIFY is sent at the commit, so every instance wakes when it can see the row.
    create function announce_notice() returns trigger language plpgsql as $$
    begin
      perform publish(jsonb_build_object('kind', 'noticeQueued', 'urgent', new.urgent));
      return null;
    end $$;
    create trigger announce_notice after insert on queued_notices
      for each row execute function announce_notice();

    create or replace function withdraw_previews() returns trigger language plpgsql as $$
    begin
      delete from queued_notices where message_id = new.id;
      delete from waiting_notifications where message_id = new.id;
      return null;
    end $$;

    alter table sos_alerts drop column announced;

    drop table job_turns;
    create table jobs (
      name text primary key,
      due_at timestamptz not null,
      failures integer not null default 0,
      succeeded_at timestamptz
    );
  `.execute(db);
}
