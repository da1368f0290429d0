// What the server sends on the socket.

import type { ChatFrame } from '../chat/frames';
import type { NotificationFrame } from '../notifications/contracts';
import type { RideFrame } from '../rides/frames';
import type { SosFrame } from '../safety/sos';

/** The kinds of record that the app caches, and refetches when told to. */
export const TOPICS = [
  'account',
  'contacts',
  'follows',
  'groups',
  'links',
  'media',
  'messages',
  'passkeys',
  'posts',
  'rides',
  'routes',
  'sensors',
  'sos',
  'stops',
  'threads',
  'tracks',
  'zones',
] as const;

export type Topic = (typeof TOPICS)[number];

/** Among the `ids` of a change, it stands for every list that the rider has open. */
export const OWN_LISTS = 'ownLists';

export interface ChangeFrame {
  type: 'changed';
  topics: Topic[];
  /** Narrows it to what shows these records. */
  ids?: string[];
}

export type ServerFrame =
  | ChangeFrame
  | { type: 'pong' }
  | RideFrame
  | SosFrame
  | ChatFrame
  | NotificationFrame;
