// Turns features into rows of the stops and streets tables.

import { encodeLine, type PoiCategory } from '@softpedal/shared';
import { v5 as uuidFromName } from 'uuid';
import type { Tables } from '../../../db/tables';
import { boundsOf, centreOf, toBox } from '../bounds';
import { joinLabel } from '../words';
import { addressOf } from './addresses';
import type { Feature } from './readFeatures';
import { stateCodeAt } from './states';
import type { Survey } from './survey';
import { isCounter, phoneOf, roadClassOf } from './tags';

const HOLIDAYS = /\b(PH|SH)\b/i;

export async function toStopRow(
  { type, id, tags, points }: Feature,
  category: PoiCategory,
  { findTown }: Survey
): Promise<Tables['pois']> {
  const sourceId = `${type}/${id}`;
  const centre = centreOf(boundsOf(points));
  const { line, town } = addressOf(tags, findTown(centre));
  const hours = tags.opening_hours ?? null;
  return {
    // The same in every import, so that saved stops and waypoints still match.
    id: uuidFromName(`osm:${sourceId}`, uuidFromName.URL),
    sourceId,
    name: tags.name ?? tags.brand ?? '',
    category,
    ...centre,
    address: joinLabel(line, town),
    phone: phoneOf(tags),
    hours,
    stateCode: hours?.match(HOLIDAYS) ? await stateCodeAt(centre) : null,
    isCounter: isCounter(tags),
    onMap: true,
  };
}

export function toStreetRow(
  { type, tags, points }: Feature,
  { findTown }: Survey
): Tables['streets'] | null {
  const roadClass = roadClassOf(tags);
  if (!roadClass || type !== 'way' || points.length < 2) return null;
  const bounds = boundsOf(points);
  // A path's `ref` is a number in the council's books, which no rider knows.
  const name = tags.name ?? (roadClass === 'major' ? tags.ref : null) ?? null;
  return {
    name,
    town: name ? (findTown(centreOf(bounds)).town ?? null) : null,
    roadClass,
    polyline: encodeLine(points),
    bounds: toBox(bounds),
  };
}
