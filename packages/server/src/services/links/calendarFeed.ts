// The rides that a rider is going on, as an iCalendar feed.

import {
  appLink,
  averageKmh,
  DAY_MS,
  estimateSeconds,
  type User,
} from '@softpedal/shared';
import { addSeconds } from 'date-fns/addSeconds';
import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { notFound } from '../../helpers/errors';
import { translator } from '../../i18n';
import { createFormat } from '../../i18n/format';
import type { RideRow } from '../rides/access';
import { rideTitleFor } from '../rides/titles';

const KEEP_PAST_MS = 90 * DAY_MS;
const MOST_RIDES = 500;
const SECONDS_WITH_NO_ROUTE = 2 * 3600;
const REFRESH_SECONDS = 3600;

type Reader = Pick<User, 'id' | 'language' | 'units' | 'timeZone'>;

interface FeedRide extends RideRow {
  shownTitle: string;
  distanceM: number | null;
  gainM: number | null;
}

function listRides(
  { db, clock }: Context,
  userId: string
): Promise<FeedRide[]> {
  return db
    .selectFrom('rides')
    .innerJoin('attendees', 'attendees.rideId', 'rides.id')
    .leftJoin('routes', 'routes.id', 'routeId')
    .selectAll('rides')
    .select(['distanceM', 'gainM'])
    .select(rideTitleFor(userId).as('shownTitle'))
    .where(row => row.and({ userId, rsvp: 'going', solo: false }))
    .where('startsAt', '>', fromNow(clock, -KEEP_PAST_MS))
    .orderBy('startsAt')
    .limit(MOST_RIDES)
    .execute();
}

function secondsOf({ distanceM, gainM, paceBand }: FeedRide): number {
  if (distanceM === null) return SECONDS_WITH_NO_ROUTE;
  return estimateSeconds(
    { distanceM, gainM: gainM ?? 0 },
    averageKmh(paceBand)
  );
}

function toEvent(ride: FeedRide, reader: Reader): ICalEventData {
  const t = translator(reader.language);
  const { shownTitle, paceBand, reason } = ride;
  const title = paceBand ? `${shownTitle} · ${paceBand.name}` : shownTitle;
  const isCancelled = ride.state === 'cancelled';
  const why =
    reason && !isCancelled ? t('ridePage.changed', { reason }) : reason;
  const figures = createFormat(reader.language, reader).route(ride);
  return {
    id: ride.id,
    sequence: ride.revision,
    start: ride.startsAt,
    end: addSeconds(ride.startsAt, secondsOf(ride)),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    // Some calendars ignore the status of an event that they subscribe to.
    summary: isCancelled ? t('ridePage.cancelledTitle', { title }) : title,
    description: [why, figures, ride.notes].filter(Boolean).join('\n\n'),
    location: {
      title: ride.meetLabel || `${ride.meetLat}, ${ride.meetLng}`,
      geo: { lat: ride.meetLat, lon: ride.meetLng },
    },
    url: appLink('ride', ride.id),
  };
}

export async function calendarFeed(
  context: Context,
  token: string
): Promise<string> {
  const reader = await context.db
    .selectFrom('calendarLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'language', 'units', 'timeZone'])
    .where('token', '=', token)
    .where('suspended', '=', false)
    .executeTakeFirstOrThrow(() => notFound('link'));
  const rides = await listRides(context, reader.id);
  return ical({
    name: 'Softpedal',
    prodId: { company: 'Softpedal', product: 'Rides' },
    ttl: REFRESH_SECONDS,
    events: rides.map(ride => toEvent(ride, reader)),
  }).toString();
}
