import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sos_recipients (
      alert_id uuid not null references sos_alerts on delete cascade,
      user_id uuid not null references users on delete cascade,
      taken boolean not null default false,
      primary key (alert_id, user_id)
    );
    create index on sos_recipients (user_id);

    insert into sos_recipients (alert_id, user_id, taken)
    select sos_alerts.id, users.id, not exists (
      select from waiting_notifications waiting
      where waiting.user_id = users.id and waiting.ride_id = sos_alerts.ride_id
        and payload ->> 'kind' = 'sos'
    )
    from sos_alerts join users on users.id = any(alerted_ids);

    alter table sos_alerts
      drop column alerted_ids,
      add column quiet_until timestamptz;

    create index on attendees (ride_id) where sos_active;

    alter table sos_links alter column contact_id drop not null;
    create unique index on sos_links (alert_id) where contact_id is null;
  `.execute(db);
}
