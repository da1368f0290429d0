import type {
  PaceBand,
  RiderPhase,
  RideState,
  RideVisibility,
  Rsvp,
} from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { OptionalJson } from './columns';

export interface RideTables {
  rides: {
    id: string;
    organizerId: string | null;
    groupId: string | null;
    routeId: string | null;
    title: string;
    startsAt: Date;
    timeZone: Generated<string>;
    meetLat: number;
    meetLng: number;
    meetLabel: string;
    visibility: RideVisibility;
    /** A copy, so that the group can change its bands later. */
    paceBand: OptionalJson<PaceBand | null>;
    state: Generated<RideState>;
    solo: Generated<boolean>;
    saved: Generated<boolean>;
    crewNotified: Generated<boolean>;
    createdAt: Generated<Date>;
    /** A deleted ride stays for the other riders' tracks. */
    deletedAt: Date | null;
  };
  attendees: {
    rideId: string;
    userId: string;
    /** A removed rider's row stays, so that their own track is still taken. */
    rsvp: Rsvp | 'removed';
    phase: Generated<RiderPhase>;
    phaseAt: Date | null;
    /** When they last pressed Start after a Finish. */
    restartedAt: Date | null;
    /** The last contact, written only now and then while samples flow. */
    heardAt: Date | null;
    stopped: Generated<boolean>;
    sosActive: Generated<boolean>;
    wasInvited: Generated<boolean>;
  };
  regroupPoints: {
    id: string;
    rideId: string;
    creatorId: string;
    lat: number;
    lng: number;
    note: string;
    createdAt: Generated<Date>;
  };
  routeRiders: { routeId: string; userId: string };
  samples: {
    rideId: string;
    userId: string;
    t: number;
    lat: number;
    lng: number;
    speedKmh: number;
    powerW: number | null;
    ele: number | null;
    accuracyM: number | null;
    segment: number | null;
    hidden: boolean;
    /** False for a position sent while paused, which is no part of the track. */
    recorded: boolean;
  };
  tracks: {
    rideId: string;
    userId: string;
    startedAt: Date;
    distanceM: Generated<number>;
    movingSeconds: Generated<number>;
    elapsedSeconds: Generated<number>;
    gainM: Generated<number>;
    /** From samples outside the rider's zones: the only distance others get. */
    visibleDistanceM: Generated<number>;
    visibleMovingSeconds: Generated<number>;
    visibleGainM: Generated<number>;
    /** A thumbnail: one simplified, encoded line for each visible stretch. */
    visibleLines: OptionalJson<string[]>;
    /** Rises as each working out of the totals begins, so the latest wins. */
    revision: Generated<number>;
  };
}
