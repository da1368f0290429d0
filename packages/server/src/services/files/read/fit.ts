// Reads the activity or the course in a FIT file.

import type { LatLng, Manoeuvre } from '@softpedal/shared';
import type { ParsedFit } from 'fit-file-parser';
import { isOnEarth } from '../../maps/lines/points';
import {
  toHeight,
  toName,
  toPowerW,
  toSpeedKmh,
  type FileContents,
  type FileLine,
  type FilePoint,
  type Piece,
} from './contents';
import { decodeFit } from './decodeFit';

type FitRecord = NonNullable<ParsedFit['records']>[number];

interface TimerEvent {
  t: number;
  isStop: boolean;
}

/** Not "straight", which planners also write for any exit of a roundabout. */
const TURNS = new Map<unknown, Manoeuvre>([
  ['left', 'left'],
  ['right', 'right'],
  ['slight_left', 'slightLeft'],
  ['slight_right', 'slightRight'],
  ['sharp_left', 'sharpLeft'],
  ['sharp_right', 'sharpRight'],
  ['left_fork', 'keepLeft'],
  ['right_fork', 'keepRight'],
  ['u_turn', 'uTurn'],
]);

function timeOf({ timestamp }: { timestamp?: unknown }): number {
  return timestamp instanceof Date ? timestamp.getTime() : 0;
}

function placeOf(
  message: Pick<FitRecord, 'position_lat' | 'position_long'>
): LatLng {
  return {
    lat: Number(message.position_lat),
    lng: Number(message.position_long),
  };
}

function toPoint(record: FitRecord, t?: number): FilePoint {
  const { lat, lng } = placeOf(record);
  return {
    lat,
    lng,
    t,
    ele: toHeight(record.enhanced_altitude ?? record.altitude),
    speedKmh: toSpeedKmh(record.enhanced_speed ?? record.speed),
    powerW: toPowerW(record.power),
  };
}

/** There are four kinds of stop, and each may repeat. */
function timerEventsOf({ events = [] }: ParsedFit): TimerEvent[] {
  return events.flatMap(event => {
    const type = String(event.event_type);
    const isStop = type.startsWith('stop');
    const counts = event.event === 'timer' && (isStop || type === 'start');
    return counts ? { t: timeOf(event), isStop } : [];
  });
}

/** The record of the second in which the timer stops is still part of the ride. */
function comesBefore(event: TimerEvent | undefined, t: number): boolean {
  if (!event) return false;
  return event.isStop ? event.t < t : event.t <= t;
}

function readActivity(fit: ParsedFit): FileLine {
  const records = (fit.records ?? []).toSorted((a, b) => timeOf(a) - timeOf(b));
  const eventsToCome = timerEventsOf(fit)
    .sort((a, b) => a.t - b.t)
    .reverse();
  const pieces: Piece[] = [[]];
  let isStopped = false;
  let odometerM = 0;
  for (const record of records) {
    const t = timeOf(record);
    while (comesBefore(eventsToCome.at(-1), t)) {
      isStopped = eventsToCome.pop()?.isStop ?? false;
      if (isStopped) pieces.push([]);
    }
    // Some devices record while stopped, and some never say that they started.
    const isCounting = (record.distance ?? 0) > odometerM;
    odometerM = record.distance ?? odometerM;
    const point = toPoint(record, t || undefined);
    if ((!isStopped || isCounting) && isOnEarth(point))
      pieces.at(-1)?.push(point);
  }
  return { pieces, turns: [] };
}

function readCourse(fit: ParsedFit): FileLine {
  const { course, records = [], course_points: cues = [] } = fit;
  return {
    name: toName(course?.name?.toString()),
    pieces: [records.map(record => toPoint(record)).filter(isOnEarth)],
    turns: cues.flatMap(cue => {
      const manoeuvre = TURNS.get(cue.type);
      return manoeuvre ? { ...placeOf(cue), manoeuvre, roadName: null } : [];
    }),
  };
}

export async function parseFit(
  file: Buffer<ArrayBuffer>
): Promise<FileContents> {
  const chain = await decodeFit(file);
  const lines = chain.map(fit =>
    fit.file_ids?.[0]?.type === 'course' ? readCourse(fit) : readActivity(fit)
  );
  return { lines };
}
