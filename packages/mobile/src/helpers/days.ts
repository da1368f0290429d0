// The words for a day, as seen from today.

import { DAY_MS } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import type { Format } from './format';

const NEEDS_YEAR_MS = 180 * DAY_MS;

/** "Sat 9 Jan", or "9 Jan 2025" when that is far off. */
export function dateText(
  format: Format,
  atMs: number,
  nowMs: number,
  timeZone?: string
): string {
  const isFarOff = Math.abs(atMs - nowMs) > NEEDS_YEAR_MS;
  return isFarOff ? format.date(atMs, timeZone) : format.day(atMs, timeZone);
}

/** By the phone's calendar. */
export function startOfDay(moment: string | number): number {
  return new Date(moment).setHours(0, 0, 0, 0);
}

/** Rounding covers the days on which the clocks change. */
function daysAgo(moment: string, today: number): number {
  return Math.round((today - startOfDay(moment)) / DAY_MS);
}

/** "Today", "Yesterday" or "Sat 9 Jan". */
export function dayText(
  t: TFunction,
  format: Format,
  moment: string,
  today: number
): string {
  const days = daysAgo(moment, today);
  if (days <= 0) return t('chat.today');
  if (days === 1) return t('chat.yesterday');
  return dateText(format, Date.parse(moment), today);
}

/** The time if it was today, and otherwise the day. */
export function whenText(
  t: TFunction,
  format: Format,
  moment: string,
  today: number
): string {
  return daysAgo(moment, today) <= 0
    ? format.time(moment)
    : dayText(t, format, moment, today);
}
