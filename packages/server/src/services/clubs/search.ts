// Finds groups and members by any part of their name.

import { sql, type Expression, type RawBuilder } from 'kysely';

/** Each typed word is somewhere in the text, whatever its case or accents. */
export function hasEveryWord(
  text: Expression<unknown>,
  typed: string
): RawBuilder<boolean> {
  return sql<boolean>`not exists (
    select from unnest(${typed.split(/\s+/)}::text[]) word
    where strpos(plain_name(${text}), plain_name(word)) = 0
  )`;
}
