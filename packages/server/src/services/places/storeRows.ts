// Stores thousands of an import's rows in one statement. They travel as JSON,
// which costs far less than a parameter for every value.

import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

export interface FeatureRows {
  stops: Tables['pois'][];
  streets: Tables['streets'][];
  places: Tables['places'][];
}

function toColumn(field: string): string {
  return field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

/** Every row must have every column. */
function insertInto<Table extends keyof Tables>(
  table: Table,
  rows: (Tables[Table] & Record<string, unknown>)[]
): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {}).map(field => ({
    field,
    column: toColumn(field),
  }));
  const records = rows.map(row => {
    const record: Record<string, unknown> = {};
    for (const { field, column } of fields) record[column] = row[field];
    return record;
  });
  const name = sql.table(table);
  return sql`insert into ${name}
    select * from json_populate_recordset(null::${name}, ${JSON.stringify(records)})`;
}

export async function storeRows(
  db: Database,
  { stops, streets, places }: FeatureRows
): Promise<void> {
  await sql`
    with stops as (
      ${insertInto('pois', stops)}
      on conflict (id) do update set
        name = excluded.name, category = excluded.category,
        lat = excluded.lat, lng = excluded.lng, address = excluded.address,
        phone = excluded.phone, hours = excluded.hours, on_map = true,
        state_code = excluded.state_code, is_counter = excluded.is_counter
    ), roads as (${insertInto('streets', streets)})
    ${insertInto('places', places)}
  `.execute(db);
}
