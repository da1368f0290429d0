// The lists of rides, by date.

import {
  HOUR_MS,
  LIMITS,
  METRES_PER_DEGREE,
  NEARBY_RIDES_M,
  OVER_STATES,
  RIDE_OVERDUE_MS,
  UNDERWAY_STATES,
  type LatLng,
  type Page,
  type RideListQuery,
  type RideSummary,
  type Rsvp,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { dateAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { fromNow, type Clock } from '../../helpers/clock';
import { ApiError, invalidField } from '../../helpers/errors';
import { rideVisibleTo } from './access';
import { loadSummaries } from './summaries';

type Condition = RawBuilder<boolean>;
type RideIds = RawBuilder<string>;
type Item = { id: string; listedAt: Date };

const NEARBY_DEGREES = NEARBY_RIDES_M / METRES_PER_DEGREE;
const CLOSEST_FIRST: Rsvp[] = ['going', 'waitlisted', 'invited', 'declined'];

function meetsNear({ lat, lng }: LatLng): Condition {
  return sql`
    meet_lat between ${lat - NEARBY_DEGREES} and ${lat + NEARBY_DEGREES}
    and cosd(meet_lat - ${lat})
      - cosd(meet_lat) * cosd(${lat}) * (1 - cosd(meet_lng - ${lng}))
      >= cosd(${NEARBY_DEGREES})`;
}

// Ids go in as an array, so that rides are read by key and the table is not scanned.
function isAmong(...lists: RideIds[]): Condition {
  return sql`rides.id = any(array(${sql.join(lists, sql` union `)}))`;
}

function answered(userId: string, ...answers: Rsvp[]): RideIds {
  return sql`select ride_id from attendees
    where user_id = ${userId} and rsvp = any(${answers})`;
}

/** Declined ones too, so that the rider can change their mind. */
function invitations(userId: string): RideIds {
  return sql`select ride_id from attendees
    where user_id = ${userId} and (rsvp = 'invited'
      or (rsvp = 'declined' and (was_invited or invited_by is not null)))`;
}

function unansweredInGroups(userId: string): RideIds {
  return sql`select id from rides join memberships using (group_id)
    where user_id = ${userId} and state <> all(${OVER_STATES}) and not solo
      and not exists (
        select from rides sibling join attendees on ride_id = sibling.id
        where sibling.event_id = rides.event_id
          and attendees.user_id = ${userId} and rsvp is not null
      )`;
}

/** A ride that nobody has started stays upcoming a while, for latecomers. */
function isUpcoming(clock: Clock): Condition {
  return sql`(state <> 'finished' and (
    state = any(${UNDERWAY_STATES}) or starts_at > ${fromNow(clock, -RIDE_OVERDUE_MS)}
  ))`;
}

function joinedOrOrganized(userId: string): RideIds {
  return sql`${answered(userId, 'going', 'waitlisted')}
    union select id from rides where organizer_id = ${userId}`;
}

/** Once a recorded ride is past or cancelled, it is left to `pastRecordings`. */
function isMine(
  clock: Clock,
  userId: string,
  when: RideListQuery['when']
): Condition {
  const own = joinedOrOrganized(userId);
  const ridden = sql`select ride_id from tracks where user_id = ${userId}`;
  return when === 'upcoming'
    ? sql`${isAmong(own)} and ${isUpcoming(clock)}
        and not (state = 'cancelled' and rides.id in (${ridden}))`
    : sql`${isAmong(sql`${own} except ${ridden}`)} and not ${isUpcoming(clock)}`;
}

function isNearby(clock: Clock, { lat, lng, when }: RideListQuery): Condition {
  if (lat === undefined || lng === undefined) {
    throw new ApiError('invalid_input', 'lat and lng: required');
  }
  // Lets the index skip the years of rides that are long over.
  const earliest =
    when === 'upcoming'
      ? fromNow(clock, -LIMITS.trackHours * HOUR_MS)
      : new Date(0);
  return sql`visibility = 'public' and not solo and starts_at > ${earliest}
    and ${meetsNear({ lat, lng })}`;
}

function isListed(
  clock: Clock,
  userId: string,
  query: RideListQuery
): Condition {
  const { scope, when, groupId } = query;
  const isInTime = sql`${isUpcoming(clock)} = ${when === 'upcoming'}`;
  const isOnOffer = sql`${isInTime} and state <> 'cancelled'`;

  switch (scope) {
    case 'mine':
      return isMine(clock, userId, when);
    case 'invited':
      return sql`${isOnOffer} and ${isAmong(invitations(userId))}`;
    case 'unanswered':
      return sql`${isOnOffer} and ${isAmong(unansweredInGroups(userId))}`;
    case 'forMe':
      return sql`${isInTime} and not solo and ${isAmong(
        answered(userId, 'going', 'waitlisted', 'invited'),
        unansweredInGroups(userId)
      )}`;
    case 'group':
      if (!groupId) throw invalidField('groupId', 'required');
      // A regular who never answers must still learn that a date is off.
      return sql`${when === 'upcoming' ? isInTime : isOnOffer}
        and group_id = ${groupId} and deleted_at is null`;
    case 'nearby':
      return sql`${isOnOffer} and ${isNearby(clock, query)}`;
  }
}

/** Each event once, as the pace group that the rider has most to do with. */
function events(
  clock: Clock,
  userId: string,
  query: RideListQuery
): RawBuilder<Item> {
  return sql`select distinct on (event_id) rides.id, starts_at as listed_at
    from rides
    left join attendees mine on mine.ride_id = rides.id and mine.user_id = ${userId}
    where ${isListed(clock, userId, query)}
    order by event_id, mine.barred is true,
      state = 'cancelled' and mine.rsvp is distinct from 'going',
      array_position(${CLOSEST_FIRST}::text[], mine.rsvp), starts_at, rides.id`;
}

/** Each is an item of its own, dated when it was ridden. */
function pastRecordings(clock: Clock, userId: string): RawBuilder<Item> {
  return sql`select ride_id as id, started_at as listed_at from tracks
    where user_id = ${userId} and ride_id not in (
      select id from rides where ${isMine(clock, userId, 'upcoming')}
    )`;
}

export async function listRides(
  context: Context,
  userId: string,
  query: RideListQuery
): Promise<Page<RideSummary>> {
  const { db, clock } = context;
  const [order, comesAfter] =
    query.when === 'upcoming' ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const after = readCursor(query.cursor, dateAndId);
  const isOnPage = after
    ? sql`(listed_at, id) ${comesAfter} (${sql.join(after)})`
    : sql`true`;
  const byDate = sql`order by listed_at ${order}, id ${order}`;

  // A recording is listed even if the rider has lost its ride.
  const isHistory = query.scope === 'mine' && query.when === 'past';
  const planned = events(clock, userId, query);
  const listed = isHistory
    ? sql`(${planned}) union all (${pastRecordings(clock, userId)})`
    : planned;

  // `materialized` keeps PostgreSQL from walking everyone's tracks by date, and
  // `offset 0` has it check who may see a ride only until the page is full.
  const { rows } = await sql<Item>`
    with items as materialized (${listed})
    select id, listed_at
    from (select * from items where ${isOnPage} ${byDate} offset 0) item
    where ${isHistory}
      or (select ${rideVisibleTo(userId)} from rides where rides.id = item.id)
    ${byDate} limit ${PAGE_LIMIT}
  `.execute(db);

  const { items, nextCursor } = toPage(rows, row => [row.listedAt, row.id]);
  const rideIds = items.map(row => row.id);
  return { items: await loadSummaries(context, userId, rideIds), nextCursor };
}
