// Puts a notice into a rider's language, with the screen that a tap opens.

import {
  NOTIFICATION_LINKS,
  rideReminderId,
  shorten,
  type Notice,
  type PushPayload,
} from '@softpedal/shared';
import type { Translate } from '../../i18n';

const PREVIEW_CHARACTERS = 140;

type MessageNotice = Extract<Notice, { kind: 'message' }>;
type RideNotice = Extract<Notice, { rideId: string }>;

/** It has an `id` where the same notice can be made twice. */
type Wording = Omit<PushPayload, 'id' | 'kind'> & { id?: string };

function nameIn({ riderName }: { riderName: string }, t: Translate): string {
  return riderName || t('notifications.unnamedRider');
}

function preview(
  { type, body }: MessageNotice['message'],
  t: Translate
): string {
  const text = shorten(body, PREVIEW_CHARACTERS);
  if (type === 'text') return text;
  const label = t(`notifications.attachment.${type}`);
  return text ? `${label} · ${text}` : label;
}

function wordMessage(notice: MessageNotice, t: Translate): Wording {
  const { message, channelTitle } = notice;
  const riderName = nameIn(notice, t);
  const text = preview(message, t);
  return {
    id: message.id,
    channelId: message.channelId,
    title: channelTitle ?? riderName,
    body: channelTitle ? `${riderName}: ${text}` : text,
    link: NOTIFICATION_LINKS.chat(message.channelId),
  };
}

function wordRideNotice(notice: RideNotice, t: Translate): Wording {
  const { rideId, rideTitle } = notice;
  const about = {
    rideId,
    title: rideTitle,
    link: NOTIFICATION_LINKS.ride(rideId),
  };

  switch (notice.kind) {
    case 'rideReminder':
      return {
        ...about,
        id: rideReminderId(rideId, notice.startsAt),
        expiresAt: notice.startsAt,
        body: t('notifications.rideReminder', {
          startsAt: new Date(notice.startsAt),
          formatParams: {
            startsAt: { timeStyle: 'short', timeZone: notice.timeZone },
          },
        }),
      };
    case 'rideChanged':
    case 'rideCancelled':
      return { ...about, body: t(`notifications.${notice.kind}`) };
    case 'rideInvitation':
    case 'crewStarting':
      return {
        ...about,
        body: t(`notifications.${notice.kind}`, {
          riderName: nameIn(notice, t),
        }),
      };
    case 'sos':
    case 'sosCleared':
    case 'sosOffRide':
      return {
        rideId,
        title: t(`notifications.${notice.kind}.title`, {
          riderName: nameIn(notice, t),
        }),
        body: t(`notifications.${notice.kind}.body`, { rideTitle }),
        link: NOTIFICATION_LINKS.liveRide(rideId),
      };
  }
}

export function wordNotice(notice: Notice, t: Translate): Wording {
  if (notice.kind === 'message') return wordMessage(notice, t);
  if (notice.kind !== 'followRequest') return wordRideNotice(notice, t);
  return {
    title: nameIn(notice, t),
    body: t('notifications.followRequest'),
    link: NOTIFICATION_LINKS.profile(),
  };
}
