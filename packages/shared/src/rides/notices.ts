// What riders are told about a ride, before it is put into their language.

import type { RideRole } from './contracts';

/** What is new about a ride's plan. */
export interface PlanNews {
  /** `backOn` is a new date for a ride that was cancelled or finished. */
  time?: 'moved' | 'backOn';
  formerStartsAt?: string;
  /** The name of a new meeting point, which may be empty. */
  meetLabel?: string;
  newRoute?: boolean;
}

interface Explained {
  reason?: string;
  /** It holds for the later dates of the series too. */
  following?: boolean;
}

export type RideNews =
  | ({ kind: 'rideChanged'; asksAgain?: boolean } & PlanNews & Explained)
  | ({ kind: 'rideCancelled' } & Explained)
  | { kind: 'newGroupRide'; everyWeeks?: 1 | 2 }
  | { kind: 'roleGiven'; role: RideRole }
  | {
      kind:
        | 'rideReminder'
        | 'rideInvitation'
        | 'crewStarting'
        | 'placeGiven'
        | 'placeRequested'
        | 'strangerJoined'
        | 'runningLate'
        | 'removedFromRide'
        | 'rideHandedOver'
        | 'leaderLeft'
        | 'seriesWaiting';
    };

export type RideNotice = RideNews & {
  rideId: string;
  rideTitle: string;
  startsAt: string;
  timeZone: string;
  /** The rider whom it names. A block or their account's deletion withdraws it. */
  riderId?: string;
  riderName?: string;
};
