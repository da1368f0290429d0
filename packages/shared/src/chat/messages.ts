// Messages, their reactions and their receipts.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import {
  dateTimeField,
  idField,
  latField,
  lngField,
  storableText,
} from '../common/fields';
import { LIMITS } from '../common/limits';
import type { Page } from '../common/lists';
import type { RideSummary } from '../rides/contracts';
import { fitsCharacters, isOneEmoji } from './characters';

export const messageText = storableText
  .trim()
  .refine(text => fitsCharacters(text, LIMITS.messageCharacters), 'tooLong');

const envelope = z.object({
  id: idField,
  replyToId: idField.optional(),
  /** With no signal, it can be long before the message arrives. */
  writtenAt: dateTimeField.optional(),
});

/** Beside an attachment, `body` is a caption or the name of the place. */
const attachment = envelope.extend({ body: messageText.default('') });

export const newMessage = z.discriminatedUnion('type', [
  envelope.extend({
    type: z.literal('text'),
    body: messageText.min(1, 'required'),
  }),
  attachment.extend({ type: z.enum(['photo', 'voice']), mediaId: idField }),
  attachment.extend({
    type: z.literal('location'),
    lat: latField,
    lng: lngField,
  }),
  attachment.extend({ type: z.literal('rideInvite'), rideId: idField }),
]);
export type NewMessage = z.infer<typeof newMessage>;
export type MessageType = NewMessage['type'];

/** Null takes the pin away. */
export const pinRequest = z.object({ messageId: idField.nullable() });

export const reactionRequest = z.object({
  emoji: storableText.refine(isOneEmoji, 'emoji'),
});

const countField = z.int32().min(0);

/** Covers every message up to and including this one. */
export const receiptRequest = z.object({ seq: countField });

export const MAX_RECEIPTS = 100;
export const deliveryReceipts = z.object({
  receipts: z
    .array(receiptRequest.extend({ channelId: idField }))
    .max(MAX_RECEIPTS),
});
export type DeliveryReceipts = z.infer<typeof deliveryReceipts>;

/** Where a phone's copy of a channel stood at its last catch-up. */
const checkpoint = z.object({
  revision: z.coerce.number().pipe(countField),
  /** Changes with the rider's blocks, which decide what history they see. */
  blocks: z.string().max(64),
});
export type Checkpoint = z.infer<typeof checkpoint>;

export const catchUpQuery = checkpoint.partial();

/** What an invite shows. It is answered with `PUT /rides/:id/rsvp`. */
export interface RideCard extends Pick<
  RideSummary,
  'id' | 'title' | 'startsAt' | 'timeZone' | 'state' | 'myRsvp'
> {
  distanceM: number | null;
  /** The route's outline, as an encoded polyline. */
  thumbnail: string | null;
}

/** Naming all of a big club on every message would outweigh the messages. */
export const MAX_DELIVERED_TO = 50;

export interface Message {
  id: string;
  channelId: string;
  /** Its place in the channel, the same for every member. */
  seq: number;
  /** Of two copies of a message, the one with the higher revision is newer. */
  revision: number;
  /** Null once the sender has deleted their account. */
  senderId: string | null;
  sender: Rider | null;
  type: MessageType;
  body: string;
  /** Null on a photo or voice message whose file was deleted. */
  mediaId: string | null;
  durationMs: number | null;
  lat: number | null;
  lng: number | null;
  /** Null, like `ride`, when the viewer may not see the ride. */
  rideId: string | null;
  /** The ride as it was when this copy was made. */
  ride: RideCard | null;
  /** An earlier message of the same channel. */
  replyToId: string | null;
  reactions: Record<string, string>;
  /**
   * On the viewer's own messages: up to `MAX_DELIVERED_TO` of those who had it
   * when this copy was made. For the ticks, use `tickCount`.
   */
  deliveredTo: string[];
  /** A deleted message keeps its place, and nothing of its content. */
  deleted: boolean;
  /** When it was written. The order of a channel is that of `seq`. */
  sentAt: string;
}

export interface CatchUp extends Page<Message> {
  checkpoint: Checkpoint;
  deliveredSeq: number;
  /**
   * False: `items` is all that changed since the checkpoint that was sent.
   * True: `items` is the newest page, and older copies must be dropped.
   */
  startsOver: boolean;
}
