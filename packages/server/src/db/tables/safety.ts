import type { Scope } from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { OptionalJson } from './columns';

export interface SafetyTables {
  follows: {
    followerId: string;
    followeeId: string;
    /** `blocked`: the followee blocked the follower. `ended` keeps the scope. */
    status: 'requested' | 'accepted' | 'blocked' | 'ended';
    scope: OptionalJson<Scope | null>;
  };
  zones: {
    id: string;
    userId: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    createdAt: Generated<Date>;
  };
}
