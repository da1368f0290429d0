// A ride's one link: its leaders make and withdraw it, and a guest takes it up.

import type { Ride, RideLinkPreview, ShareLink } from '@softpedal/shared';
import type { Context } from '../../context';
import { newLinkToken } from '../../helpers/secrets';
import {
  closedToRiders,
  findRideAccess,
  findVisibleRide,
  requireManager,
} from '../rides/access';
import { admitGuest } from '../rides/attendance/invitations';
import { findLinkedRide } from './linkedRide';
import { toShareLink } from './shareLink';

async function requireLinkable(
  context: Context,
  userId: string,
  rideId: string
): Promise<void> {
  const ride = requireManager(await findVisibleRide(context, userId, rideId));
  if (ride.solo) throw closedToRiders(ride);
}

export async function getRideLink(
  context: Context,
  userId: string,
  rideId: string
): Promise<ShareLink> {
  await requireLinkable(context, userId, rideId);
  const link = await context.db
    .selectFrom('rideLinks')
    .select('token')
    .where('rideId', '=', rideId)
    .executeTakeFirst();
  return toShareLink(context, 'rideLink', link);
}

export async function makeRideLink(
  context: Context,
  userId: string,
  rideId: string
): Promise<ShareLink> {
  await requireLinkable(context, userId, rideId);
  await context.db
    .insertInto('rideLinks')
    .values({ rideId, token: newLinkToken() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return getRideLink(context, userId, rideId);
}

/** Guests who have come in by it stay on the ride. */
export async function withdrawRideLink(
  context: Context,
  userId: string,
  rideId: string
): Promise<void> {
  await requireLinkable(context, userId, rideId);
  await context.db
    .deleteFrom('rideLinks')
    .where('rideId', '=', rideId)
    .execute();
}

export async function previewRideLink(
  context: Context,
  userId: string,
  token: string
): Promise<RideLinkPreview> {
  const { id, title, startsAt, timeZone, meetLabel, state } =
    await findLinkedRide(context, token);
  const hasAccess = (await findRideAccess(context, userId, id)) !== null;
  return {
    id,
    title,
    startsAt: startsAt.toISOString(),
    timeZone,
    meetLabel,
    state,
    hasAccess,
  };
}

export async function acceptRideLink(
  context: Context,
  userId: string,
  token: string
): Promise<Ride> {
  const { id } = await findLinkedRide(context, token);
  return admitGuest(context, userId, id);
}
