// The one place where figures and dates become text, in the rider's language
// and units.

import { timeZoneField, type Units } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { fromKm, METRES_PER_UNIT, SHORT_UNIT } from './units';

export interface FormatOptions {
  t: TFunction;
  locale: string;
  units: Units;
  uses24HourClock: boolean;
}

type Moment = Date | string | number;

/** In the phone's time zone unless one is given. */
type DateFormat = (moment: Moment, timeZone?: string) => string;

export interface Format {
  units: Units;
  locale: string;
  /** "km" */
  distanceUnit: string;
  /** "km/h" */
  speedUnit: string;
  number(value: number, decimals?: number): string;
  /** "25.1 km", or "450 m" when it is short. */
  distance(metres: number): string;
  /** "25.1" */
  distanceFigure(metres: number, decimals?: number): string;
  /** "0.4 km", however short it is. */
  longDistance(metres: number, decimals?: number): string;
  /** "120 km" */
  wholeDistance(metres: number): string;
  /** "276 m", or "? m" for a climb that is not known. */
  height(metres: number | null): string;
  /** "24.1 km/h" */
  speed(kmh: number, decimals?: number): string;
  /** "24.1" */
  speedFigure(kmh: number, decimals?: number): string;
  /** "1 h 30" or "45 min" */
  duration(seconds: number): string;
  /** "17:05" or "1:17:05" */
  stopwatch(seconds: number): string;
  /** "1.2 GB" */
  bytes(count: number): string;
  /** "09:00" */
  time: DateFormat;
  /** "Sat 9 Jan" */
  day: DateFormat;
  /** "Saturday 9 January" */
  longDay: DateFormat;
  /** "9 Jan 2027" */
  date: DateFormat;
  /** "9 Jan" */
  dayAndMonth: DateFormat;
  /** "9" */
  dayOfMonth: DateFormat;
  /** "Saturday" */
  weekday: DateFormat;
  /** "Sat" */
  shortWeekday: DateFormat;
  /** "S" */
  weekdayInitial: DateFormat;
}

const SHORT_BELOW_M = { km: 995, mi: 300 };

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Building an Intl formatter is slow on a phone, so each is built once. */
function cached<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return key => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

export function createFormat({
  t,
  locale,
  units,
  uses24HourClock,
}: FormatOptions): Format {
  const shortUnit = SHORT_UNIT[units];
  const distanceUnit = t(`units.${units}`);
  const speedUnit = t(`units.${units}PerHour`);

  const numberFormat = cached(
    (decimals: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      })
  );
  const number = (value: number, decimals = 0): string =>
    numberFormat(decimals).format(value);
  // A no-break space, so that a figure never parts from its unit.
  const withUnit = (figure: string, unit: string): string =>
    `${figure}\u00a0${unit}`;
  const speedFigure = (kmh: number, decimals = 1): string =>
    number(fromKm(kmh, units), decimals);
  const distanceFigure = (metres: number, decimals = 1): string =>
    number(metres / METRES_PER_UNIT[units], decimals);
  const longDistance = (metres: number, decimals?: number): string =>
    withUnit(distanceFigure(metres, decimals), distanceUnit);

  function inShortUnit(metres: number, step: number): string {
    const steps = Math.round(metres / METRES_PER_UNIT[shortUnit] / step);
    return withUnit(number(steps * step || 0), t(`units.${shortUnit}`));
  }

  function dateFormat(options: Intl.DateTimeFormatOptions): DateFormat {
    const inZone = cached((name?: string) => {
      // A zone that an old phone does not know would throw, so its own stands in.
      const timeZone = timeZoneField.safeParse(name).data;
      return new Intl.DateTimeFormat(locale, { ...options, timeZone });
    });
    return (moment, timeZone) => inZone(timeZone).format(new Date(moment));
  }

  return {
    units,
    locale,
    distanceUnit,
    speedUnit,
    number,
    distanceFigure,
    longDistance,
    speedFigure,
    distance: metres =>
      metres < SHORT_BELOW_M[units]
        ? inShortUnit(metres, 10)
        : longDistance(metres),
    wholeDistance: metres => longDistance(metres, 0),
    height: metres =>
      metres === null
        ? withUnit('?', t(`units.${shortUnit}`))
        : inShortUnit(metres, 1),
    speed: (kmh, decimals) => withUnit(speedFigure(kmh, decimals), speedUnit),
    duration(seconds) {
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return t('units.minutes', { minutes });
      return t('units.hoursAndMinutes', {
        hours: Math.floor(minutes / 60),
        minutes: twoDigits(minutes % 60),
      });
    },
    stopwatch(seconds) {
      const minutes = Math.floor(seconds / 60);
      const rest = twoDigits(Math.floor(seconds) % 60);
      if (minutes < 60) return `${minutes}:${rest}`;
      return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${rest}`;
    },
    bytes(count) {
      const [size, unit] =
        count < 1e9 ? [1e6, t('units.megabytes')] : [1e9, t('units.gigabytes')];
      return withUnit(number(count / size, count % size === 0 ? 0 : 1), unit);
    },
    time: dateFormat({
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
    day: dateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    longDay: dateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    date: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndMonth: dateFormat({ day: 'numeric', month: 'short' }),
    dayOfMonth: dateFormat({ day: 'numeric' }),
    weekday: dateFormat({ weekday: 'long' }),
    shortWeekday: dateFormat({ weekday: 'short' }),
    weekdayInitial: dateFormat({ weekday: 'narrow' }),
  };
}
