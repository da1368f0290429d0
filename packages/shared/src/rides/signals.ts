// What a rider can tell the group with a tap.

import { z } from 'zod';
import { dateTimeField } from '../common/fields';

export const SIGNALS = ['mechanical', 'wait', 'late', 'goingHome'] as const;
export type Signal = (typeof SIGNALS)[number];

/** Null takes the signal back. `at` is when the button was pressed. */
export const signalRequest = z.object({
  signal: z.enum(SIGNALS).nullable(),
  at: dateTimeField.optional(),
});
export type SignalRequest = z.infer<typeof signalRequest>;

export function asksToWait(
  signal: Signal | null | undefined
): signal is 'mechanical' | 'wait' {
  return signal === 'mechanical' || signal === 'wait';
}

/** Such a rider is out of the median, the strip's scale and the roll call. */
export function isExcused(
  signal: Signal | null | undefined
): signal is 'late' | 'goingHome' {
  return signal === 'late' || signal === 'goingHome';
}
