import type {
  Alerts,
  AppStyle,
  Language,
  SensorKind,
  ShareDefault,
  SubscriptionSource,
  SubscriptionStatus,
  Tier,
  Units,
  VoiceLevel,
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
    suspended: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  settings: {
    userId: string;
    style: Generated<AppStyle>;
    voice: Generated<VoiceLevel>;
    shareDefault: Generated<ShareDefault>;
    /** Only the switches that the rider has touched. */
    alerts: OptionalJson<Partial<Alerts>>;
    phone: string | null;
    leadersSeeContacts: Generated<boolean>;
    updatedAt: Generated<Date>;
  };
  signInCodes: {
    email: string;
    /** Of the network that asked for it. */
    networkHash: string;
    codeHash: string;
    expiresAt: Date;
  };
  /** Those whom the operator lets sign up, until they have. */
  invitedAddresses: { email: string };
  deletedAccounts: { idHash: string };
  sessions: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    expiresAt: Date;
  };
  passkeys: {
    id: Generated<string>;
    userId: string;
    name: Generated<string>;
    credentialId: string;
    publicKey: Buffer;
    counter: number;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
  passkeyChallenges: {
    challenge: string;
    /** Who is adding a passkey. Null for a sign-in. */
    userId: string | null;
    expiresAt: Date;
  };
  /** A rider is Plus while one of their rows has not lapsed. */
  subscriptions: {
    userId: string;
    source: SubscriptionSource;
    purchaseId: string | null;
    receipt: string | null;
    status: SubscriptionStatus;
    renewsAt: Date;
    lapsed: boolean;
  };
  sensors: {
    id: string;
    userId: string;
    kind: SensorKind;
    deviceId: string;
    name: Generated<string>;
    lastSeen: Date;
  };
  rateLimits: { key: string; points: number; expire: number | null };
}
