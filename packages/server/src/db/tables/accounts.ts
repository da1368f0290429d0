import type {
  Alerts,
  AppStyle,
  Language,
  ShareDefault,
  Tier,
  Units,
} from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { OptionalJson } from './columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: Generated<string>;
    photoId: string | null;
    units: Generated<Units>;
    language: Generated<Language>;
    timeZone: Generated<string>;
    tier: Generated<Tier>;
    weeklyGoalKm: Generated<number>;
    createdAt: Generated<Date>;
  };
  settings: {
    userId: string;
    style: Generated<AppStyle>;
    shareDefault: Generated<ShareDefault>;
    /** Only the switches that the rider has touched. */
    alerts: OptionalJson<Partial<Alerts>>;
    updatedAt: Generated<Date>;
  };
  signInCodes: { email: string; codeHash: string; expiresAt: Date };
  sessions: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    expiresAt: Date;
  };
  rateLimits: { key: string; points: number; expire: number | null };
}
