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
import type { ColorName } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { joinFacts } from '../facts';
import type { Format } from '../format';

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
const STATE_TONES = {
  open: 'good',
  closed: 'danger',
  unknown: 'quiet',
} as const;

export interface StopFlag {
  label: string;
  tone: Tone;
}

/** A route's own stops pass every filter. */
export function filterStops(stops: Poi[], filter: StopFilter): Poi[] {
  if (filter === 'all') return stops;
  return stops.filter(
    ({ category, planned, savedBy }) =>
      planned || (filter === 'saved' ? savedBy : category === filter)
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

/** "10:10 to 10:40", or one time where there is no climb on the way. */
export function windowText(
  t: TFunction,
  format: Format,
  { at, latestAt, timeZone }: Opening
): string {
  const from = format.time(at, timeZone);
  const to = format.time(latestAt, timeZone);
  return from === to ? from : t('stops.window', { from, to });
}

/** "Open until 16:00", "Opens Sunday 10:00" or "Hours unknown". */
export function hoursText(
  t: TFunction,
  format: Format,
  { state, at, changesAt, timeZone }: Opening
): string {
  if (state === 'unknown') return t('stops.states.unknown');
  const atFirst = state === 'open' || state === 'closing' ? 'open' : 'closed';
  if (!changesAt) return t(`stops.states.${atFirst}`);
  const isSameDay =
    format.day(at, timeZone) === format.day(changesAt, timeZone);
  return t(`stops.${isSameDay ? 'untilTime' : 'untilDay'}.${atFirst}`, {
    day: format.weekday(changesAt, timeZone),
    time: format.time(changesAt, timeZone),
  });
}

/** How the riders will find the door, in a word or two. */
export function openingFlag(
  t: TFunction,
  format: Format,
  { state, latestAt, changesAt, timeZone }: Opening
): StopFlag {
  if (state === 'opening' || state === 'closing') {
    const time = format.time(changesAt ?? latestAt, timeZone);
    return { tone: 'warning', label: t(`stops.changes.${state}`, { time }) };
  }
  const leftMs = changesAt
    ? Date.parse(changesAt) - Date.parse(latestAt)
    : Infinity;
  if (state === 'open' && leftMs < CLOSING_SOON_MS)
    return { tone: 'warning', label: t('stops.closingSoon') };
  return { tone: STATE_TONES[state], label: t(`stops.states.${state}`) };
}

export function plannedFlag(t: TFunction, { planned }: Poi): StopFlag | null {
  return planned ? { tone: 'accent', label: t('stops.planned') } : null;
}

/** The one thing to know about a stop in a list, if there is one. */
export function stopFlag(
  t: TFunction,
  format: Format,
  stop: Poi
): StopFlag | null {
  const { alongM, opening, planned, recommendation } = stop;
  const flag = openingFlag(t, format, opening);
  if (opening.state === 'closed' && alongM !== undefined) {
    const time = format.time(opening.at, opening.timeZone);
    return { ...flag, label: t('stops.closedAt', { time }) };
  }
  if (flag.tone === 'danger' || flag.tone === 'warning') return flag;
  if (planned || !recommendation) return plannedFlag(t, stop);
  const label = t(recommendation.rank === 1 ? 'stops.best' : 'stops.good');
  return { tone: 'good', label };
}

/** Why a stop is recommended. Empty when it is not. */
export function reasonsText(
  t: TFunction,
  { recommendation, savedCount, notes, alongM }: Poi
): string {
  const reasons = recommendation?.reasons ?? [];
  // Its hours stand beside this, so being open is named only as the sole reason
  // for a stop on a route.
  const named =
    reasons.length > 1 || alongM === undefined
      ? reasons.filter(reason => reason !== 'openOnArrival')
      : reasons;
  return joinFacts(
    named.map(reason =>
      t(`stops.reasons.${reason}`, {
        count: savedCount,
        group: notes[0]?.groupName,
      })
    )
  );
}
