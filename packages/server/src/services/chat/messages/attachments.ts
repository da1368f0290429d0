// Checks what a new message carries, and opens a ride to those it invites.

import { isOpenToChannel, type NewMessage } from '@softpedal/shared';
import type { Context } from '../../../context';
import { requireOwnMedia } from '../../media/access';
import {
  findRideAccess,
  findVisibleRide,
  isOver,
  rideOver,
} from '../../rides/access';
import { addInvitees } from '../../rides/attendance/invitations';
import { channelMemberIds, type ChannelRow } from '../access';

/** A ride that the channel can see already needs no places held on it. */
async function openRideTo(
  context: Context,
  userId: string,
  channel: ChannelRow,
  rideId: string
): Promise<void> {
  const ride = await findVisibleRide(context, userId, rideId);
  if (isOver(ride)) throw rideOver();

  if (isOpenToChannel(ride, channel)) return;

  const memberIds = await channelMemberIds(context, channel.id);
  if (channel.kind !== 'direct')
    return addInvitees(context, userId, rideId, [], memberIds);

  // Anyone may point a ride out to a rider who can see it anyway.
  const peerId = memberIds.find(id => id !== userId);
  const peerSeesIt = peerId && (await findRideAccess(context, peerId, rideId));
  if (ride.may.invite || !peerSeesIt)
    await addInvitees(context, userId, rideId, memberIds);
}

export async function prepareAttachment(
  context: Context,
  userId: string,
  channel: ChannelRow,
  message: NewMessage
): Promise<void> {
  if (message.type === 'photo' || message.type === 'voice') {
    await requireOwnMedia(context, userId, message.mediaId, message.type);
  } else if (message.type === 'rideInvite') {
    await openRideTo(context, userId, channel, message.rideId);
  }
}
