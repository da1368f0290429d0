// The samples of a made-up journey due north, leg by leg.

import {
  HOUR_MS,
  MINUTE_MS,
  moveBy,
  SAMPLE_INTERVAL_MS,
  type Sample,
} from '../src';

export interface Leg {
  kmh: number;
  minutes: number;
  /** Per cent uphill. It needs a start that has a height. */
  gradient?: number;
  /** `none` gives only the leg's last fix. `frozen` repeats the one before it. */
  fixes?: 'none' | 'frozen';
}

/** It ends now, unless the start has a time. */
export function travel(legs: Leg[], start: Partial<Sample> = {}): Sample[] {
  const totalMinutes = legs.reduce((sum, leg) => sum + leg.minutes, 0);
  const t = Date.now() - totalMinutes * MINUTE_MS;
  let from: Sample = {
    t,
    lat: 50,
    lng: 8,
    speedKmh: 0,
    hidden: false,
    ...start,
  };
  const samples = [from];
  for (const { kmh, minutes, gradient = 0, fixes } of legs) {
    const legMs = minutes * MINUTE_MS;
    for (let ms = SAMPLE_INTERVAL_MS; ms <= legMs; ms += SAMPLE_INTERVAL_MS) {
      if (fixes === 'none' && ms < legMs) continue;
      const isFrozen = fixes === 'frozen' && ms < legMs;
      const northM = isFrozen ? 0 : (kmh * 1000 * ms) / HOUR_MS;
      samples.push({
        ...from,
        ...moveBy(from, { eastM: 0, northM }),
        t: from.t + ms,
        speedKmh: kmh,
        ele: from.ele && from.ele + (northM * gradient) / 100,
      });
    }
    from = samples.at(-1) ?? from;
  }
  return samples;
}
