// The links that a rider makes and can withdraw: to a ride, to follow them, and
// to their calendar.

import { z } from 'zod';
import type { RideSummary } from './contracts';

export interface ShareLink {
  /** Null while there is none. */
  url: string | null;
}

export const linkTokenParams = z.object({ token: z.hex().length(32) });

/** The token in a ride's link, or in a pasted message that has one. */
export function rideLinkTokenIn(text: string): string | null {
  return /\b[\da-f]{32}\b/.exec(text)?.[0] ?? null;
}

/** What a signed-in rider is shown before they take up a ride's link. */
export interface RideLinkPreview extends Pick<
  RideSummary,
  'id' | 'title' | 'startsAt' | 'timeZone' | 'meetLabel' | 'state'
> {
  /** They can see the ride with no link. */
  hasAccess: boolean;
}
