// When a button was pressed, as far as the phone's clock can be believed.

import { HOUR_MS } from '@softpedal/shared';
import { fromNow, type Clock } from '../../helpers/clock';

/** Null for a press with no date, or one too far ahead to believe. */
export function clampPressTime(clock: Clock, at?: string): Date | null {
  return at && new Date(at) < fromNow(clock, HOUR_MS) ? new Date(at) : null;
}
