// When the riders set off, how fast they go, and so when they arrive.

import {
  averageKmh,
  estimateSeconds,
  STOP_SECONDS,
  UNDERWAY_STATES,
  type LatLng,
  type StopOptions,
} from '@softpedal/shared';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { findVisibleRide, seesMeetingPoint } from '../rides/access';
import { attendeeIds } from '../rides/attendees';
import type { ArrivalWindow } from './hours';

export interface Outing {
  startsAt: Date;
  speedKmh: number;
  riderCount: number;
  routeId: string | null;
  meetingPoint: LatLng | null;
  /** Set once riders are out on it. */
  underwayRideId: string | null;
}

interface Journey {
  distanceM: number;
  gainM: number;
  /** The planned stops on the way there. */
  stopCount?: number;
}

/** A band's speed may already allow for hills, so the climb may cost no time. */
export function arrivalAfter(
  { startsAt, speedKmh }: Pick<Outing, 'startsAt' | 'speedKmh'>,
  { distanceM, gainM, stopCount = 0 }: Journey
): ArrivalWindow {
  const rested = addSeconds(startsAt, stopCount * STOP_SECONDS);
  const leastSeconds = estimateSeconds({ distanceM, gainM: 0 }, speedKmh);
  const mostSeconds = estimateSeconds({ distanceM, gainM }, speedKmh);
  return {
    earliest: addSeconds(rested, leastSeconds),
    latest: addSeconds(rested, mostSeconds),
  };
}

function outingFromNow({ clock }: Context): Outing {
  return {
    startsAt: clock.now(),
    speedKmh: averageKmh(),
    riderCount: 1,
    routeId: null,
    meetingPoint: null,
    underwayRideId: null,
  };
}

async function outingOfRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Outing> {
  const ride = await findVisibleRide(context, userId, rideId);
  const goingIds = await attendeeIds(context, rideId, ['going']);
  return {
    startsAt: ride.startsAt,
    speedKmh: averageKmh(ride.paceBand),
    riderCount: goingIds.length,
    routeId: ride.routeId,
    meetingPoint: seesMeetingPoint(ride, userId)
      ? { lat: ride.meetLat, lng: ride.meetLng }
      : null,
    underwayRideId: UNDERWAY_STATES.includes(ride.state) ? rideId : null,
  };
}

export async function planOuting(
  context: Context,
  userId: string,
  { rideId, startsAt, speedKmh }: StopOptions
): Promise<Outing> {
  const outing = rideId
    ? await outingOfRide(context, userId, rideId)
    : outingFromNow(context);
  return {
    ...outing,
    startsAt: startsAt ? new Date(startsAt) : outing.startsAt,
    speedKmh: speedKmh ?? outing.speedKmh,
  };
}
