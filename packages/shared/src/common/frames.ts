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
  'media',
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

export type ServerFrame =
  | { type: 'changed'; topics: Topic[] }
  | { type: 'pong' }
  | RideFrame
  | SosFrame
  | ChatFrame
  | NotificationFrame;
