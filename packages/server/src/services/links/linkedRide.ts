// What a ride's link shows to anyone: the plan, and nobody's name.

import {
  DAY_MS,
  OVER_STATES,
  type PaceBand,
  type Units,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { notFound } from '../../helpers/errors';
import type { RideRow } from '../rides/access';

const LIFE_AFTER_START_MS = 7 * DAY_MS;

export interface LinkedPaceGroup {
  id: string;
  paceBand: PaceBand | null;
  isCancelled: boolean;
  /** Null with no limit. */
  freePlaces: number | null;
  /** These three are null with no route. */
  thumbnail: string | null;
  distanceM: number | null;
  gainM: number | null;
}

const PLAN_FIELDS = [
  'id',
  'eventId',
  'title',
  'notes',
  'reason',
  'state',
  'startsAt',
  'timeZone',
  'meetLat',
  'meetLng',
  'meetLabel',
] as const;

export interface LinkedRide extends Pick<
  RideRow,
  (typeof PLAN_FIELDS)[number]
> {
  /** The organizer's, since the reader's are not known. */
  units: Units;
}

/** If the linked pace group is over, another that is still on takes its place. */
export function findLinkedRide(
  { db, clock }: Context,
  token: string
): Promise<LinkedRide> {
  const units = sql<Units>`coalesce((select units from users where id = organizer_id), 'km')`;
  const link = db
    .selectFrom('rideLinks')
    .innerJoin('rides', 'rides.id', 'rideId')
    .select(['rideId', 'eventId as linkedEventId'])
    .where('token', '=', token)
    .where('deletedAt', 'is', null);
  return db
    .selectFrom(link.as('link'))
    .innerJoin('rides', 'eventId', 'linkedEventId')
    .select([...PLAN_FIELDS, units.as('units')])
    .where('deletedAt', 'is', null)
    .where('startsAt', '>', fromNow(clock, -LIFE_AFTER_START_MS))
    .orderBy(sql`state = any(${OVER_STATES}), id <> ride_id, id`)
    .executeTakeFirstOrThrow(() => notFound('link'));
}

/** Fastest first. A lone ride is its own only group. */
export function listPaceGroups(
  { db }: Context,
  { eventId }: LinkedRide
): Promise<LinkedPaceGroup[]> {
  const freePlaces = sql<number | null>`max_riders - least(max_riders, (
    select count(*) from attendees where ride_id = rides.id and rsvp = 'going'
  ))`;
  return db
    .selectFrom('rides')
    .leftJoin('routes', 'routes.id', 'routeId')
    .select(['rides.id', 'paceBand', 'thumbnail', 'distanceM', 'gainM'])
    .select([
      freePlaces.as('freePlaces'),
      sql<boolean>`state = 'cancelled'`.as('isCancelled'),
    ])
    .where('eventId', '=', eventId)
    .where('rides.deletedAt', 'is', null)
    .orderBy(sql`pace_band -> 'minKmh' desc nulls last`)
    .execute();
}
