// Replaces the stops, streets and searchable places with those of an extract.

import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { PlaceRows } from './extract/placeRows';
import { readFeatures } from './extract/readFeatures';
import { toStopRow, toStreetRow } from './extract/rows';
import type { Survey } from './extract/survey';
import { stopCategoryOf } from './extract/tags';
import { storeRows, type FeatureRows } from './storeRows';

const ROWS_PER_LOG_LINE = 25_000;
/** So many blocks of the file are worked out while PostgreSQL stores one. */
const BLOCKS_AHEAD = 8;

export type LogProgress = (text: string) => void;

async function* readRows(survey: Survey): AsyncGenerator<FeatureRows> {
  const placeRows = new PlaceRows(survey);
  for await (const features of readFeatures(survey.pbfPath)) {
    const rows: FeatureRows = { stops: [], streets: [], places: [] };
    for (const feature of features) {
      const category = stopCategoryOf(feature.tags);
      const street = toStreetRow(feature, survey);
      if (category) rows.stops.push(await toStopRow(feature, category, survey));
      if (street) rows.streets.push(street);
      rows.places.push(...placeRows.add(feature));
    }
    yield rows;
  }
  for (const places of placeRows.finish()) {
    yield { stops: [], streets: [], places };
  }
}

async function insertFeatures(
  db: Database,
  survey: Survey,
  logProgress: LogProgress
): Promise<void> {
  let stops = 0;
  let streets = 0;
  let places = 0;
  let reported = 0;
  const reportCounts = (): void => {
    reported = streets + places;
    logProgress(`Loaded ${stops} stops, ${streets} roads and ${places} places`);
  };

  const blocks: AsyncIterable<FeatureRows> = Readable.from(readRows(survey), {
    highWaterMark: BLOCKS_AHEAD,
  });
  for await (const rows of blocks) {
    await storeRows(db, rows);
    stops += rows.stops.length;
    streets += rows.streets.length;
    places += rows.places.length;
    if (streets + places >= reported + ROWS_PER_LOG_LINE) reportCounts();
  }
  if (streets + places > reported) reportCounts();
}

/** Hand it a transaction: until that commits, riders search the old region. */
export async function loadFeatures(
  db: Database,
  survey: Survey,
  logProgress: LogProgress
): Promise<void> {
  logProgress('Reading stops, streets and addresses');
  // This lock holds back a second import but no reader, as `truncate` would.
  await sql`
    lock table places in exclusive mode;
    delete from places;
    delete from place_words;
    delete from streets;
    update pois set on_map = false;
  `.execute(db);

  await insertFeatures(db, survey, logProgress);

  // A GIN index takes words in bulk from a pending list, which searches must scan.
  await sql`
    insert into place_words
    select word from ts_stat('select words from places') where word !~ '[0-9]';
    select gin_clean_pending_list(indexname::regclass) from pg_indexes
    where schemaname = current_schema()
      and tablename in ('places', 'place_words') and indexdef ~ 'USING gin';
    analyze places, place_words, streets, pois;
  `.execute(db);
}

/**
 * Keeps those that are saved, noted or on a route. Call it last in the
 * transaction: from then on, saving a stop has to wait.
 */
export async function dropStopsOffMap(db: Database): Promise<void> {
  // Nobody may save a stop between our finding it unsaved and deleting it.
  await sql`
    lock table saved_pois, stop_notes in share mode;
    delete from pois
    where not on_map
      and not exists (select from saved_pois where poi_id = pois.id)
      and not exists (select from stop_notes where poi_id = pois.id)
      and to_jsonb(id) not in (
        select jsonb_path_query(waypoints || steps, 'strict $.**.poiId') from routes
      );
  `.execute(db);
}
