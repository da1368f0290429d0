// Reads the activities and courses of a TCX file.

import { KMH_IN_A_METRE_A_SECOND, type Manoeuvre } from '@softpedal/shared';
import { isOnEarth } from '../../maps/lines/points';
import {
  toHeight,
  toPowerW,
  toSpeedKmh,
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

/** Not "Straight", which planners also write for any exit of a roundabout. */
const TURNS = new Map<string | undefined, Manoeuvre>([
  ['Left', 'left'],
  ['Right', 'right'],
]);
const ROAD_IN_NOTES = / onto (.+)/;

/** The text of each tag inside a Trackpoint or a CoursePoint. */
type Fields = Map<string, string>;

function toPoint(fields: Fields): FilePoint {
  const numberIn = (tag: string): number => readNumber(fields.get(tag));
  return {
    lat: numberIn('LatitudeDegrees'),
    lng: numberIn('LongitudeDegrees'),
    ele: toHeight(numberIn('AltitudeMeters')),
    speedKmh: toSpeedKmh(numberIn('Speed') * KMH_IN_A_METRE_A_SECOND),
    powerW: toPowerW(numberIn('Watts')),
  };
}

export function tcxReader(refuse: Refuse): XmlReader {
  const contents: FileContents = { lines: [] };
  let line: FileLine | undefined;
  let isActivity = false;
  let tracksInLap = 0;
  let fields: Fields | undefined;

  function addPoint(fields: Fields): void {
    if (!fields.get('LatitudeDegrees')?.trim()) return;
    const point = toPoint(fields);
    if (!isOnEarth(point)) refuse('a point has no valid position.');
    if (isActivity) point.t = readTime(fields.get('Time') ?? '');
    line?.pieces.at(-1)?.push(point);
  }

  function addTurn(fields: Fields): void {
    const manoeuvre = TURNS.get(fields.get('PointType')?.trim());
    if (!manoeuvre) return;
    const { lat, lng } = toPoint(fields);
    const notes = readName(fields.get('Notes'));
    const roadName = notes?.match(ROAD_IN_NOTES)?.[1] ?? null;
    line?.turns.push({ lat, lng, manoeuvre, roadName });
  }

  return {
    contents,
    open(tag) {
      if (tag === 'Activity' || tag === 'Course') {
        line = { pieces: [[]], turns: [] };
        contents.lines.push(line);
        isActivity = tag === 'Activity';
      } else if (tag === 'Lap') {
        tracksInLap = 0;
      } else if (tag === 'Track') {
        // A new lap rides on, but a second track in one lap follows a pause.
        if (tracksInLap > 0) line?.pieces.push([]);
        tracksInLap += 1;
      } else if (tag === 'Trackpoint' || tag === 'CoursePoint') {
        fields = new Map();
      }
    },
    close(tag, parent, text) {
      if (fields && (tag === 'Trackpoint' || tag === 'CoursePoint')) {
        if (tag === 'Trackpoint') addPoint(fields);
        else addTurn(fields);
        fields = undefined;
      } else if (fields) {
        fields.set(tag, text);
      } else if (line && tag === 'Name' && parent === 'Course') {
        line.name = readName(text);
      }
    },
  };
}
