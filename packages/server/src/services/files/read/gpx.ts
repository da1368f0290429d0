// Reads the tracks and routes of a GPX file, version 1.0 or 1.1.

import { isOnEarth } from '../../maps/lines/points';
import {
  toHeight,
  toPowerW,
  type FileContents,
  type FileLine,
  type FilePoint,
} from './contents';
import {
  readName,
  readNumber,
  readTime,
  type Refuse,
  type XmlReader,
} from './xml';

/** `rpt` is Garmin's: the road's shape from one route point to the next. */
const POINT_TAGS = new Set(['trkpt', 'rtept', 'rpt']);
/** Strava's and Wahoo's, and Garmin's. */
const POWER_TAGS = new Set(['power', 'PowerInWatts']);

function readIntoPoint(
  point: FilePoint,
  tag: string,
  parent: string,
  text: string
): void {
  if (tag === 'ele' && POINT_TAGS.has(parent)) {
    point.ele = toHeight(readNumber(text));
  } else if (tag === 'time' && parent === 'trkpt') {
    point.t = readTime(text);
  } else if (POWER_TAGS.has(tag)) {
    point.powerW = toPowerW(readNumber(text));
  }
}

export function gpxReader(refuse: Refuse): XmlReader {
  const contents: FileContents = { lines: [] };
  let line: FileLine | undefined;
  let point: FilePoint | undefined;

  return {
    contents,
    open(tag, parent, { lat, lon }) {
      if (parent === 'gpx' && (tag === 'trk' || tag === 'rte')) {
        line = { pieces: [[]], turns: [], isGpxRoute: tag === 'rte' };
        contents.lines.push(line);
      } else if (parent === 'trk' && tag === 'trkseg') {
        line?.pieces.push([]);
      } else if (line && POINT_TAGS.has(tag)) {
        point = { lat: readNumber(lat), lng: readNumber(lon) };
        if (!isOnEarth(point)) refuse('a point has no valid lat and lon.');
        line.pieces.at(-1)?.push(point);
        if (tag === 'rpt') line.hasShape = true;
      }
    },
    close(tag, parent, text) {
      if (POINT_TAGS.has(tag)) {
        point = undefined;
      } else if (point) {
        readIntoPoint(point, tag, parent, text);
      } else if (
        tag === 'name' &&
        (parent === 'gpx' || parent === 'metadata')
      ) {
        contents.name = readName(text);
      } else if (
        line &&
        tag === 'name' &&
        (parent === 'trk' || parent === 'rte')
      ) {
        line.name = readName(text);
      }
    },
  };
}
