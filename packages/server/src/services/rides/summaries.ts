// A ride as lists and the ride's page show it to one rider.

import {
  averageKmh,
  estimateSeconds,
  type RideSummary,
  type RouteOutline,
  type Rsvp,
} from '@softpedal/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/tables';
import { rideVisibleTo, seesMeetingPoint, type RideRow } from './access';

export type RideQuery = SelectQueryBuilder<Tables, 'rides', object>;

interface SummaryRow extends RideRow {
  groupName: string | null;
  route: Omit<RouteOutline, 'estSeconds'> | null;
  goingCount: number;
  myRsvp: Rsvp | null;
  myDistanceM: number | null;
}

function toSummary(row: SummaryRow, userId: string): RideSummary {
  const { route, paceBand } = row;
  const showsMeeting = seesMeetingPoint(row, userId);
  return {
    id: row.id,
    organizerId: row.organizerId,
    groupId: row.groupId,
    groupName: row.groupName,
    routeId: row.routeId,
    route: route && {
      ...route,
      estSeconds: estimateSeconds(route, averageKmh(paceBand)),
    },
    title: row.title,
    startsAt: row.startsAt.toISOString(),
    timeZone: row.timeZone,
    meetLat: showsMeeting ? row.meetLat : null,
    meetLng: showsMeeting ? row.meetLng : null,
    meetLabel: showsMeeting ? row.meetLabel : '',
    visibility: row.visibility,
    paceBand: paceBand?.name ?? null,
    pace: paceBand && { minKmh: paceBand.minKmh, maxKmh: paceBand.maxKmh },
    state: row.state,
    solo: row.solo,
    saved: row.saved,
    goingCount: row.goingCount,
    myRsvp: row.myRsvp,
    myDistanceM: row.myDistanceM,
  };
}

/** Those of the query's rides that the rider may see. */
export async function loadSummaries(
  rides: RideQuery,
  userId: string
): Promise<RideSummary[]> {
  const rows = await rides
    .selectAll('rides')
    .select([
      sql<string | null>`(
        select name from groups where id = rides.group_id
      )`.as('groupName'),
      sql<SummaryRow['route']>`(
        select json_build_object(
          'id', id, 'name', name, 'thumbnail', thumbnail,
          'distanceM', distance_m, 'gainM', gain_m
        )
        from routes where id = rides.route_id
      )`.as('route'),
      sql<number>`(
        select count(*) from attendees
        where ride_id = rides.id and rsvp = 'going'
      )`.as('goingCount'),
      sql<Rsvp | null>`(
        select rsvp from attendees
        where ride_id = rides.id and user_id = ${userId}
      )`.as('myRsvp'),
      sql<number | null>`(
        select distance_m from tracks
        where ride_id = rides.id and user_id = ${userId}
      )`.as('myDistanceM'),
    ])
    .where(rideVisibleTo(userId))
    .execute();
  return rows.map(row => toSummary(row, userId));
}
