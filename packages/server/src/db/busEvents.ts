// What one server instance tells all of them, itself included.

import type { ServerFrame } from '@softpedal/shared';

export type BusEvent =
  | { kind: 'frame'; userIds: string[]; frame: ServerFrame }
  /** A zone, scope, block, sharing default or membership of theirs changed. */
  | { kind: 'privacyChanged'; userIds: string[] }
  /** Its attendees, or the phase or SOS of one of them, changed. */
  | { kind: 'rideChanged'; rideId: string }
  | { kind: 'sessionsEnded'; sessionIds: string[] };
