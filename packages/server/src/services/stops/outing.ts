// When the riders set off, how fast they go and whose clocks they read.

import {
  averageKmh,
  estimateSeconds,
  SECOND_MS,
  type LatLng,
  type StopOptions,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { findVisibleRide, seesMeetingPoint } from '../rides/access';

export interface Outing {
  startsAt: Date;
  timeZone: string;
  speedKmh: number;
  routeId: string | null;
  meetingPoint: LatLng | null;
}

/** When the riders get to a place that lies this far along their way. */
export function arrivalAfter(
  { startsAt, speedKmh }: Outing,
  ridden: { distanceM: number; gainM: number }
): Date {
  const seconds = estimateSeconds(ridden, speedKmh);
  return new Date(startsAt.getTime() + seconds * SECOND_MS);
}

export async function timeZoneOf(
  { db }: Context,
  userId: string
): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('rider'));
  return user.timeZone;
}

async function outingFromNow(
  context: Context,
  userId: string
): Promise<Outing> {
  return {
    startsAt: context.clock.now(),
    timeZone: await timeZoneOf(context, userId),
    speedKmh: averageKmh(),
    routeId: null,
    meetingPoint: null,
  };
}

async function outingOfRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Outing> {
  const ride = await findVisibleRide(context, userId, rideId);
  return {
    startsAt: ride.startsAt,
    timeZone: ride.timeZone,
    speedKmh: averageKmh(ride.paceBand),
    routeId: ride.routeId,
    meetingPoint: seesMeetingPoint(ride, userId)
      ? { lat: ride.meetLat, lng: ride.meetLng }
      : null,
  };
}

export async function planOuting(
  context: Context,
  userId: string,
  { rideId, startsAt, timeZone, speedKmh }: StopOptions
): Promise<Outing> {
  const outing = rideId
    ? await outingOfRide(context, userId, rideId)
    : await outingFromNow(context, userId);
  return {
    ...outing,
    startsAt: startsAt ? new Date(startsAt) : outing.startsAt,
    timeZone: timeZone ?? outing.timeZone,
    speedKmh: speedKmh ?? outing.speedKmh,
  };
}
