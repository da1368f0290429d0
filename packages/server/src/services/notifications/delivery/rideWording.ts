// Says what has happened to a ride, such as "Moved to Sun 10 Jan, 09:00: ice."

import type { RideNotice } from '@softpedal/shared';
import type { Translate } from '../../../i18n';

type ChangeNotice = Extract<RideNotice, { kind: 'rideChanged' }>;

/** By the weeks between a ride's dates. */
const RHYTHMS = ['once', 'weekly', 'fortnightly'] as const;

function dayAndTime({ startsAt, timeZone }: RideNotice, t: Translate): string {
  return new Date(startsAt).toLocaleString(t('dateLocale'), {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });
}

/** Makes a sentence of the news, with the reason if a leader gave one. */
function explain(
  news: string,
  reason: string | undefined,
  t: Translate
): string {
  const text = reason ? `${news}${t('rideNotices.colon')} ${reason}` : news;
  return /[.!?…]$/.test(text) ? text : `${text}.`;
}

function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function wordChange(notice: ChangeNotice, when: string, t: Translate): string {
  const { time, meetLabel: place, newRoute } = notice;
  const news: string[] = [];
  if (time) news.push(t(`rideNotices.${time}`, { when }));
  if (place) news.push(t('rideNotices.meetsAt', { place }));
  if (place === '') news.push(t('rideNotices.newMeetingPoint'));
  if (newRoute) news.push(t('rideNotices.newRoute'));
  const text = news.join('. ');
  return joinSentences(
    // The dates of a series share a title, so the notice always names one.
    explain(time ? text : `${when} · ${text}`, notice.reason, t),
    notice.following && t('rideNotices.changedFollowing'),
    notice.asksAgain && t('rideNotices.stillComing')
  );
}

export function wordRideNews(
  notice: RideNotice,
  riderName: string,
  t: Translate
): string {
  const when = dayAndTime(notice, t);
  switch (notice.kind) {
    case 'rideChanged':
      return wordChange(notice, when, t);
    case 'rideCancelled':
      return joinSentences(
        explain(t('rideNotices.cancelled', { when }), notice.reason, t),
        notice.following && t('rideNotices.cancelledFollowing')
      );
    case 'newGroupRide':
      return t(`rideNotices.newGroupRide.${RHYTHMS[notice.everyWeeks ?? 0]}`, {
        when,
      });
    case 'roleGiven':
      return t(`rideNotices.roleGiven.${notice.role}`, { riderName, when });
    case 'rideReminder':
      return t('rideNotices.rideReminder', {
        startsAt: new Date(notice.startsAt),
        formatParams: {
          startsAt: {
            locale: t('dateLocale'),
            timeStyle: 'short',
            timeZone: notice.timeZone,
          },
        },
      });
    default:
      return t(`rideNotices.${notice.kind}`, { riderName, when });
  }
}
