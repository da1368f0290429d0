import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter index places_words_idx set (fastupdate = on);
    alter index places_name_words_idx set (fastupdate = on);
    alter index place_words_word_idx set (fastupdate = on);
  `.execute(db);
}
