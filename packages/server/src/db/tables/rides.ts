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
    createdAt: Generated<Date>;
  };
  attendees: {
    rideId: string;
    userId: string;
    /** A removed rider's row stays, so that their own track is still taken. */
    rsvp: Rsvp | 'removed';
    phase: Generated<RiderPhase>;
    phaseAt: Date | null;
    sosActive: Generated<boolean>;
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
  };
}
