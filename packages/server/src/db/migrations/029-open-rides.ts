import { sql, type Kysely } from 'kysely';

// Lets a list of coming rides pass over a rider's years of finished ones.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create index on rides (id) where state <> 'finished'`.execute(db);
}
