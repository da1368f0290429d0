import type { GroupRole, GroupVisibility, PaceBand } from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { OptionalJson } from './columns';

export interface ClubTables {
  groups: {
    id: string;
    name: string;
    description: Generated<string>;
    visibility: GroupVisibility;
    ownerId: string;
    paceBands: OptionalJson<PaceBand[]>;
    timeZone: Generated<string>;
    createdAt: Generated<Date>;
  };
  memberships: {
    groupId: string;
    userId: string;
    role: GroupRole;
    joinedAt: Generated<Date>;
  };
  posts: {
    id: string;
    groupId: string;
    authorId: string;
    /** Shares the author's track of this ride with the group. */
    rideId: string | null;
    createdAt: Generated<Date>;
  };
  postMedia: { postId: string; mediaId: string; position: Generated<number> };
}
