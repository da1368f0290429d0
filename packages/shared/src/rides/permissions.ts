// What one rider may do on a ride that they can see. The app offers what this
// allows, and the server refuses the rest.

import { HOUR_MS } from '../common/time';
import { INTERESTED_RSVPS, type RideSummary } from './contracts';
import { OVER_STATES, UNDERWAY_STATES } from './states';

/** How long after its start a latecomer is offered a finished ride. */
const LATECOMER_MS = 12 * HOUR_MS;

type ManagerFacts = Pick<RideSummary, 'organizerId' | 'myRole' | 'myGroupRole'>;

export type RideFacts = ManagerFacts &
  Pick<
    RideSummary,
    | 'state'
    | 'startsAt'
    | 'visibility'
    | 'solo'
    | 'needsLeader'
    | 'leaderStarted'
    | 'myRsvp'
  >;

export interface RidePermissions {
  /** Edit or delete it, name leaders, let riders in, remove and tick them off. */
  manage: boolean;
  cancel: boolean;
  invite: boolean;
  /** Answer Going, which on a full ride joins the waiting list. */
  join: boolean;
  decline: boolean;
  /** Become the leader of a ride that has none. */
  volunteer: boolean;
  /** Be offered Start. A press that has happened is always recorded. */
  start: boolean;
  chat: boolean;
  /** Open the live map, and drop regroup points on it. */
  watch: boolean;
}

/** The organizer, the leaders and, on a group's ride, its admins. */
export function managesRide(ride: ManagerFacts, userId: string): boolean {
  return (
    ride.organizerId === userId ||
    ride.myRole === 'leader' ||
    ride.myGroupRole === 'admin'
  );
}

export function ridePermissions(
  ride: RideFacts,
  userId: string,
  nowMs: number
): RidePermissions {
  const { state, solo, myRsvp } = ride;
  const startMs = Date.parse(ride.startsAt);
  const manage = managesRide(ride, userId);
  const isOver = OVER_STATES.includes(state);
  const join = !solo && !isOver;
  const isGoing = myRsvp === 'going';
  const isInterested = myRsvp !== null && INTERESTED_RSVPS.includes(myRsvp);
  const othersLeftEarly =
    UNDERWAY_STATES.includes(state) && !ride.leaderStarted && nowMs < startMs;
  const isLatecomer =
    state === 'finished' && isGoing && nowMs < startMs + LATECOMER_MS;

  return {
    manage,
    cancel: manage && (state === 'planned' || othersLeftEarly),
    invite: join && (manage || ride.visibility === 'public'),
    join,
    decline: !solo,
    volunteer:
      join && ride.needsLeader && (manage || ride.myGroupRole !== null),
    start: !isOver || isLatecomer,
    chat: !solo && (isInterested || ride.organizerId === userId),
    watch: isGoing,
  };
}
