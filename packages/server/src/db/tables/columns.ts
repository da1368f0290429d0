// JSON columns are read as values and written with `JSON.stringify`.

import type { ColumnType } from 'kysely';

export type Json<Value> = ColumnType<Value, string, string>;

/** One that has a default, or may be null. */
export type OptionalJson<Value> = ColumnType<
  Value,
  string | null | undefined,
  string | null
>;
