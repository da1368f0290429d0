// Riders who are going on a ride and are not out on it. A stranger among them
// sees the group only until shortly after the start.

import { MINUTE_MS } from '../common/time';
import type { Attendee, Ride, RiderPhase } from './contracts';
import { isRecordingPhase } from './states';

/** How long after the start time a stranger may watch without riding. */
export const STRANGER_WATCH_MS = 30 * MINUTE_MS;

export function staysBehind(
  phase: RiderPhase,
  startMs: number,
  nowMs: number
): boolean {
  return !isRecordingPhase(phase) && nowMs >= startMs + STRANGER_WATCH_MS;
}

/** The others who can follow me on the live map and are not riding. */
export function onlyWatching(
  ride: Pick<Ride, 'startsAt' | 'attendees' | 'strangerIds'>,
  myId: string,
  nowMs: number
): Attendee[] {
  const isShutOut = ({ userId, phase }: Attendee): boolean =>
    ride.strangerIds.includes(userId) &&
    staysBehind(phase, Date.parse(ride.startsAt), nowMs);
  return ride.attendees.filter(
    rider =>
      rider.userId !== myId &&
      rider.rsvp === 'going' &&
      !isRecordingPhase(rider.phase) &&
      !isShutOut(rider)
  );
}

/** True when someone who is out is hidden from me until I press Start. */
export function mustStartToSee(
  ride: Pick<Ride, 'startsAt' | 'attendees' | 'strangerToIds'>,
  myId: string,
  nowMs: number
): boolean {
  const me = ride.attendees.find(({ userId }) => userId === myId);
  if (!me || !staysBehind(me.phase, Date.parse(ride.startsAt), nowMs)) {
    return false;
  }
  return ride.attendees.some(
    ({ userId, phase }) =>
      isRecordingPhase(phase) && ride.strangerToIds.includes(userId)
  );
}
