import type {
  GroupRole,
  GroupVisibility,
  PaceBand,
  ReportKind,
  ReportReason,
} from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { OptionalJson } from './columns';

export interface GroupTables {
  groups: {
    id: string;
    name: string;
    description: Generated<string>;
    visibility: GroupVisibility;
    ownerId: string;
    paceBands: OptionalJson<PaceBand[]>;
    timeZone: Generated<string>;
    weeklyGoalKm: Generated<number>;
    createdAt: Generated<Date>;
  };
  groupInvites: { groupId: string; code: string; expiresAt: Date };
  memberships: {
    groupId: string;
    userId: string;
    role: GroupRole;
    joinedAt: Generated<Date>;
  };
  /** These two let a past week keep its target and its riders. */
  pastTargets: {
    id: Generated<number>;
    groupId: string;
    weeklyGoalKm: number;
    replacedAt: Date;
  };
  pastMemberships: {
    groupId: string;
    userId: string;
    joinedAt: Date;
    leftAt: Date;
  };
  /** Former members, until they come back. */
  departures: {
    groupId: string;
    userId: string;
    /** For a removed rider, the invite code of that day. */
    barredCode: string | null;
  };
  posts: {
    id: string;
    groupId: string;
    authorId: string;
    /** Shares the author's track of this ride with the group. */
    rideId: string | null;
    caption: Generated<string>;
    createdAt: Generated<Date>;
  };
  postMedia: { postId: string; mediaId: string; position: Generated<number> };
  /** Open reports. One that the operator has dealt with is deleted. */
  reports: {
    id: string;
    reporterId: string | null;
    kind: ReportKind;
    targetId: string;
    /** Null for a ride or a route that has outlived its maker's account. */
    authorId: string | null;
    /** A copy, in case the author deletes or changes what was reported. */
    quotedText: string;
    mediaIds: string[];
    reason: ReportReason;
    note: string;
    mailed: Generated<boolean>;
    createdAt: Date;
  };
}
