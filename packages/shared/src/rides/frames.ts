// The socket's frames during a ride.

import { z } from 'zod';
import { idField } from '../common/fields';
import type { Signal } from './signals';
import { sample } from '../tracks/contracts';
import type {
  LiveState,
  PaceGroup,
  RegroupPoint,
  RiderPhase,
} from './contracts';

/** From the phone. With no sample it is a heartbeat. */
export const locationUpdate = z.object({
  type: z.literal('location'),
  rideId: idField,
  sample: sample.optional(),
  /** The rider has stood still for three minutes. */
  stopped: z.boolean().optional(),
});
export type LocationUpdate = z.infer<typeof locationUpdate>;

/** All that a phone may send. A ping is answered with a pong. */
export const phoneFrame = z.discriminatedUnion('type', [
  locationUpdate,
  z.object({ type: z.literal('ping') }),
]);
export type PhoneFrame = z.infer<typeof phoneFrame>;

/** `paused` keeps the marker; `notSharing` and `finished` remove it. */
export type RiderStatus =
  'riding' | 'stopped' | 'paused' | 'sos' | 'notSharing' | 'finished';

/** One rider, as one viewer may see them. */
export interface LiveRider {
  userId: string;
  status: RiderStatus;
  /** Since the server last heard from the rider. */
  ageMs: number;
  /** The time of the fix, or of the last contact when there is no position. */
  t: number;
  lat?: number;
  lng?: number;
  speedKmh?: number;
  powerW?: number;
  /** Also shown to those who may not see where the rider is. */
  signal?: Signal;
}

export type RideCounts = Pick<PaceGroup, 'id' | 'goingCount' | 'waitingCount'>;

export type RideFrame =
  | { type: 'location'; rideId: string; riders: LiveRider[] }
  | {
      type: 'liveState';
      rideId: string;
      userId: string;
      liveState: LiveState;
      phase: RiderPhase;
    }
  | { type: 'regroup'; rideId: string; points: RegroupPoint[] }
  /** For a group's members who are not on the event: each pace group's counts. */
  | { type: 'places'; rides: RideCounts[] };
