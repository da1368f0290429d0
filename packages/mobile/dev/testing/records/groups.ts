// Sample groups, members and posts for the app's tests.

import type { Group, GroupRole, Member, Post, Rider } from '@softpedal/shared';
import { MAYA, SERVER_URL } from '../testPhone';
import { TOM } from './rides';

export const GROUP_ID = '00000000-0000-4000-8000-00000000c001';
export const POST_ID = '00000000-0000-4000-8000-00000000c101';
export const INVITE_CODE = 'ABCDE23456';

/** A private group of two, as Maya, its owner, sees it. */
export function sampleGroup(changes: Partial<Group> = {}): Group {
  return {
    id: GROUP_ID,
    name: 'Harbour Wheelers',
    description: 'Steady miles and good coffee.',
    visibility: 'private',
    ownerId: MAYA.id,
    paceBands: [
      { name: 'Social', minKmh: 20, maxKmh: 24 },
      { name: 'Steady', minKmh: 24, maxKmh: 28 },
    ],
    timeZone: 'UTC',
    weeklyGoalKm: 500,
    memberCount: 2,
    myRole: 'admin',
    inviteCode: INVITE_CODE,
    inviteUrl: `${SERVER_URL}/join/${INVITE_CODE}`,
    inviteExpiresAt: '2027-01-20T09:00:00.000Z',
    ...changes,
  };
}

export function sampleMember(
  { id, displayName, photoUrl }: Rider,
  role: GroupRole = 'member'
): Member {
  return {
    groupId: GROUP_ID,
    userId: id,
    displayName,
    photoUrl,
    role,
    joinedAt: '2027-01-02T10:00:00.000Z',
  };
}

/** A few words from Tom. */
export function samplePost(changes: Partial<Post> = {}): Post {
  return {
    id: POST_ID,
    groupId: GROUP_ID,
    authorId: TOM.id,
    author: TOM,
    caption: 'What a morning',
    mediaIds: [],
    rideId: null,
    ride: null,
    createdAt: '2027-01-06T12:00:00.000Z',
    ...changes,
  };
}
