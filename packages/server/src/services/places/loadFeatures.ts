// Replaces the stops, streets and searchable places with those of an extract.

import type { Bounds } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { PlaceRows } from './extract/placeRows';
import { readFeatures } from './extract/readFeatures';
import { toStopRow, toStreetRow } from './extract/rows';
import { surveyExtract, type Survey } from './extract/survey';

const ROWS_PER_INSERT = 1000;
const ROWS_PER_LOG_LINE = 25_000;

type LogProgress = (text: string) => void;

async function insertInChunks<Row>(
  rows: (Row | null)[],
  insert: (batch: Row[]) => Promise<unknown>
): Promise<number> {
  const present = rows.filter(row => row !== null);
  for (let start = 0; start < present.length; start += ROWS_PER_INSERT) {
    await insert(present.slice(start, start + ROWS_PER_INSERT));
  }
  return present.length;
}

function upsertStops(db: Database, rows: Tables['pois'][]): Promise<unknown> {
  return db
    .insertInto('pois')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        category: ref('excluded.category'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
        address: ref('excluded.address'),
        phone: ref('excluded.phone'),
        hours: ref('excluded.hours'),
        onMap: true,
      }))
    )
    .execute();
}

async function insertFeatures(
  db: Database,
  pbfPath: string,
  survey: Survey,
  logProgress: LogProgress
): Promise<void> {
  const placeRows = new PlaceRows(survey);
  const insertPlaces = (rows: Tables['places'][]): Promise<number> =>
    insertInChunks(rows, batch =>
      db.insertInto('places').values(batch).execute()
    );
  let stops = 0;
  let streets = 0;
  let places = 0;
  let reported = 0;
  const reportCounts = (): void => {
    reported = streets + places;
    logProgress(`Loaded ${stops} stops, ${streets} roads and ${places} places`);
  };

  for await (const features of readFeatures(pbfPath)) {
    stops += await insertInChunks(
      features.map(feature => toStopRow(feature, survey)),
      batch => upsertStops(db, batch)
    );
    streets += await insertInChunks(
      features.map(feature => toStreetRow(feature, survey)),
      batch => db.insertInto('streets').values(batch).execute()
    );
    places += await insertPlaces(
      features.flatMap(feature => placeRows.add(feature))
    );
    if (streets + places >= reported + ROWS_PER_LOG_LINE) reportCounts();
  }
  places += await insertPlaces(placeRows.finish());
  reportCounts();
}

/** Hand it a transaction: until that commits, riders search the old region. */
export async function loadFeatures(
  db: Database,
  pbfPath: string,
  logProgress: LogProgress
): Promise<{ name: string; bounds: Bounds }> {
  logProgress('Reading stops, streets and addresses');
  const survey = await surveyExtract(pbfPath);

  // This lock holds back a second import but no reader, as `truncate` would.
  await sql`
    lock table places in exclusive mode;
    delete from places;
    delete from place_words;
    delete from streets;
    update pois set on_map = false;
  `.execute(db);

  await insertFeatures(db, pbfPath, survey, logProgress);

  await sql`
    insert into place_words
    select word from ts_stat('select words from places') where word !~ '[0-9]';
    analyze places, place_words, streets, pois;
  `.execute(db);

  // Nobody may save a stop between our finding it unsaved and deleting it.
  await sql`
    lock table saved_pois in share mode;
    delete from pois
    where not on_map
      and not exists (select from saved_pois where poi_id = pois.id);
  `.execute(db);

  return { name: survey.name, bounds: survey.bounds };
}
