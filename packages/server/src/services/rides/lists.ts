// The lists of rides: mine, invited, public nearby and a group's, by date.

import {
  HOUR_MS,
  LIMITS,
  METRES_PER_DEGREE,
  NEARBY_RIDES_M,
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
import { fromNow } from '../../helpers/clock';
import { ApiError, invalidField } from '../../helpers/errors';
import { loadSummaries, type RideQuery } from './summaries';

const NEARBY_DEGREES = NEARBY_RIDES_M / METRES_PER_DEGREE;
/** A ride that nobody has started stays listed this long, for latecomers. */
const GRACE_MS = 6 * HOUR_MS;

function meetsNear({ lat, lng }: LatLng): RawBuilder<boolean> {
  return sql<boolean>`
    meet_lat between ${lat - NEARBY_DEGREES} and ${lat + NEARBY_DEGREES}
    and cosd(meet_lat - ${lat})
      - cosd(meet_lat) * cosd(${lat}) * (1 - cosd(meet_lng - ${lng}))
      >= cosd(${NEARBY_DEGREES})`;
}

// Ids go in as an array, so that rides are read by key and the table is not scanned.
function hasRsvp(userId: string, rsvp: Rsvp): RawBuilder<boolean> {
  return sql<boolean>`rides.id = any(array(
    select ride_id from attendees where user_id = ${userId} and rsvp = ${rsvp}
  ))`;
}

function isAttendeeOrMember(userId: string): RawBuilder<boolean> {
  return sql<boolean>`rides.id = any(array(
    select ride_id from attendees where user_id = ${userId}
    union select id from rides join memberships using (group_id)
      where user_id = ${userId} and state not in ('finished', 'cancelled')
    except select ride_id from attendees
      where user_id = ${userId} and rsvp = 'declined'
  ))`;
}

function ridesInScope(
  { db }: Context,
  userId: string,
  { scope, lat, lng, groupId }: RideListQuery
): RideQuery {
  const rides = db.selectFrom('rides');
  if (scope === 'mine') return rides.where(hasRsvp(userId, 'going'));
  if (scope === 'forMe') {
    return rides.where('solo', '=', false).where(isAttendeeOrMember(userId));
  }

  const onOffer = rides.where('state', '!=', 'cancelled');
  if (scope === 'invited') return onOffer.where(hasRsvp(userId, 'invited'));
  if (scope === 'group') {
    if (!groupId) throw invalidField('groupId', 'required');
    return onOffer.where('groupId', '=', groupId);
  }
  if (lat === undefined || lng === undefined) {
    throw new ApiError('invalid_input', 'lat and lng: required');
  }
  return onOffer
    .where('visibility', '=', 'public')
    .where('solo', '=', false)
    .where(meetsNear({ lat, lng }));
}

export async function listRides(
  context: Context,
  userId: string,
  query: RideListQuery
): Promise<Page<RideSummary>> {
  const wantsUpcoming = query.when === 'upcoming';
  const isUpcoming = sql<boolean>`(
    state = any(${UNDERWAY_STATES})
    or (state <> 'finished' and starts_at > ${fromNow(context.clock, -GRACE_MS)})
  )`;
  const order = wantsUpcoming ? 'asc' : 'desc';
  let rides = ridesInScope(context, userId, query)
    .where(wantsUpcoming ? isUpcoming : sql<boolean>`not ${isUpcoming}`)
    .orderBy('startsAt', order)
    .orderBy('id', order)
    .limit(PAGE_LIMIT);

  if (wantsUpcoming && query.scope === 'nearby') {
    // Lets the index skip the years of rides that are long over.
    const earliest = fromNow(context.clock, -LIMITS.trackHours * HOUR_MS);
    rides = rides.where('startsAt', '>', earliest);
  }
  const after = readCursor(query.cursor, dateAndId);
  if (after) {
    rides = rides.where(
      sql`(starts_at, id)`,
      wantsUpcoming ? '>' : '<',
      sql`(${sql.join(after)})`
    );
  }
  const summaries = await loadSummaries(rides, userId);
  return toPage(summaries, ride => [ride.startsAt, ride.id]);
}
