// Checks what a new message carries, and opens a ride to those it invites.

import type { NewMessage } from '@softpedal/shared';
import type { Context } from '../../context';
import { requireOwnMedia } from '../media/access';
import { findVisibleRide, isOver, rideOver } from '../rides/access';
import { addInvitees } from '../rides/attendance/invitations';
import { channelMemberIds, type ChannelRow } from './access';

/** A ride that the channel can see already needs no places held on it. */
async function openRideTo(
  context: Context,
  userId: string,
  channel: ChannelRow,
  rideId: string
): Promise<void> {
  const ride = await findVisibleRide(context, userId, rideId);
  if (isOver(ride)) throw rideOver();

  const isOwnGroupRide =
    ride.visibility === 'group' &&
    channel.kind === 'group' &&
    ride.groupId === channel.groupId;
  if (ride.visibility === 'public' || isOwnGroupRide) return;

  const memberIds = await channelMemberIds(context, channel.id);
  const namedIds = channel.kind === 'direct' ? memberIds : [];
  await addInvitees(context, userId, rideId, namedIds, memberIds);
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
