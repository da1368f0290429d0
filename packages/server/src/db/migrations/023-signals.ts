import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table attendees
      add signal text
        check (signal in ('mechanical', 'wait', 'late', 'goingHome')),
      add signal_at timestamptz(3);
    alter table settings
      add voice text not null default 'all'
        check (voice in ('all', 'alerts', 'off'));
  `.execute(db);
}
