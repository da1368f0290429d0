// Writes a course as FIT, with the messages that Garmin and Wahoo units expect.

import { FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import type { CueIcon } from './cues';
import type { CoursePoint, DeviceCourse } from './deviceCourse';
import {
  choice,
  count,
  degrees,
  height,
  MESSAGES,
  metres,
  seconds,
  text,
  time,
  TIMESTAMP,
} from './fitFields';

/** Older units read no later one. */
const PROTOCOL_1 = 0x10;
const COURSE_FILE = 6;
const UNLISTED_MAKER = 255;
const CYCLING = 2;
const TIMER = 0;
const TIMER_EVENTS = { start: 0, stopDisableAll: 9 };
const CUE_TYPES: Record<CueIcon, number> = {
  Generic: 0,
  Water: 3,
  Food: 4,
  Left: 6,
  Right: 7,
  Straight: 8,
};

function timerEvent({ at }: CoursePoint, type: number): FitEncoderField[] {
  return [time(TIMESTAMP, at), choice(0, TIMER), choice(1, type)];
}

export function toFit(course: DeviceCourse): Uint8Array {
  const { first, last } = course;
  const fit = new FitEncoder({ protocolVersion: PROTOCOL_1 });
  fit.writeMessage(MESSAGES.fileId, [
    choice(0, COURSE_FILE),
    count(1, UNLISTED_MAKER),
    count(2, 0),
    time(4, first.at),
  ]);
  fit.writeMessage(MESSAGES.course, [choice(4, CYCLING), text(5, course.name)]);
  fit.writeMessage(MESSAGES.lap, [
    time(TIMESTAMP, last.at),
    time(2, first.at),
    degrees(3, first.lat),
    degrees(4, first.lng),
    degrees(5, last.lat),
    degrees(6, last.lng),
    seconds(7, course.seconds),
    seconds(8, course.seconds),
    metres(9, last.alongM),
  ]);
  fit.writeMessage(MESSAGES.event, timerEvent(first, TIMER_EVENTS.start));
  for (const { at, lat, lng, ele, alongM } of course.points) {
    fit.writeMessage(MESSAGES.record, [
      time(TIMESTAMP, at),
      degrees(0, lat),
      degrees(1, lng),
      height(2, ele),
      metres(5, alongM),
    ]);
  }
  for (const cue of course.cues) {
    fit.writeMessage(MESSAGES.coursePoint, [
      time(1, cue.at),
      degrees(2, cue.lat),
      degrees(3, cue.lng),
      metres(4, cue.alongM),
      choice(5, CUE_TYPES[cue.icon]),
      text(6, cue.text),
    ]);
  }
  fit.writeMessage(
    MESSAGES.event,
    timerEvent(last, TIMER_EVENTS.stopDisableAll)
  );
  return fit.close();
}
