// Reads the tracks and routes of a GPX file, version 1.0 or 1.1.

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { heightField, LIMITS, type LatLng } from '@softpedal/shared';
import { SaxesParser } from 'saxes';
import { ApiError } from '../../../helpers/errors';
import { isOnEarth } from '../../maps/engine/givenLine';

/** As in a "Fish & Chips" that was typed into the file. XML forbids it. */
const BARE_AMPERSAND = /&(?!#?\w+;)/g;

export interface GpxPoint extends LatLng {
  height: number | null;
}

/** A track's segments, or a route as one segment. */
export type GpxLine = GpxPoint[][];

export interface Gpx {
  tracks: GpxLine[];
  routes: GpxLine[];
}

function toNumber(text = ''): number {
  return text.trim() ? Number(text.replace(',', '.')) : NaN;
}

function createParser({ tracks, routes }: Gpx): SaxesParser {
  const parser = new SaxesParser();
  const open: string[] = [];
  let segment: GpxPoint[] = [];

  function refuse(cause: string): never {
    throw new ApiError(
      'gpx_broken',
      `This is not a readable GPX file. Line ${parser.line}: ${cause}`
    );
  }

  function readHeight(text: string): void {
    const point = segment.at(-1);
    const parent = open.at(-2);
    if (!point || open.at(-1) !== 'ele') return;
    if (parent !== 'trkpt' && parent !== 'rtept') return;
    point.height = heightField.safeParse(toNumber(text)).data ?? null;
  }

  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    const parent = open.at(-1);
    open.push(tag);
    if (open.length > LIMITS.fileLevels)
      refuse(`its tags are nested more than ${LIMITS.fileLevels} deep.`);
    if (!parent && tag !== 'gpx') refuse('it does not open with <gpx>.');
    if (parent === 'gpx' && (tag === 'trk' || tag === 'rte')) {
      segment = [];
      (tag === 'trk' ? tracks : routes).push([segment]);
    } else if (parent === 'trk' && tag === 'trkseg') {
      segment = [];
      tracks.at(-1)?.push(segment);
    } else if (tag === 'trkpt' || tag === 'rtept') {
      const lat = toNumber(attributes.lat);
      const lng = toNumber(attributes.lon);
      if (!isOnEarth({ lat, lng })) refuse('a point has no valid lat and lon.');
      segment.push({ lat, lng, height: null });
    }
  });
  parser.on('text', readHeight);
  parser.on('cdata', readHeight);
  parser.on('closetag', () => open.pop());
  parser.on('error', ({ message }) => refuse(message.replace(/^[\d:]+ /, '')));
  return parser;
}

export function parseGpx(file: Uint8Array): Gpx {
  const text = legacyHookDecode(file).trim().replace(BARE_AMPERSAND, '+');
  if (!text) throw new ApiError('gpx_empty', 'The file is empty.');
  const gpx: Gpx = { tracks: [], routes: [] };
  createParser(gpx).write(text).close();
  return gpx;
}
