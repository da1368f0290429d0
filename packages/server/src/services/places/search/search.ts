// Address search. Every flaw in a match has a cost, and the cheapest come first.

import {
  metresBetween,
  type LatLng,
  type Place,
  type PlaceKind,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { BaseContext } from '../../../context';
import type { Database } from '../../../db/database';
import { coordinatesIn } from './coordinates';
import { labelAt } from '../label';
import { metresFrom } from '../spatial';
import { splitWords } from './splitWords';
import { toTerms, type Term } from './terms';
import { toWords } from '../words';

const MAX_RESULTS = 10;
const SAME_PLACE_M = 500;
/** Read as words, a link or half of a position would find some far street. */
const NO_ADDRESS = /^https?:|^[\d.,]+°/i;

const COST = {
  /** Such as the name of the next town. */
  wordOutsideLabel: 0.6,
  unfinishedWord: 1,
  typo: 2,
  missingWord: 4,
  /** In full when none of the place's name was typed. */
  untypedName: 4,
  tenfoldDistance: 1,
};

const KIND_COST: Record<PlaceKind, number> = {
  town: 0,
  village: 0.4,
  district: 1.2,
  postcode: 1.2,
  street: 1.8,
  station: 2,
  stop: 2,
  landmark: 2.4,
  address: 3.2,
};

type Condition = RawBuilder<boolean>;

// Words are only letters and digits, so none can be read as a tsquery operator.
function hasAny(column: 'words' | 'nameWords', words: string[]): Condition {
  return sql`(${sql.ref(column)} @@ ${[...new Set(words)].join('|')}::tsquery)`;
}

function completionsOf({ beginnings }: Term): string[] {
  return beginnings.map(beginning => `${beginning}:*`);
}

function readingsOf(term: Term): string[] {
  return [...term.spellings, ...completionsOf(term), ...term.corrections];
}

function sum(parts: RawBuilder<unknown>[]): RawBuilder<number> {
  return sql`(${sql.join(parts, sql` + `)})`;
}

function countIn(
  column: 'words' | 'nameWords',
  terms: Term[]
): RawBuilder<number> {
  return sum(terms.map(term => sql`${hasAny(column, readingsOf(term))}::int`));
}

function costOfTerm(term: Term): RawBuilder<number> {
  const { spellings } = term;
  const inLabel = spellings.map(word => `${word}:A`);
  return sql`case
    when ${hasAny('words', inLabel)} then 0::real
    when ${hasAny('words', spellings)} then ${COST.wordOutsideLabel}
    when ${hasAny('words', [...spellings, ...completionsOf(term)])}
      then ${COST.unfinishedWord}
    when ${hasAny('words', readingsOf(term))} then ${COST.typo}
    else ${COST.missingWord}
  end`;
}

function costOf(terms: Term[], near: LatLng | null): RawBuilder<number> {
  const kinds = Object.entries(KIND_COST).map(
    ([kind, cost]) => sql`when ${kind} then ${cost}::real`
  );
  const typedShare = sql`least(1,
    ${countIn('nameWords', terms)}::real / length(name_words))`;
  const distanceM = near ? metresFrom(near) : sql`0`;
  return sum([
    ...terms.map(costOfTerm),
    sql`case kind ${sql.join(kinds, sql` `)} end`,
    sql`${COST.untypedName} * (1 - ${typedShare})`,
    sql`${COST.tenfoldDistance} * log(1 + ${distanceM} / 1000)`,
  ]);
}

function hasEveryTerm(terms: Term[]): Condition {
  const conditions = [
    ...terms.map(term => hasAny('words', readingsOf(term))),
    hasAny('nameWords', terms.flatMap(readingsOf)),
  ];
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** For a search with words to spare, such as a house that is not on the map. */
function isNamedInFull(terms: Term[]): Condition {
  return sql`${hasAny('nameWords', terms.flatMap(readingsOf))}
    and length(name_words) between 1 and ${countIn('nameWords', terms)}
    and ${countIn('words', terms)} >= ${Math.ceil(terms.length / 3)}`;
}

/** A stop is in both tables, at the same point. */
const POI_ID = sql<string | null>`(
  select id from pois
  where places.kind = 'stop' and on_map and starts_with(places.label, pois.name)
    and point(pois.lng, pois.lat) ~= point(places.lng, places.lat)
  limit 1
)`;

async function findCheapest(
  db: Database,
  terms: Term[],
  near: LatLng | null,
  condition: Condition
): Promise<Place[]> {
  const typed = terms.map(term => term.typed);
  const rows = await db
    .selectFrom('places')
    .select(['label', 'kind', 'lat', 'lng', POI_ID.as('poiId')])
    .where(condition)
    .where(is => is('houseNumber', 'is', null).or('houseNumber', 'in', typed))
    .orderBy(costOf(terms, near))
    .orderBy('label')
    .limit(MAX_RESULTS * 3)
    .execute();
  return rows.map(row => ({ ...row, poiId: row.poiId ?? undefined }));
}

/** The map often has one place twice, as a point and as a building. */
function withoutRepeats(places: Place[]): Place[] {
  const isSame = (a: Place, b: Place): boolean =>
    a.label === b.label && metresBetween(a, b) < SAME_PLACE_M;
  return places.filter(
    place => place === places.find(other => isSame(place, other))
  );
}

async function findByWords(
  db: Database,
  words: string[],
  near: LatLng | null
): Promise<Place[]> {
  const terms = await toTerms(db, words);
  const places = await findCheapest(db, terms, near, hasEveryTerm(terms));
  if (places.length > 0) return places;

  const spaced = await splitWords(db, words);
  if (spaced.length > words.length) {
    const parts = await toTerms(db, spaced);
    const found = await findCheapest(db, parts, near, hasEveryTerm(parts));
    if (found.length > 0) return found;
  }
  return terms.length > 1
    ? findCheapest(db, terms, near, isNamedInFull(terms))
    : [];
}

export async function searchPlaces(
  context: Pick<BaseContext, 'db'>,
  search: string,
  near: LatLng | null
): Promise<Place[]> {
  const point = coordinatesIn(search);
  if (point) {
    const label =
      (await labelAt(context, point)) ?? `${point.lat} ${point.lng}`;
    return [{ ...point, label, kind: 'coordinates' }];
  }
  const words = toWords(search);
  if (words.length === 0 || NO_ADDRESS.test(search)) return [];
  const places = await findByWords(context.db, words, near);
  return withoutRepeats(places).slice(0, MAX_RESULTS);
}
