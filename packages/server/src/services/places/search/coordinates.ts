// Reads a position out of a search: typed coordinates, a link to a map, or a
// pasted message such as an SOS text.

import { unescape } from 'node:querystring';
import { pointQuery, type LatLng } from '@softpedal/shared';
import { convert } from 'geo-coordinates-parser';

// A link may hold both a marker and the middle of the view, so markers come first.
const DECIMAL_PAIRS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
  /(?<![\w.-])(-?\d{1,2}\.\d+)[,; ][\s+]*(-?\d{1,3}\.\d+)/,
];

/** House numbers and postcodes such as "N1 2E" have neither. */
const DEGREES_OR_DECIMALS = /[°º]|\d[.,]\d/;

/** With compass points, minutes and seconds, or decimal commas. */
function readNotation(text: string): LatLng | null {
  if (!DEGREES_OR_DECIMALS.test(text)) return null;
  try {
    const { decimalLatitude, decimalLongitude } = convert(text);
    return { lat: decimalLatitude, lng: decimalLongitude };
  } catch {
    // That is how the library says that the text is something else.
    return null;
  }
}

export function coordinatesIn(search: string): LatLng | null {
  const text = unescape(search).replaceAll('−', '-').replace(/[()]/g, ' ');
  for (const pattern of DECIMAL_PAIRS) {
    const [, lat, lng] = pattern.exec(text) ?? [];
    const { data: point } = pointQuery.safeParse({ lat, lng });
    if (point) return point;
  }
  return readNotation(text);
}
