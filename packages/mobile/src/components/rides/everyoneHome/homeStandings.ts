// How "Everyone home" sorts and colours its riders.

import type { HomeCheck } from '@softpedal/shared';
import type { Tone } from '../../../theme/tones';

/** The most worrying first. */
export const HOME_STANDINGS = [
  'sos',
  'silent',
  'out',
  'notStarted',
  'unknown',
  'finished',
  'home',
  'absent',
] as const;
type HomeStanding = (typeof HOME_STANDINGS)[number];

export const HOME_TONES: Record<HomeStanding, Tone> = {
  sos: 'danger',
  silent: 'warning',
  out: 'accent',
  notStarted: 'quiet',
  unknown: 'quiet',
  finished: 'good',
  home: 'good',
  absent: 'quiet',
};

/** A leader's tick outranks what the phone last said, but never an SOS. */
export function homeStandingOf({ sos, tick, status }: HomeCheck): HomeStanding {
  return sos ? 'sos' : (tick ?? status);
}
