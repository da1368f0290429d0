// A ride as lists and the ride's page show it to one rider.

import {
  averageKmh,
  estimateSeconds,
  managesRide,
  type PaceGroup,
  type RideSummary,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { seesMeetingPoint } from './access';
import { loadSummaryRows, type SummaryRow } from './summaryRows';

function toPaceGroup(row: SummaryRow): PaceGroup {
  const { route, paceBand } = row;
  return {
    id: row.id,
    startsAt: row.startsAt.toISOString(),
    state: row.state,
    routeId: row.routeId,
    route: route && {
      ...route,
      estSeconds: estimateSeconds(route, averageKmh(paceBand)),
    },
    paceBand: paceBand?.name ?? null,
    pace: paceBand && { minKmh: paceBand.minKmh, maxKmh: paceBand.maxKmh },
    leaders: row.leaders,
    needsLeader: row.facts.needsLeader,
    maxRiders: row.maxRiders,
    goingCount: row.goingCount,
    waitingCount: row.waitingCount,
    myRsvp: row.facts.myRsvp,
  };
}

function paceGroupsOf(eventId: string, rows: SummaryRow[]): PaceGroup[] {
  const groups = rows
    .filter(row => row.eventId === eventId && row.isVisible)
    .map(toPaceGroup)
    .sort(
      (a, b) =>
        (b.pace?.minKmh ?? 0) - (a.pace?.minKmh ?? 0) ||
        a.id.localeCompare(b.id)
    );
  return groups.length > 1 ? groups : [];
}

function toSummary(
  row: SummaryRow,
  paceGroups: PaceGroup[],
  userId: string
): RideSummary {
  const { facts, everyWeeks, organizerId } = row;
  const showsMeeting = seesMeetingPoint(row, userId);
  return {
    // V8 is slow to add fields to an object that begins with a spread.
    organizerId,
    ...toPaceGroup(row),
    ...facts,
    leaderStarted:
      facts.leaderStarted && managesRide({ organizerId, ...facts }, userId),
    groupId: row.groupName === null ? null : row.groupId,
    groupName: row.groupName,
    title: row.shownTitle,
    notes: row.notes,
    timeZone: row.timeZone,
    meetLat: showsMeeting ? row.meetLat : null,
    meetLng: showsMeeting ? row.meetLng : null,
    meetLabel: showsMeeting ? row.meetLabel : '',
    visibility: row.visibility,
    reason: row.reason,
    solo: row.solo,
    saved: row.saved,
    eventId: row.eventId,
    paceGroups,
    seriesId: row.seriesId,
    repeat: everyWeeks && { everyWeeks },
    myWaitingPosition: row.myWaitingPosition,
    askedAgain: row.askedAgain,
    myDistanceM: row.myDistanceM,
    myTrackLines: row.myTrackLines ?? undefined,
    trackOnly: false,
  };
}

/** For a rider who has lost the ride and still has their track of it. */
function toTrackOnly(row: SummaryRow, startedAt: Date): RideSummary {
  return {
    id: row.id,
    eventId: row.eventId,
    title: row.shownTitle,
    startsAt: startedAt.toISOString(),
    timeZone: row.timeZone,
    myDistanceM: row.myDistanceM,
    myTrackLines: row.myTrackLines ?? undefined,
    trackOnly: true,
    state: 'finished',
    visibility: 'private',
    solo: false,
    saved: true,
    organizerId: null,
    groupId: null,
    groupName: null,
    notes: '',
    reason: '',
    meetLat: null,
    meetLng: null,
    meetLabel: '',
    routeId: null,
    route: null,
    paceBand: null,
    pace: null,
    paceGroups: [],
    seriesId: null,
    repeat: null,
    leaders: [],
    needsLeader: false,
    leaderStarted: false,
    maxRiders: null,
    goingCount: 0,
    waitingCount: 0,
    myRsvp: null,
    myRole: null,
    myGroupRole: null,
    myWaitingPosition: null,
    askedAgain: false,
  };
}

/** In the order asked for, without the rides that are nothing to the rider. */
export async function loadSummaries(
  context: Context,
  userId: string,
  rideIds: string[]
): Promise<RideSummary[]> {
  const rows = await loadSummaryRows(context, userId, rideIds);
  return rideIds.flatMap(rideId => {
    const row = rows.find(({ id }) => id === rideId);
    if (row?.isVisible) {
      return toSummary(row, paceGroupsOf(row.eventId, rows), userId);
    }
    return row?.myStartedAt ? toTrackOnly(row, row.myStartedAt) : [];
  });
}
