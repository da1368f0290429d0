// What one server instance tells all of them, itself included.

import type { Sample, ServerFrame } from '@softpedal/shared';

/** Word from a rider on a ride. With no sample it is a heartbeat. */
export interface RiderUpdate {
  rideId: string;
  userId: string;
  heardAt: number;
  sample?: Sample;
  stopped?: boolean;
}

export type BusEvent =
  | { kind: 'frame'; userIds: string[]; frame: ServerFrame }
  /** A zone, scope, block, sharing default or membership of theirs changed. */
  | { kind: 'privacyChanged'; userIds: string[] }
  /** Its attendees, or the phase or SOS of one of them, changed. */
  | { kind: 'rideChanged'; rideId: string }
  | { kind: 'sessionsEnded'; sessionIds: string[] }
  /** From the database, when a notice's transaction commits. */
  | { kind: 'noticeQueued'; urgent: boolean }
  | { kind: 'updates'; updates: RiderUpdate[] }
  /** From the bus to its own instance, which may be missing events from now. */
  | { kind: 'busLost' };
