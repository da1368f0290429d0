// Reads OpenStreetMap's opening hours in a given time zone. Hours that cannot
// be read are unknown.

import { TZDate } from '@date-fns/tz';
import { feature, iso1A2Code } from '@rapideditor/country-coder';
import type { DayHours, LatLng, Opening } from '@softpedal/shared';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { transpose } from 'date-fns/transpose';
import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object } from 'opening_hours';

const DAYS_AHEAD = 7;
const MINUTES_PER_DAY = 24 * 60;

// The library would work out the sun's times for the server's zone.
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;

interface StopHours extends LatLng {
  hours: string | null;
}

const parsed = new LRUCache<string, OpeningHours | false>({ max: 2000 });

/** Says whose public holidays apply: England's are not Scotland's. */
function jurisdictionOf({ lat, lng }: LatLng): nominatim_object {
  const territory = feature([lng, lat], { level: 'territory' });
  const address = {
    country_code: iso1A2Code([lng, lat])?.toLowerCase() ?? '',
    state: territory?.properties.nameEn ?? '',
  };
  return { lat, lon: lng, address };
}

/** The library throws on some hours as it parses, and on others when asked. */
function ask<Answer>(
  stop: StopHours,
  question: (hours: OpeningHours) => Answer
): Answer | null {
  if (!stop.hours || FOLLOWS_THE_SUN.test(stop.hours)) return null;
  const key = `${stop.lat} ${stop.lng} ${stop.hours}`;
  try {
    const hours =
      parsed.get(key) ?? new OpeningHours(stop.hours, jurisdictionOf(stop));
    parsed.set(key, hours);
    return hours ? question(hours) : null;
  } catch {
    parsed.set(key, false);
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

export function openingAt(
  stop: StopHours,
  at: Date,
  timeZone: string
): Opening {
  const known = ask(stop, hours => {
    const clockTime = toClockTime(at, timeZone);
    const state = hours.getStateString(clockTime, true);
    if (state === 'unknown') return null;
    const limit = addDays(clockTime, DAYS_AHEAD);
    // The library also stops where only a comment changes, as from breakfast to lunch.
    const changes = hours.getIterator(clockTime);
    while (changes.advance(limit)) {
      if (changes.getStateString(undefined, true) === state) continue;
      const changesAt = toInstant(changes.getDate(), timeZone).toISOString();
      return { state, changesAt };
    }
    return { state };
  });
  return {
    at: at.toISOString(),
    timeZone,
    state: 'unknown',
    changesAt: null,
    ...known,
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

export function weekFrom(
  stop: StopHours,
  at: Date,
  timeZone: string
): DayHours[] | null {
  return ask(stop, hours => {
    const firstDay = startOfDay(toClockTime(at, timeZone));
    const week = Array.from({ length: DAYS_AHEAD }, (_, index) =>
      hoursOfDay(hours, addDays(firstDay, index))
    );
    return week.every(saysNothing) ? null : week;
  });
}
