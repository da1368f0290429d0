// Puts a notice into a rider's language, with the screen that a tap opens.

import {
  appLink,
  rideReminderId,
  shorten,
  type Notice,
  type PushPayload,
  type RideNotice,
} from '@softpedal/shared';
import type { Translate } from '../../../i18n';
import { isSosNotice, type SosNotice } from '../notices';
import { wordRideNews } from './rideWording';

const PREVIEW_CHARACTERS = 140;

type MessageNotice = Extract<Notice, { kind: 'message' }>;

/** It has an `id` where the same notice can be made twice. */
type Wording = Omit<PushPayload, 'id' | 'kind'> & { id?: string };

function nameIn({ riderName }: Notice, t: Translate): string {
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
    link: appLink('chat', message.channelId),
  };
}

function wordRideNotice(notice: RideNotice, t: Translate): Wording {
  const { kind, rideId, riderId, startsAt } = notice;
  const wording = {
    rideId,
    title: notice.rideTitle,
    body: wordRideNews(notice, nameIn(notice, t), t),
    link: appLink('ride', rideId),
  };
  if (kind === 'rideReminder') {
    const id = rideReminderId(rideId, startsAt);
    return { ...wording, id, expiresAt: startsAt };
  }
  // However often a stranger leaves and joins again, it is shown once.
  if (kind === 'strangerJoined') {
    return { ...wording, id: `stranger:${rideId}:${riderId}` };
  }
  return wording;
}

function wordSos(notice: SosNotice, t: Translate): Wording {
  const { kind, rideId, rideTitle } = notice;
  return {
    rideId,
    title: t(`notifications.${kind}.title`, { riderName: nameIn(notice, t) }),
    body: t(`notifications.${kind}.body`, { rideTitle }),
    link: appLink('liveRide', rideId),
  };
}

/** The same notice, with a plain name in place of its ride's title. */
export function withoutTitle(notice: Notice, t: Translate): Notice {
  const name = t('names.ride');
  if (notice.kind === 'message') return { ...notice, channelTitle: name };
  return 'rideTitle' in notice ? { ...notice, rideTitle: name } : notice;
}

export function wordNotice(notice: Notice, t: Translate): Wording {
  if (notice.kind === 'message') return wordMessage(notice, t);
  if (isSosNotice(notice)) return wordSos(notice, t);
  if (notice.kind === 'groupHandedOver') {
    return {
      title: notice.groupName,
      body: t('notifications.groupHandedOver'),
      link: appLink('group', notice.groupId),
    };
  }
  if (notice.kind !== 'followRequest') return wordRideNotice(notice, t);
  return {
    title: nameIn(notice, t),
    body: t('notifications.followRequest'),
    link: appLink('profile'),
  };
}
