// "Everyone home": the list by which leaders account for their riders.

import { z } from 'zod';
import type { Rider } from '../accounts/users';

/** `unknown` is for a rider who is blocked either way. */
export type HomeStatus =
  'notStarted' | 'out' | 'silent' | 'finished' | 'unknown';

/** A leader's own word: they got home or left early, or they never came. */
export const homeTickRequest = z.object({
  tick: z.enum(['home', 'absent']).nullable(),
});
export type HomeTickRequest = z.infer<typeof homeTickRequest>;

/** One line of the list. It holds no position. */
export interface HomeCheck extends Omit<Rider, 'id'>, HomeTickRequest {
  userId: string;
  status: HomeStatus;
  sos: boolean;
  /** When they finished, or else when they were last heard from. */
  at: string | null;
  /** Both are null unless the rider has opted in and the ride is on. */
  phone: string | null;
  emergencyContact: { name: string; phone: string } | null;
}

type HomeFacts = Pick<HomeCheck, 'status' | 'tick' | 'sos'>;

/** A rider who never pressed Start may have come without the app. */
export function isAccountedFor({ status, tick, sos }: HomeFacts): boolean {
  return !sos && (status === 'finished' || tick !== null);
}

export function isEveryoneHome(checks: HomeFacts[]): boolean {
  return checks.length > 0 && checks.every(isAccountedFor);
}
