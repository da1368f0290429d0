// Runs a piece of SQL that gives one value, such as a condition or an array.

import type { RawBuilder } from 'kysely';
import type { Database } from './database';

export async function selectValue<Value>(
  db: Database,
  expression: RawBuilder<Value>
): Promise<Value> {
  const { value } = await db
    .selectNoFrom(expression.as('value'))
    .$castTo<{ value: Value }>()
    .executeTakeFirstOrThrow();
  return value;
}
