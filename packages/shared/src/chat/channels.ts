// Conversations: a group's channels, direct ones and those of rides.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import { idField, nameField } from '../common/fields';
import type { RideSummary } from '../rides/contracts';
import type { Message } from './messages';

export const MAX_GROUP_CHANNELS = 50;

export type ChannelKind = 'group' | 'direct' | 'ride';

export const newChannel = z.object({ id: idField, name: nameField });
export type NewChannel = z.infer<typeof newChannel>;

export const channelChanges = newChannel.pick({ name: true });

/** Channels that are left out follow, in the order that they had. */
export const channelOrder = z.object({
  channelIds: z.array(idField).max(MAX_GROUP_CHANNELS),
});

export const directChannelRequest = z.object({ userId: idField });
export const muteRequest = z.object({ muted: z.boolean() });

export type MessagePreview = Pick<
  Message,
  'id' | 'seq' | 'sender' | 'type' | 'body' | 'deleted' | 'sentAt'
>;

/** Counting stops here, and the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;

/** A channel as one rider sees it in a list. */
export interface Thread {
  id: string;
  kind: ChannelKind;
  /** The channel's name, the other rider's or the ride's title. */
  name: string;
  groupId: string | null;
  groupName: string | null;
  rideId: string | null;
  /** The other rider of a direct conversation. */
  peer: Rider | null;
  muted: boolean;
  lastMessage: MessagePreview | null;
  pinnedMessage: MessagePreview | null;
  unreadCount: number;
  lastSeq: number;
  /** The last message that this rider has read. */
  readSeq: number;
  /** The last message that this rider has sent a delivery receipt for. */
  receivedSeq: number;
  /** Messages up to this one have two ticks. */
  deliveredSeq: number;
  activeAt: string;
}

export interface Channel extends Thread {
  memberIds: string[];
}

/** Whether all of the channel can see the ride. If not, sending it invites them. */
export function isOpenToChannel(
  ride: Pick<RideSummary, 'id' | 'visibility' | 'groupId'>,
  channel: Pick<Thread, 'groupId' | 'rideId'>
): boolean {
  return (
    ride.visibility === 'public' ||
    ride.id === channel.rideId ||
    (ride.visibility === 'group' &&
      channel.groupId !== null &&
      ride.groupId === channel.groupId)
  );
}

/** For the badge on the Chat tab. Muted channels are left out. */
export interface UnreadSummary {
  threadCount: number;
}
