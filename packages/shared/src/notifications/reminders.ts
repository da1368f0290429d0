// The server and the phone both make a ride's reminder. They give it the same
// id, so that it shows once.

import { HOUR_MS } from '../common/time';

export const RIDE_REMINDER_LEAD_MS = HOUR_MS;

/** A ride that moves gets a new id, and so a new reminder. */
export function rideReminderId(rideId: string, startsAt: string): string {
  return `rideReminder:${rideId}:${Date.parse(startsAt)}`;
}
