// The one query behind a ride's summary.

import type { RideLeader, RouteOutline } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { photoUrl } from '../accounts/riders';
import { blockedEitherWay } from '../safety/blocks';
import {
  factsFor,
  rideVisibleTo,
  type CallerFacts,
  type RideRow,
} from './access';
import { rideTitleFor } from './titles';

export interface SummaryRow extends RideRow {
  isVisible: boolean;
  shownTitle: string;
  facts: CallerFacts;
  /** Null also where the caller may not know the group. */
  groupName: string | null;
  route: Omit<RouteOutline, 'estSeconds'> | null;
  leaders: RideLeader[];
  everyWeeks: 1 | 2 | null;
  goingCount: number;
  waitingCount: number;
  myWaitingPosition: number | null;
  askedAgain: boolean;
  myDistanceM: number | null;
  myTrackLines: string[] | null;
  myStartedAt: Date | null;
}

function leadersSeenBy(userId: string): RawBuilder<RideLeader[]> {
  return sql`to_json(array(
    select json_build_object(
      'userId', users.id, 'displayName', display_name,
      'photoUrl', ${photoUrl}, 'role', role
    )
    from attendees join users on users.id = user_id
    where ride_id = rides.id and role is not null
      and not ${blockedEitherWay(userId, sql.ref('users.id'))}
    order by role = 'backMarker', display_name
  ))`;
}

/** These rides, and the other pace groups of their events. */
export async function loadSummaryRows(
  { db }: Context,
  userId: string,
  rideIds: string[]
): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    select rides.*, counts.*,
      ${rideVisibleTo(userId)} as is_visible,
      ${rideTitleFor(userId)} as shown_title,
      ${factsFor(userId)} as facts,
      (
        select name from groups
        where id = rides.group_id and (visibility = 'public' or id in (
          select group_id from memberships where user_id = ${userId}
        ))
      ) as group_name,
      (
        select json_build_object(
          'id', id, 'name', name, 'thumbnail', thumbnail,
          'distanceM', distance_m, 'gainM', gain_m
        )
        from routes where id = rides.route_id
      ) as route,
      ${leadersSeenBy(userId)} as leaders,
      (select every_weeks from series where id = rides.series_id and status <> 'ended'),
      mine.asked_again is true as asked_again,
      tracks.distance_m as my_distance_m,
      tracks.visible_lines as my_track_lines,
      tracks.started_at as my_started_at
    from rides
    left join attendees mine on mine.ride_id = rides.id and mine.user_id = ${userId}
    left join tracks on tracks.ride_id = rides.id and tracks.user_id = ${userId}
    cross join lateral (
      select count(*) filter (where rsvp = 'going') as going_count,
        count(waiting_order) as waiting_count,
        nullif(count(*) filter (where waiting_order <= mine.waiting_order), 0)
          as my_waiting_position
      from attendees where ride_id = rides.id
    ) counts
    where rides.event_id = any(array(
      select event_id from rides where id = any(${rideIds})
    ))
  `.execute(db);
  return rows;
}
