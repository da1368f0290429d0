// When Start first offers to add a security zone.

import {
  isInsideZone,
  metresBetween,
  type Circle,
  type LatLng,
  type RideSummary,
} from '@softpedal/shared';

const AT_MEETING_POINT_M = 200;

/** Whether the rider may be starting from their door. With no fix, they may. */
export function shouldOfferZone(
  { meetLat: lat, meetLng: lng }: Pick<RideSummary, 'meetLat' | 'meetLng'>,
  position: LatLng | null,
  zones: Circle[]
): boolean {
  if (!position) return true;
  const isAtMeetingPoint =
    lat !== null &&
    lng !== null &&
    metresBetween(position, { lat, lng }) <= AT_MEETING_POINT_M;
  return !isAtMeetingPoint && !isInsideZone(position, zones);
}
