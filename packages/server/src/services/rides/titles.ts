// A ride's title as one rider may read it.

import { LANGUAGES } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { translator } from '../../i18n';
import { blockedEitherWay, type RiderId } from '../safety/blocks';

const PLAIN_TITLES = Object.fromEntries(
  LANGUAGES.map(language => [language, translator(language)('names.ride')])
);

/**
 * A plain name takes the place of words by someone who is blocked either way.
 * For a query that has the `rides` table.
 */
export function rideTitleFor(userId: RiderId): RawBuilder<string> {
  return sql`case
    when ${blockedEitherWay(userId, sql.ref('rides.titledBy'))} then (
      select ${JSON.stringify(PLAIN_TITLES)}::jsonb ->> reader.language
      from users reader where reader.id = ${userId}
    )
    else rides.title
  end`;
}
