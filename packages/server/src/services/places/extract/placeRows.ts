// Turns features into what a search can find: named places, houses, streets
// and postcodes.

import { metresBetween, type LatLng, type PlaceKind } from '@softpedal/shared';
import type { Tables } from '../../../db/tables';
import { boundsOf, centreOf } from '../bounds';
import { joinLabel, toWords, type Part } from '../words';
import { addressOf } from './addresses';
import type { Feature } from './readFeatures';
import type { Survey } from './survey';
import { placeKindOf, roadClassOf, sortOf } from './tags';

type PlaceRow = Tables['places'];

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
  const { town, nearby } = survey.findTown(point);
  const label = joinLabel(name, town);
  const whereabouts = [ref, town, ...nearby];
  return [{ kind: 'street', name, label, point, whereabouts, mergeKey: label }];
}

function siteEntries({ tags, points }: Feature, survey: Survey): Entry[] {
  const {
    'addr:housename': houseName,
    'addr:housenumber': houseNumber,
    'addr:postcode': postcode,
  } = tags;
  const name = tags.name ?? houseName;
  if (!name && !houseNumber && !postcode) return [];

  const point = centreOf(boundsOf(points));
  const { line, town, settlements } = addressOf(tags, survey.findTown(point));
  const unspacedPostcode = toWords(postcode).join('');
  const whereabouts = [line, postcode, unspacedPostcode, ...settlements];
  const entries: Entry[] = [];

  const kind =
    placeKindOf(tags) ?? (houseName || tags.building ? 'address' : null);
  if (kind && name) {
    const standsAlone =
      kind === 'town' || kind === 'village' || name === survey.name;
    const names = [name, houseName, tags.alt_name, tags['name:en']];
    for (const alias of new Set(names.flatMap(all => all?.split(';') ?? []))) {
      entries.push({
        kind,
        name: alias,
        label: standsAlone ? name : joinLabel(name, line, town),
        point,
        whereabouts: [sortOf(tags), ...whereabouts],
      });
    }
  }
  if (houseNumber && line !== houseNumber) {
    entries.push({
      kind: 'address',
      name: line,
      label: joinLabel(line, town),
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
      whereabouts: [postcode, ...settlements],
      mergeKey: unspacedPostcode,
    });
  }
  return entries;
}

function toRow(entry: Entry, { name: region }: Survey): PlaceRow {
  const shown = toWords(entry.name, entry.label).map(word => `${word}:1A`);
  return {
    kind: entry.kind,
    label: entry.label,
    ...entry.point,
    houseNumber: toWords(entry.houseNumber)[0] ?? null,
    nameWords: toWords(entry.name).join(' '),
    words: [...shown, ...toWords(...entry.whereabouts, region)].join(' '),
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

  finish(): PlaceRow[] {
    return [...this.merged.values()].map(({ row, points }) => ({
      ...row,
      ...mostCentral(points),
    }));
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
