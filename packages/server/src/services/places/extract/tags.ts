// What OpenStreetMap's tags mean to a rider.

import type { PlaceKind, PoiCategory, RoadClass } from '@softpedal/shared';
import type { Tags } from './readFeatures';

/** A tag's key, a pattern for its value, and what the two mean. */
type Rule<Meaning> = [key: string, values: RegExp, meaning: Meaning];

const STOP_RULES: Rule<PoiCategory>[] = [
  ['amenity', /^cafe$/, 'cafe'],
  ['amenity', /^restaurant$/, 'restaurant'],
  ['amenity', /^(drinking_water|water_point)$/, 'water'],
  ['shop', /^bicycle$/, 'bikeShop'],
  ['tourism', /^picnic_site$/, 'rest'],
  ['highway', /^rest_area$/, 'rest'],
  ['shelter_type', /^(picnic_shelter|weather_shelter|basic_hut)$/, 'rest'],
];

const ROAD_RULES: Rule<RoadClass>[] = [
  ['highway', /^(motorway|trunk|primary|secondary)(_link)?$/, 'major'],
  ['highway', /^(tertiary(_link)?|unclassified|road)$/, 'minor'],
  ['highway', /^(residential|living_street|pedestrian)$/, 'street'],
  ['highway', /^(service|track)$/, 'service'],
  ['highway', /^cycleway$/, 'cycleway'],
  ['highway', /^(path|bridleway|footway|steps)$/, 'path'],
];

const PLACE_RULES: Rule<PlaceKind>[] = [
  ['place', /^(city|town)$/, 'town'],
  ['place', /^village$/, 'village'],
  ['place', /^(suburb|quarter|neighbourhood|hamlet)$/, 'district'],
  ['railway', /^(station|halt)$/, 'station'],
  ['amenity', /^(ferry_terminal|bus_station)$/, 'station'],
  ['man_made', /^(lighthouse|pier|windmill|bridge|tower)$/, 'landmark'],
  ['place', /./, 'landmark'],
  ['amenity', /./, 'landmark'],
  ['tourism', /^(?!information$)/, 'landmark'],
  ['leisure', /./, 'landmark'],
  ['historic', /./, 'landmark'],
  ['natural', /^(?!coastline$)/, 'landmark'],
  ['mountain_pass', /^yes$/, 'landmark'],
  ['shop', /./, 'landmark'],
  ['building', /./, 'address'],
  ['addr:housename', /./, 'address'],
];

// What people add to a name when they search: "Sandown station".
const SORT_RULES: Rule<string>[] = [
  ['railway', /^(station|halt)$/, 'railway train station'],
  ['amenity', /^parking$/, 'car park parking'],
  ['amenity', /^cafe$/, 'cafe coffee'],
  ['shop', /^bicycle$/, 'bike shop'],
];

// Mappers tag these as cafés, and often only the name tells.
const COUNTER_NAME =
  /\b(newsagents?|post office|kiosk|kiosque|quiosco|tabac|imbiss|take.?away|ice.?cream)\b/i;

function meaningOf<Meaning>(
  rules: Rule<Meaning>[],
  tags: Tags
): Meaning | null {
  for (const [key, values, meaning] of rules) {
    const value = tags[key];
    if (value !== undefined && values.test(value)) return meaning;
  }
  return null;
}

export function stopCategoryOf(tags: Tags): PoiCategory | null {
  if (tags.access === 'private' || tags.access === 'no') return null;
  const category = meaningOf(STOP_RULES, tags);
  return category === 'water' && tags.drinking_water === 'no' ? null : category;
}

/** Whether it sells coffee or food, but is no place for a group to sit down. */
export function isCounter({ name = '', shop, takeaway }: Tags): boolean {
  return (
    takeaway === 'only' ||
    /^(kiosk|newsagent|convenience|tobacco)$/.test(shop ?? '') ||
    COUNTER_NAME.test(name)
  );
}

export function roadClassOf(tags: Tags): RoadClass | null {
  return meaningOf(ROAD_RULES, tags);
}

export function placeKindOf(tags: Tags): PlaceKind | null {
  return stopCategoryOf(tags) ? 'stop' : meaningOf(PLACE_RULES, tags);
}

/** Words for the sort of place that this is, such as "pub" or "castle". */
export function sortOf(tags: Tags): string | undefined {
  const { amenity, historic, tourism, leisure, natural, shop } = tags;
  return (
    meaningOf(SORT_RULES, tags) ??
    [amenity, historic, tourism, leisure, natural, shop].find(Boolean)
  );
}

export function namesOf(tags: Tags): string[] {
  const others = tags.alt_name?.split(';') ?? [];
  const names = new Set([tags.name, tags['name:en'], ...others]);
  return [...names].filter(name => name !== undefined);
}

export function phoneOf(tags: Tags): string | null {
  const numbers = tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'];
  return numbers?.split(';')[0]?.trim() || null;
}
