// Turns features into what a search can find: named places, houses, streets
// and postcodes.

import { metresBetween, type LatLng, type PlaceKind } from '@softpedal/shared';
import type { Tables } from '../../../db/tables';
import { boundsOf, centreOf } from '../bounds';
import { joinLabel, toWords, type Part } from '../words';
import { addressOf } from './addresses';
import type { Feature } from './readFeatures';
import type { Survey } from './survey';
import { namesOf, placeKindOf, roadClassOf, sortOf } from './tags';

type PlaceRow = Tables['places'];

const ROWS_PER_BATCH = 10_000;

interface Entry {
  kind: PlaceKind;
  name: string;
  label: string;
  point: LatLng;
  whereabouts: Part[];
  houseNumber?: string;
  /** Shared by the pieces of one street, or the houses of one postcode. */
  mergeKey?: string;
}

function streetEntries({ tags, points }: Feature, survey: Survey): Entry[] {
  const { name, ref } = tags;
  const point = points[Math.floor(points.length / 2)];
  if (!name || !point) return [];
  const { town, townId, nearby } = survey.findTown(point);
  const label = joinLabel(name, town);
  const whereabouts = [ref, town, ...nearby];
  const mergeKey = `${townId} ${name}`;
  return [{ kind: 'street', name, label, point, whereabouts, mergeKey }];
}

function siteEntries({ tags, points }: Feature, survey: Survey): Entry[] {
  const {
    name,
    'addr:housename': houseName,
    'addr:housenumber': houseNumber,
    'addr:postcode': postcode,
  } = tags;
  if (!name && !houseName && !houseNumber && !postcode) return [];

  const point = centreOf(boundsOf(points));
  const { line, town, settlements } = addressOf(tags, survey.findTown(point));
  const unspacedPostcode = toWords(postcode).join('');
  const area = [postcode, unspacedPostcode, ...settlements];
  const whereabouts = [sortOf(tags), houseName, ...area];
  const entries: Entry[] = [];

  const kind = placeKindOf(tags);
  if (kind && name) {
    const isArea =
      kind === 'town' || kind === 'village' || name === survey.name;
    const label = isArea ? name : joinLabel(name, line, town);
    for (const alias of namesOf(tags)) {
      entries.push({ kind, name: alias, label, point, whereabouts });
    }
  }
  if (houseName && houseName !== name) {
    const label = joinLabel(houseName, line, town);
    entries.push({
      kind: 'address',
      name: houseName,
      label,
      point,
      whereabouts,
    });
  }
  // With no street, the line is the number alone, and that is no address.
  if (houseNumber && houseNumber !== line) {
    const label = joinLabel(line, town);
    entries.push({
      kind: 'address',
      name: line,
      label,
      point,
      whereabouts,
      houseNumber,
    });
  }
  if (postcode) {
    entries.push({
      kind: 'postcode',
      name: unspacedPostcode,
      label: joinLabel(postcode.toUpperCase(), town),
      point,
      whereabouts: area,
      mergeKey: unspacedPostcode,
    });
  }
  return entries;
}

function toRow(entry: Entry, { name: region }: Survey): PlaceRow {
  const words = [
    ...toWords(entry.name, entry.label).map(word => `${word}:1A`),
    ...toWords(...new Set(entry.whereabouts), region).map(word => `${word}:1B`),
  ];
  return {
    kind: entry.kind,
    label: entry.label,
    lat: entry.point.lat,
    lng: entry.point.lng,
    houseNumber: toWords(entry.houseNumber)[0] ?? null,
    nameWords: toWords(entry.name).join(' '),
    words: words.join(' '),
  };
}

/** One of the points, since the centre of a bent street may lie in a field. */
function mostCentral(points: LatLng[]): LatLng {
  const centre = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
  return points.reduce((best, point) =>
    metresBetween(point, centre) < metresBetween(best, centre) ? point : best
  );
}

export class PlaceRows {
  private merged = new Map<string, { row: PlaceRow; points: LatLng[] }>();

  constructor(private survey: Survey) {}

  /** The rows that are complete. Streets and postcodes wait for `finish`. */
  add(feature: Feature): PlaceRow[] {
    const entries = roadClassOf(feature.tags)
      ? streetEntries(feature, this.survey)
      : siteEntries(feature, this.survey);
    const rows: PlaceRow[] = [];
    for (const entry of entries) {
      if (entry.mergeKey) this.merge(entry.mergeKey, entry);
      else rows.push(toRow(entry, this.survey));
    }
    return rows;
  }

  *finish(): Generator<PlaceRow[]> {
    const groups = [...this.merged.values()];
    while (groups.length > 0) {
      yield groups
        .splice(0, ROWS_PER_BATCH)
        .map(({ row, points }) => ({ ...row, ...mostCentral(points) }));
    }
  }

  private merge(key: string, entry: Entry): void {
    const group = this.merged.get(key) ?? {
      row: toRow(entry, this.survey),
      points: [],
    };
    group.points.push(entry.point);
    this.merged.set(key, group);
  }
}
