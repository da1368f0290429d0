import type {
  HomeTickRequest,
  PaceBand,
  RideRole,
  RiderPhase,
  RideState,
  RideVisibility,
  Rsvp,
  Signal,
} from '@softpedal/shared';
import type { Generated } from 'kysely';
import type { OptionalJson } from './columns';

/** What a series hands on to each of its rides. */
export interface PlanColumns {
  groupId: string | null;
  routeId: string | null;
  title: string;
  /** A rider who is blocked either way with them is not shown the title. */
  titledBy: string | null;
  notes: Generated<string>;
  timeZone: Generated<string>;
  meetLat: number;
  meetLng: number;
  meetLabel: string;
  visibility: RideVisibility;
  /** A copy, so that the group can change its bands later. */
  paceBand: OptionalJson<PaceBand | null>;
  maxRiders: number | null;
}

export interface RideTables {
  rides: PlanColumns & {
    id: string;
    organizerId: string | null;
    /** Handed over to its organizer, so it uses none of their allowance. */
    inherited: Generated<boolean>;
    startsAt: Date;
    state: Generated<RideState>;
    reason: Generated<string>;
    solo: Generated<boolean>;
    saved: Generated<boolean>;
    /** Pace groups share one. A lone ride is an event of its own. */
    eventId: Generated<string>;
    seriesId: string | null;
    /** Which date of its series it is, from 0. */
    occurrence: Generated<number>;
    /** Rises with every change. */
    revision: Generated<number>;
    crewNotified: Generated<boolean>;
    createdAt: Generated<Date>;
    /** A deleted ride stays for the other riders' tracks. */
    deletedAt: Date | null;
  };
  /** One repeating ride. Each pace group of an event has its own. */
  series: PlanColumns & {
    id: Generated<string>;
    organizerId: string;
    inherited: Generated<boolean>;
    /** The start of date number `occurrence`. The rest are counted from it. */
    startsAt: Date;
    occurrence: number;
    everyWeeks: 1 | 2;
    /** Series that share it give each date the same `eventId`. It is secret. */
    eventSeed: Generated<string>;
    nextOccurrence: number;
    status: Generated<'running' | 'atLimit' | 'ended'>;
  };
  seriesRoles: { seriesId: string; userId: string; role: RideRole };
  /**
   * One rider and one ride. The row outlives any answer, so the rider's
   * recording and SOS do not depend on having a place.
   */
  attendees: {
    rideId: string;
    userId: string;
    rsvp: Rsvp | null;
    role: RideRole | null;
    /** Removed by a leader. Only a leader can bring them back. */
    barred: Generated<boolean>;
    invitedBy: string | null;
    /** Invited by someone who manages the ride, and so no stranger on it. */
    wasInvited: Generated<boolean>;
    waitingOrder: number | null;
    askedAgain: Generated<boolean>;
    homeTick: HomeTickRequest['tick'];
    phase: Generated<RiderPhase>;
    phaseAt: Date | null;
    /** When they last pressed Start after a Finish. */
    restartedAt: Date | null;
    /** The last contact, written only now and then while samples flow. */
    heardAt: Date | null;
    stopped: Generated<boolean>;
    signal: Signal | null;
    signalAt: Date | null;
    sosActive: Generated<boolean>;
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
    carried: boolean | null;
    /** False for a position sent while paused, which is no part of the track. */
    recorded: boolean;
  };
  tracks: {
    rideId: string;
    userId: string;
    startedAt: Date;
    fromT: number | null;
    toT: number | null;
    countsCarried: Generated<boolean>;
    distanceM: Generated<number>;
    movingSeconds: Generated<number>;
    elapsedSeconds: Generated<number>;
    gainM: Generated<number | null>;
    /** From samples outside the rider's zones: the only distance others get. */
    visibleDistanceM: Generated<number>;
    visibleMovingSeconds: Generated<number>;
    visibleGainM: Generated<number | null>;
    /** A thumbnail: one simplified, encoded line for each visible stretch. */
    visibleLines: OptionalJson<string[]>;
    /** Rises as each working out of the totals begins, so the latest wins. */
    revision: Generated<number>;
    /** The time that files have filled. A phone's late upload adds nothing to it. */
    importedFrom: Date | null;
    importedTo: Date | null;
  };
}
