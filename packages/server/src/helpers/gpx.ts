// Writes GPX 1.1, for routes and recorded tracks alike.

import type { LatLng } from '@softpedal/shared';
import escapeHtml from 'escape-html';
import type { Response } from 'express';

export interface GpxPoint extends LatLng {
  ele?: number;
  /** Epoch milliseconds. */
  t?: number;
  name?: string;
  powerW?: number;
}

export interface GpxContent {
  name: string;
  /** Each becomes a segment, so that nothing is drawn between them. */
  lines: GpxPoint[][];
  waypoints?: GpxPoint[];
}

// XML cannot hold most control characters, even when they are escaped.
const UNPRINTABLE = /[\p{Cc}\ufffe\uffff]/gu;
const POWER_NAMESPACE = 'http://www.garmin.com/xmlschemas/PowerExtension/v1';

function element(tag: string, text: string | undefined): string {
  if (text === undefined) return '';
  return `<${tag}>${escapeHtml(text.replace(UNPRINTABLE, ' '))}</${tag}>`;
}

function writePoint(tag: string, point: GpxPoint): string {
  const { lat, lng, ele, t, name, powerW } = point;
  return [
    `<${tag} lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">`,
    element('ele', ele?.toFixed(1)),
    t === undefined ? '' : element('time', new Date(t).toISOString()),
    element('name', name),
    powerW === undefined
      ? ''
      : `<extensions>${element('pwr:PowerInWatts', powerW.toFixed(0))}</extensions>`,
    `</${tag}>`,
  ].join('');
}

export function writeGpx({ name, lines, waypoints = [] }: GpxContent): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Softpedal" xmlns="http://www.topografix.com/GPX/1/1" xmlns:pwr="${POWER_NAMESPACE}">`,
    ...waypoints.map(point => writePoint('wpt', point)),
    `<trk>${element('name', name)}<type>cycling</type>`,
    ...lines.flatMap(line => [
      '<trkseg>',
      ...line.map(point => writePoint('trkpt', point)),
      '</trkseg>',
    ]),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

export function sendGpx(response: Response, name: string, text: string): void {
  const fileName = name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Softpedal';
  response.attachment(`${fileName}.gpx`).type('application/gpx+xml').send(text);
}
