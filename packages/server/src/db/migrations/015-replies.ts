import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // A message's row lasts as long as its channel, so neither id needs a key.
  await sql`
    alter table messages
      add reply_to_id uuid,
      add written_at timestamptz(3);
    alter table channels add pinned_message_id uuid;
  `.execute(db);
}
