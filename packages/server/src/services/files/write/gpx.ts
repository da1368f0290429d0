// Writes a line as a GPX 1.1 file, the form that bike computers read.

import type { LatLng } from '@softpedal/shared';
import { element, fileNameOf } from './text';

interface GpxTrackPoint extends LatLng {
  ele?: number;
  /** Epoch milliseconds. */
  t?: number;
  powerW?: number;
}

export interface GpxContent {
  name: string;
  /** No line is drawn between segments. */
  segments: GpxTrackPoint[][];
  stops?: (LatLng & { name: string; symbol: string })[];
}

export interface GpxFile {
  fileName: string;
  gpx: string;
}

function point(tag: string, { lat, lng }: LatLng, content: string): string {
  return `<${tag} lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${content}</${tag}>`;
}

function trackPoint(position: GpxTrackPoint): string {
  const { ele, t, powerW } = position;
  const time = t === undefined ? t : new Date(t).toISOString();
  const power = element('power', powerW?.toFixed(0));
  const extensions = power && `<extensions>${power}</extensions>`;
  return point(
    'trkpt',
    position,
    element('ele', ele?.toFixed(1)) + element('time', time) + extensions
  );
}

export function toGpxFile({ name, segments, stops = [] }: GpxContent): GpxFile {
  const waypoints = stops.map(stop =>
    point('wpt', stop, element('name', stop.name) + element('sym', stop.symbol))
  );
  const track = segments.flatMap(segment => [
    '<trkseg>',
    ...segment.map(trackPoint),
    '</trkseg>',
  ]);
  const gpx = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Softpedal" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${element('name', name)}</metadata>`,
    ...waypoints,
    `<trk>${element('name', name)}${element('type', 'cycling')}`,
    ...track,
    '</trk>',
    '</gpx>\n',
  ].join('\n');
  return { fileName: fileNameOf(name, 'gpx'), gpx };
}
