// An SOS, as the ride, the rider and an emergency contact each see it.

import { SECOND_MS } from '../common/time';
import type { LatLng } from '../geometry/distance';

/** How often an open link asks for the rider's position. */
export const SOS_REFRESH_MS = 5 * SECOND_MS;

/** Carries no position: that travels in `location` frames, through the gate. */
export interface SosFrame {
  type: 'sos';
  rideId: string;
  userId: string;
  /** False when the rider says that they are OK. */
  active: boolean;
}

export interface SosLink {
  url: string;
  /** Null until a person has opened it. A messenger's preview does not count. */
  openedAt: string | null;
}

export interface ContactLink extends SosLink {
  contactId: string;
  name: string;
  phone: string;
}

/** The rider's own SOS on one ride. */
export interface Sos {
  active: boolean;
  /** When it last reached the server. Null if it never has. */
  alertedAt: string | null;
  /** How many other riders' phones have taken the alert. */
  alertedCount: number;
  /** How many more it was sent to. */
  unreachedCount: number;
  /** The rider has lost their place, so only their contacts see the SOS. */
  offRide: boolean;
  links: ContactLink[];
  /** For one text message to all the contacts. Null with fewer than two. */
  sharedLink: SosLink | null;
}

/** One that the rider has not cleared yet. */
export interface OpenSos extends Sos {
  rideId: string;
}

/** Another rider's open SOS, on a ride that I am going on. */
export interface SosAlert {
  rideId: string;
  userId: string;
  displayName: string;
  alertedAt: string;
}

export interface SosPosition extends LatLng {
  /** How old the fix is. */
  ageMs: number;
  /** The nearest address or road, where the server's map has one. */
  address: string | null;
}

/** Why a link shows no position. `hidden` is inside a security zone. */
export type NoPositionReason = 'noFix' | 'hidden' | 'finished' | 'cleared';

export type SosWhereabouts =
  | { status: 'located'; position: SosPosition }
  | { status: NoPositionReason; position: null };

/** All that a link shows. */
export type SosView = { riderName: string; alertedAt: string } & SosWhereabouts;
