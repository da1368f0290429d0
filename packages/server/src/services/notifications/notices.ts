// What the queue needs to know of each kind of notice.

import {
  DAY_MS,
  HOUR_MS,
  isSosKind,
  type Notice,
  type SosKind,
} from '@softpedal/shared';

const USUAL_LIFE_MS = 7 * DAY_MS;
const SHORTER_LIFE_MS: Partial<Record<Notice['kind'], number>> = {
  rideReminder: HOUR_MS,
  crewStarting: 3 * HOUR_MS,
  placeRequested: 3 * HOUR_MS,
  strangerJoined: 3 * HOUR_MS,
  sos: DAY_MS,
  sosCleared: DAY_MS,
  sosOffRide: DAY_MS,
};

export type SosNotice = Notice & { kind: SosKind };

export function isSosNotice(notice: Notice): notice is SosNotice {
  return isSosKind(notice.kind);
}

/** When it stops being worth showing. */
export function expiryOf(notice: Notice, queuedAt: Date): Date {
  const lifeMs = SHORTER_LIFE_MS[notice.kind] ?? USUAL_LIFE_MS;
  return new Date(queuedAt.getTime() + lifeMs);
}

/** Notices with the same subject are delivered in the order they were queued. */
export function subjectOf(notice: Notice): string | null {
  if (notice.kind === 'message') return `chat:${notice.message.channelId}`;
  if (isSosNotice(notice)) return `sos:${notice.rideId}:${notice.riderId}`;
  return 'rideId' in notice ? `ride:${notice.rideId}` : null;
}

/** A notice is deleted with the message that it quotes or the rider it names. */
export function referencesOf(notice: Notice): {
  messageId: string | null;
  riderId: string | null;
} {
  return {
    messageId: notice.kind === 'message' ? notice.message.id : null,
    riderId: notice.riderId ?? null,
  };
}
