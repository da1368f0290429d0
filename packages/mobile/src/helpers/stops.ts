// What each kind of stop looks like, and the words for one stop.

import {
  MINUTE_MS,
  POI_CATEGORIES,
  type Opening,
  type Poi,
  type PoiCategory,
} from '@softpedal/shared';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ColorName } from '../theme/tokens';
import { joinFacts } from './facts';
import type { Format } from './format';

export const STOP_LOOKS: Record<
  PoiCategory,
  { glyph: LucideIcon; fill: ColorName }
> = {
  cafe: { glyph: Coffee, fill: 'coffeeFill' },
  restaurant: { glyph: Utensils, fill: 'warningFill' },
  water: { glyph: Droplet, fill: 'waterFill' },
  bikeShop: { glyph: Wrench, fill: 'inkFill' },
  rest: { glyph: Trees, fill: 'goodFill' },
};

export const STOP_FILTERS = ['all', ...POI_CATEGORIES, 'saved'] as const;
export type StopFilter = (typeof STOP_FILTERS)[number];

const CLOSING_SOON_MS = 30 * MINUTE_MS;
const ON_ROUTE_M = 25;

export interface StopFlag {
  label: string;
  tone: 'good' | 'warning' | 'danger';
}

export function filterStops(stops: Poi[], filter: StopFilter): Poi[] {
  if (filter === 'all') return stops;
  return stops.filter(({ category, savedBy }) =>
    filter === 'saved' ? savedBy : category === filter
  );
}

export function stopName(t: TFunction, { name, category }: Poi): string {
  return name || t(`stops.kinds.${category}`);
}

/** "km 9.4" */
export function markText(
  t: TFunction,
  format: Format,
  alongM: number,
  decimals?: number
): string {
  return t(`routes.mark.${format.units}`, {
    figure: format.distanceFigure(alongM, decimals),
  });
}

/** "km 9.4 · 40 m off route", or "130 m · 12 High Street" near the rider. */
export function whereText(
  t: TFunction,
  format: Format,
  { alongM, offRouteM = 0, distanceM, address }: Poi
): string {
  if (alongM !== undefined) {
    const detour =
      offRouteM < ON_ROUTE_M
        ? t('stops.onRoute')
        : t('stops.offRoute', { distance: format.distance(offRouteM) });
    return joinFacts([markText(t, format, alongM), detour]);
  }
  if (distanceM === undefined) return address;
  const [street] = address.split(', ');
  return joinFacts([format.distance(distanceM), street]);
}

/** "Open until 16:00", "Opens Sunday 10:00" or "Hours unknown". */
export function hoursText(
  t: TFunction,
  format: Format,
  { state, at, changesAt, timeZone }: Opening
): string {
  if (state === 'unknown' || !changesAt) return t(`stops.states.${state}`);
  const isSameDay =
    format.day(at, timeZone) === format.day(changesAt, timeZone);
  return t(`stops.${isSameDay ? 'untilTime' : 'untilDay'}.${state}`, {
    day: format.weekday(changesAt, timeZone),
    time: format.time(changesAt, timeZone),
  });
}

/** The one thing to know about a stop at a glance, if there is one. */
export function stopFlag(
  t: TFunction,
  format: Format,
  { alongM, opening, recommendation }: Poi
): StopFlag | null {
  const { state, at, changesAt, timeZone } = opening;
  if (state === 'closed') {
    const label =
      alongM === undefined
        ? t('stops.states.closed')
        : t('stops.closedAt', { time: format.time(at, timeZone) });
    return { tone: 'danger', label };
  }
  const leftMs = changesAt ? Date.parse(changesAt) - Date.parse(at) : Infinity;
  if (state === 'open' && leftMs < CLOSING_SOON_MS)
    return { tone: 'warning', label: t('stops.closingSoon') };
  if (!recommendation) return null;
  const label = t(recommendation.rank === 1 ? 'stops.best' : 'stops.good');
  return { tone: 'good', label };
}

/** Why a stop is recommended. Empty when it is not. */
export function reasonsText(
  t: TFunction,
  { recommendation, savedCount }: Poi
): string {
  const reasons = recommendation?.reasons ?? [];
  // Its hours stand beside this, so being open is named only as the sole reason.
  const named =
    reasons.length > 1
      ? reasons.filter(reason => reason !== 'openOnArrival')
      : reasons;
  return joinFacts(
    named.map(reason => t(`stops.reasons.${reason}`, { count: savedCount }))
  );
}
