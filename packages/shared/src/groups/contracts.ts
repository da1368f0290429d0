// Groups, which riders also call clubs, and their members.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import { idField, nameField, textField, timeZoneField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { searchQuery } from '../common/lists';
import { paceBandsField, type PaceBand } from './paceBands';

export const GROUP_ROLES = ['admin', 'member'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];

const GROUP_VISIBILITIES = ['public', 'private'] as const;
export type GroupVisibility = (typeof GROUP_VISIBILITIES)[number];

export const groupChanges = z
  .object({
    name: nameField,
    description: textField(LIMITS.descriptionCharacters),
    visibility: z.enum(GROUP_VISIBILITIES),
    paceBands: paceBandsField,
    timeZone: timeZoneField,
    weeklyGoalKm: z.int('number').min(1, 'tooSmall').max(1_000_000, 'tooLarge'),
  })
  .partial();
export type GroupChanges = z.infer<typeof groupChanges>;

/** With no `timeZone`, the group takes its founder's. */
export const newGroup = groupChanges
  .required({ name: true, visibility: true })
  .extend({ id: idField });
export type NewGroup = z.infer<typeof newGroup>;

/** Discover is the public groups that the rider is not in. */
export const groupListQuery = searchQuery.extend({
  scope: z.enum(['mine', 'discover']).default('mine'),
  /** Only the caller's groups that this rider is in too. */
  sharedWith: idField.optional(),
});
export type GroupListQuery = z.infer<typeof groupListQuery>;

export const memberListQuery = searchQuery;
export type MemberListQuery = z.infer<typeof memberListQuery>;

export const memberChanges = z.object({ role: z.enum(GROUP_ROLES) });
export type MemberChanges = z.infer<typeof memberChanges>;

export const ownerRequest = z.object({ userId: idField });

export interface Group {
  id: string;
  name: string;
  description: string;
  visibility: GroupVisibility;
  /** The admin whom no other can demote or remove. */
  ownerId: string;
  paceBands: PaceBand[];
  timeZone: string;
  weeklyGoalKm: number;
  memberCount: number;
  myRole: GroupRole | null;
  /** The invite is for admins only. */
  inviteCode?: string;
  inviteUrl?: string;
  inviteExpiresAt?: string;
}

export interface Member extends Omit<Rider, 'id'> {
  groupId: string;
  userId: string;
  role: GroupRole;
  joinedAt: string;
}
