// What riders are notified of.

import { z } from 'zod';
import type { Message } from '../chat/messages';
import { textField } from '../common/fields';
import type { RideNotice } from '../rides/notices';

interface AboutRide {
  rideId: string;
  rideTitle: string;
}

interface FromRider {
  riderName: string;
  /** With it, a block or the deletion of their account withdraws the notice. */
  riderId: string;
}

/** Something that happened, before it is put into a rider's language. */
export type Notice =
  | RideNotice
  | ({ kind: 'sos' | 'sosCleared' | 'sosOffRide' } & AboutRide & FromRider)
  | ({
      kind: 'groupHandedOver';
      groupId: string;
      groupName: string;
    } & Partial<FromRider>)
  | ({ kind: 'followRequest' } & FromRider)
  | ({
      kind: 'message';
      message: Pick<Message, 'id' | 'channelId' | 'type' | 'body'>;
      /** Null in a direct conversation. */
      channelTitle: string | null;
    } & FromRider);

export const SOS_KINDS = ['sos', 'sosCleared', 'sosOffRide'] as const;
export type SosKind = (typeof SOS_KINDS)[number];

export function isSosKind(kind: Notice['kind']): kind is SosKind {
  return SOS_KINDS.some(sosKind => sosKind === kind);
}

export interface PushPayload {
  /** The phone shows each id once. */
  id: string;
  kind: Notice['kind'];
  title: string;
  body: string;
  /** The link that a tap opens. */
  link: string;
  /** What it is about, so the phone can skip one for the screen in view. */
  channelId?: string;
  rideId?: string;
  riderId?: string;
  /** When it stops being worth showing, if that is sooner than usual. */
  expiresAt?: string;
}

export interface NotificationFrame {
  type: 'notification';
  payload: PushPayload;
}

/** The most that a phone is handed, and acknowledges, at a time. */
export const NOTIFICATION_BATCH = 200;

export const takenNotifications = z.object({
  ids: z.array(textField(200)).max(NOTIFICATION_BATCH),
});

export const pushTokenRequest = z.object({
  token: textField(4096).min(1, 'required'),
});
