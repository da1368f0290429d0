import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table waiting_notifications add column mail_at timestamptz;
    create index on waiting_notifications (mail_at) where mail_at is not null;
  `.execute(db);
}
