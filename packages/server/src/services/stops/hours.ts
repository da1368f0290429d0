// Says when a stop is open, by its own clocks.

import { TZDate, tzOffset } from '@date-fns/tz';
import timeZoneAt from '@photostructure/tz-lookup';
import type { DayHours, Opening } from '@softpedal/shared';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { transpose } from 'date-fns/transpose';
import type OpeningHours from 'opening_hours';
import { parseHours, type StopHours } from './parseHours';

const DAYS_AHEAD = 7;
const MINUTES_PER_DAY = 24 * 60;

export interface ArrivalWindow {
  earliest: Date;
  latest: Date;
}

type Verdict = Pick<Opening, 'state' | 'changesAt'>;

const UNKNOWN: Verdict = { state: 'unknown', changesAt: null };

export function exactlyAt(moment: Date): ArrivalWindow {
  return { earliest: moment, latest: moment };
}

function ask<Answer>(
  stop: StopHours,
  at: Date,
  timeZone: string,
  question: (hours: OpeningHours) => Answer
): Answer | null {
  if (!stop.hours && !stop.notedHours) return null;
  const minutesAhead = tzOffset(timeZone, at) + at.getTimezoneOffset();
  try {
    return question(parseHours(stop, minutesAhead));
  } catch {
    // The library throws where it cannot tell, as of a year's school holidays.
    return null;
  }
}

// The library reads dates in the server's own zone, so it is handed the date
// that shows the same clock time there.
function toClockTime(instant: Date, timeZone: string): Date {
  return transpose(new TZDate(instant, timeZone), Date);
}

function toInstant(clockTime: Date, timeZone: string): Date {
  const zoned = new TZDate(
    clockTime.getFullYear(),
    clockTime.getMonth(),
    clockTime.getDate(),
    clockTime.getHours(),
    clockTime.getMinutes(),
    timeZone
  );
  return new Date(zoned.getTime());
}

function verdictOn(
  hours: OpeningHours,
  { earliest, latest }: ArrivalWindow,
  timeZone: string
): Verdict {
  const from = toClockTime(earliest, timeZone);
  const changes = hours.getIterator(from);
  if (changes.getUnknown()) return UNKNOWN;
  const isOpen = changes.getState();
  const state = isOpen ? 'open' : 'closed';

  // The library also stops where only a comment changes, as from breakfast to lunch.
  while (changes.advance(addDays(from, DAYS_AHEAD))) {
    const change = toInstant(changes.getDate(), timeZone);
    const changesAt = change.toISOString();
    if (changes.getState() !== isOpen) {
      if (change > latest) return { state, changesAt };
      return { state: isOpen ? 'closing' : 'opening', changesAt };
    }
    if (changes.getUnknown()) {
      return change > latest ? { state, changesAt: null } : UNKNOWN;
    }
  }
  return { state, changesAt: null };
}

export function openingOn(stop: StopHours, arrival: ArrivalWindow): Opening {
  const { earliest, latest } = arrival;
  const timeZone = timeZoneAt(stop.lat, stop.lng);
  const verdict = ask(stop, earliest, timeZone, hours =>
    verdictOn(hours, arrival, timeZone)
  );
  return {
    at: earliest.toISOString(),
    latestAt: latest.toISOString(),
    timeZone,
    ...(verdict ?? UNKNOWN),
  };
}

function hoursOfDay(hours: OpeningHours, day: Date): DayHours {
  const end = addDays(day, 1);
  const minuteOf = (time: Date): number =>
    time < end ? time.getHours() * 60 + time.getMinutes() : MINUTES_PER_DAY;
  return {
    date: lightFormat(day, 'yyyy-MM-dd'),
    spans: hours.getOpenIntervals(day, end).map(([from, to, isUnknown]) => ({
      fromMinute: minuteOf(from),
      toMinute: minuteOf(to),
      isCertain: !isUnknown,
    })),
  };
}

/** As with hours that are only a remark: "ring ahead". */
function saysNothing({ spans: [span] }: DayHours): boolean {
  return (
    span?.isCertain === false &&
    span.toMinute - span.fromMinute === MINUTES_PER_DAY
  );
}

export function weekFrom(stop: StopHours, at: Date): DayHours[] | null {
  const timeZone = timeZoneAt(stop.lat, stop.lng);
  return ask(stop, at, timeZone, hours => {
    const firstDay = startOfDay(toClockTime(at, timeZone));
    const week = Array.from({ length: DAYS_AHEAD }, (_, index) =>
      hoursOfDay(hours, addDays(firstDay, index))
    );
    return week.every(saysNothing) ? null : week;
  });
}
