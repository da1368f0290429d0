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
    /** A blocked rider has asked, and sees a request that is never answered. */
    seemsRequested: Generated<boolean>;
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
  contacts: {
    id: string;
    userId: string;
    name: string;
    phone: string;
    notifyOnSos: boolean;
    createdAt: Generated<Date>;
  };
  /** One for each rider and ride. `attendees.sosActive` says if it is on. */
  sosAlerts: {
    id: Generated<string>;
    rideId: string;
    userId: string;
    /** When each button was last pressed. */
    raisedAt: Date | null;
    clearedAt: Date | null;
    /** When the SOS reached the server. A repeat that folds into it keeps this. */
    alertedAt: Date | null;
    /** Until then the ride gets no further notice of this rider's SOS. */
    quietUntil: Date | null;
  };
  /** The riders whom it was sent to, and whether a phone of theirs has it. */
  sosRecipients: { alertId: string; userId: string; taken: Generated<boolean> };
  sosLinks: {
    token: string;
    alertId: string;
    /** Null for the link that all the contacts share. */
    contactId: string | null;
    openedAt: Date | null;
  };
}
