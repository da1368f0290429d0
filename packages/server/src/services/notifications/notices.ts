// What the queue needs to know of each kind of notice.

import {
  DAY_MS,
  HOUR_MS,
  isSosKind,
  MINUTE_MS,
  type Notice,
  type SosKind,
} from '@softpedal/shared';

const USUAL_LIFE_MS = 7 * DAY_MS;
const SHORTER_LIFE_MS: Partial<Record<Notice['kind'], number>> = {
  rideReminder: HOUR_MS,
  crewStarting: 3 * HOUR_MS,
  placeRequested: 3 * HOUR_MS,
  strangerJoined: 3 * HOUR_MS,
  runningLate: 3 * HOUR_MS,
  sos: DAY_MS,
  sosCleared: DAY_MS,
  sosOffRide: DAY_MS,
};
const USUAL_MAIL_DELAY_MS = 10 * MINUTE_MS;
const LATE_MAIL_DELAY_MS = 2 * MINUTE_MS;
/** This close to a ride's start, its riders are about to leave home. */
const LATE_NEWS_MS = 3 * HOUR_MS;

export type SosNotice = Notice & { kind: SosKind };

export function isSosNotice(notice: Notice): notice is SosNotice {
  return isSosKind(notice.kind);
}

/** When it stops being worth showing. */
export function expiryOf(notice: Notice, queuedAt: Date): Date {
  const lifeMs = SHORTER_LIFE_MS[notice.kind] ?? USUAL_LIFE_MS;
  return new Date(queuedAt.getTime() + lifeMs);
}

/** The start times that it concerns. None if it is not worth an e-mail. */
function startsToMailAbout(notice: Notice): string[] {
  switch (notice.kind) {
    case 'rideCancelled':
    case 'placeGiven':
      return [notice.startsAt];
    case 'rideChanged':
      if (notice.formerStartsAt)
        return [notice.formerStartsAt, notice.startsAt];
      return notice.meetLabel === undefined ? [] : [notice.startsAt];
    default:
      return [];
  }
}

/** When it goes by e-mail if no phone has taken it. Null for never. */
export function mailTimeOf(notice: Notice, queuedAt: Date): Date | null {
  const starts = startsToMailAbout(notice);
  if (starts.length === 0) return null;
  const queuedMs = queuedAt.getTime();
  const isLate = starts.some(
    start => Math.abs(Date.parse(start) - queuedMs) <= LATE_NEWS_MS
  );
  return new Date(
    queuedMs + (isLate ? LATE_MAIL_DELAY_MS : USUAL_MAIL_DELAY_MS)
  );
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
