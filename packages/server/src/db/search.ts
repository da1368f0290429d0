// Finds riders and groups by any part of their name.

import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * A condition for each typed word, on text that has passed `plain_name`.
 * `like` can use an index; `strpos` keeps a typed % or _ a plain character.
 */
export function wordsIn(
  plainText: Expression<unknown>,
  typed: string
): RawBuilder<boolean>[] {
  return (typed.match(/\S+/g) ?? []).map(word => {
    const plain = sql`nullif(plain_name(${word}), '')`;
    return sql`${plainText} like '%' || ${plain} || '%' escape ''
      and strpos(${plainText}, ${plain}) > 0`;
  });
}
