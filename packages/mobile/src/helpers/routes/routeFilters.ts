// The library's filters: ranges of distance and climb, round in the rider's units.

import type { RouteListQuery, Units } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import type { Format } from '../format';
import { METRES_PER_UNIT, SHORT_UNIT } from '../units';

export const MEASURES = ['distance', 'climb'] as const;
export type Measure = (typeof MEASURES)[number];

export const RANGES = ['any', 'low', 'middle', 'high', 'top'] as const;
export type RangeName = (typeof RANGES)[number];

export type RouteFilters = Record<Measure, RangeName>;
export const NO_FILTERS: RouteFilters = { distance: 'any', climb: 'any' };

const BREAKS = {
  distance: { km: [30, 60, 100], mi: [20, 40, 60] },
  climb: { km: [300, 800, 1500], mi: [1000, 2500, 5000] },
};

function rangeInMetres(
  measure: Measure,
  range: RangeName,
  units: Units
): { from?: number; to?: number } {
  const unit = measure === 'distance' ? units : SHORT_UNIT[units];
  const [first, second, third] = BREAKS[measure][units].map(
    figure => figure * METRES_PER_UNIT[unit]
  );
  return {
    any: {},
    low: { to: first },
    middle: { from: first, to: second },
    high: { from: second, to: third },
    top: { from: third },
  }[range];
}

export function rangeText(
  t: TFunction,
  format: Format,
  measure: Measure,
  range: RangeName
): string {
  const word = measure === 'distance' ? format.wholeDistance : format.height;
  const { from, to } = rangeInMetres(measure, range, format.units);
  if (from && to)
    return t('routes.filters.between', { from: word(from), to: word(to) });
  if (from) return t('routes.filters.over', { from: word(from) });
  if (to) return t('routes.filters.under', { to: word(to) });
  return t('routes.filters.any');
}

export function filterQuery(
  filters: RouteFilters,
  units: Units
): Omit<RouteListQuery, 'scope' | 'sort'> {
  const whole = (metres?: number): number | undefined =>
    metres && Math.round(metres);
  const distance = rangeInMetres('distance', filters.distance, units);
  const climb = rangeInMetres('climb', filters.climb, units);
  return {
    minDistanceM: whole(distance.from),
    maxDistanceM: whole(distance.to),
    minGainM: whole(climb.from),
    maxGainM: whole(climb.to),
  };
}

/** One line for each filter that is set. Empty when none is. */
export function filtersText(
  t: TFunction,
  format: Format,
  filters: RouteFilters
): string {
  return MEASURES.filter(measure => filters[measure] !== 'any')
    .map(measure =>
      t(`routes.filters.${measure}`, {
        range: rangeText(t, format, measure, filters[measure]),
      })
    )
    .join('\n');
}
