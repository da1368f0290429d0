// An age in words, such as "3 minutes ago".

import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Language,
} from '@softpedal/shared';

export function timeAgo(ageMs: number, language: Language): string {
  const words = new Intl.RelativeTimeFormat(language);
  const back = (unitMs: number): number =>
    -Math.max(1, Math.floor(ageMs / unitMs));
  if (ageMs < MINUTE_MS) return words.format(back(SECOND_MS), 'second');
  if (ageMs < 2 * HOUR_MS) return words.format(back(MINUTE_MS), 'minute');
  return words.format(back(HOUR_MS), 'hour');
}
