// Times and lengths in a reader's language.

import type { Language, Units } from '@softpedal/shared';
import { translator } from '.';

const METRES = { kilometer: 1000, meter: 1, mile: 1609.344, foot: 0.3048 };
const LONG_UNIT = { km: 'kilometer', mi: 'mile' } as const;
const SHORT_UNIT = { km: 'meter', mi: 'foot' } as const;

export interface Format {
  time(at: Date): string;
  dayAndTime(at: Date): string;
  distance(metres: number): string;
  /** "48 km · 600 m of climb", or nothing with no route. */
  route(figures: { distanceM: number | null; gainM: number | null }): string;
  speeds(range: { minKmh: number; maxKmh: number }): string;
}

export function createFormat(
  language: Language,
  { units, timeZone }: { units: Units; timeZone: string }
): Format {
  const t = translator(language);
  const long = LONG_UNIT[units];
  const clock = {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  } as const;
  const whole = (unit: string): Intl.NumberFormat =>
    new Intl.NumberFormat(language, {
      style: 'unit',
      unit,
      maximumFractionDigits: 0,
    });
  const length = (metres: number, unit: keyof typeof METRES): string =>
    whole(unit).format(metres / METRES[unit]);
  const fromKm = (km: number): number => (km * METRES.kilometer) / METRES[long];

  return {
    time: at => at.toLocaleString(t('dateLocale'), clock),
    dayAndTime: at =>
      at.toLocaleString(t('dateLocale'), {
        ...clock,
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      }),
    distance: metres => length(metres, long),
    route({ distanceM, gainM }) {
      if (distanceM === null) return '';
      const distance = length(distanceM, long);
      if (gainM === null) return distance;
      return t('ridePage.route', {
        distance,
        climb: length(gainM, SHORT_UNIT[units]),
      });
    },
    speeds: ({ minKmh, maxKmh }) =>
      whole(`${long}-per-hour`).formatRange(fromKm(minKmh), fromKm(maxKmh)),
  };
}
