// Finding riders, following them and blocking them.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import { idField } from '../common/fields';
import { searchQuery } from '../common/lists';
import type { Scope } from './sharing';

export type FollowStatus = 'requested' | 'accepted';

export interface Follow {
  followerId: string;
  followeeId: string;
  status: FollowStatus;
  /** Null until the request is accepted. */
  scope: Scope | null;
}

/** Another rider, and how the two of us stand. */
export interface RiderProfile extends Rider {
  /** Whether I follow them. */
  myFollow: FollowStatus | null;
  /** Whether they follow me. */
  theirFollow: FollowStatus | null;
  /** What I last granted them. What it denies outlives their follow. */
  scope: Scope | null;
  /** Whether I have blocked them. Their block of me never shows. */
  blocked: boolean;
}

const STRANGER_SEARCH_LETTERS = 3;

/** Shorter words find only friends and fellow members. */
export function findsStrangers(typed: string): boolean {
  return typed
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/gu) ?? [])
    .some(letters => letters.length >= STRANGER_SEARCH_LETTERS);
}

export const riderListQuery = searchQuery;
export type RiderListQuery = z.infer<typeof riderListQuery>;

export const riderParams = z.object({ userId: idField });

export const followRequest = z.object({ followeeId: idField });

export const scopeRequest = z.object({
  scope: z.object({
    location: z.boolean(),
    speed: z.boolean(),
    power: z.boolean(),
  }),
});
export type ScopeRequest = z.infer<typeof scopeRequest>;
