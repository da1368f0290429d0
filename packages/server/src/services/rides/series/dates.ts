// Keeps the next four dates of each series as ordinary rides. A series counts
// the dates that it has made, so a cancelled or deleted one never comes back.

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { v5 as uuidFromName } from 'uuid';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { lockAccount } from '../../accounts/locks';
import { fitsRide } from '../../plans/quota';
import { mayPlanOnRoute } from '../../routes/access';
import type { RideRow } from '../access';
import { announcePlans } from '../announceRides';
import { rebalanceEvent } from '../attendance/places';
import { giveRole } from '../attendance/roles';
import { lockEvent } from '../locks';
import { notifyOfRide } from '../news';
import { hasSameAudience, planOf } from '../planning/plan';
import {
  lockSeries,
  occurrenceAround,
  seriesRoles,
  startOfOccurrence,
  updateSeries,
  type SeriesRow,
} from './series';

const DATES_AHEAD = 4;

function isDue(series: SeriesRow, occurrence: number, now: Date): boolean {
  const freedBy = occurrence - DATES_AHEAD;
  return freedBy < 0 || startOfOccurrence(series, freedBy) <= now;
}

/** A route that its owner has made private is put on no further ride, nor is a copy of it. */
async function routeForNewDate(
  transaction: Context,
  { organizerId, routeId }: SeriesRow
): Promise<string | null> {
  if (!routeId) return null;
  const route = await transaction.db
    .selectFrom('routes')
    .select('originalId')
    .where('id', '=', routeId)
    .executeTakeFirst();
  const originalId = route?.originalId ?? routeId;
  const isAllowed = await mayPlanOnRoute(transaction, organizerId, originalId);
  return isAllowed ? routeId : null;
}

/** Null at the organizer's limit. */
async function makeDate(
  transaction: Context,
  series: SeriesRow,
  occurrence: number
): Promise<RideRow | null> {
  const { organizerId, inherited } = series;
  const sharedId = uuidFromName(String(occurrence), series.eventSeed);
  const siblings = await lockEvent(transaction, sharedId);
  const joinsThem = siblings.every(ride => hasSameAudience(ride, series));
  const eventId = joinsThem ? sharedId : randomUUID();
  if (!inherited && !(await fitsRide(transaction, organizerId, eventId))) {
    return null;
  }

  const ride = await transaction.db
    .insertInto('rides')
    .values({
      ...planOf(series),
      id: randomUUID(),
      routeId: await routeForNewDate(transaction, series),
      organizerId,
      inherited,
      eventId,
      seriesId: series.id,
      occurrence,
      startsAt: startOfOccurrence(series, occurrence),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const { userId, role } of await seriesRoles(transaction, series.id)) {
    await giveRole(transaction, ride, userId, role);
  }
  if (siblings.length > 0) await rebalanceEvent(transaction, eventId);
  return ride;
}

/** Once for all the pace groups of an event, and not again while it waits. */
async function notifyOfLimit(
  transaction: Context,
  { id, organizerId, eventSeed }: SeriesRow
): Promise<void> {
  const lastRide = await transaction.db
    .selectFrom('rides')
    .selectAll()
    .where('seriesId', '=', id)
    .where('deletedAt', 'is', null)
    .where(
      sql<boolean>`not exists (
        select from series
        where event_seed = ${eventSeed} and organizer_id = ${organizerId}
          and status = 'atLimit'
      )`
    )
    .orderBy('occurrence', 'desc')
    .executeTakeFirst();
  if (!lastRide) return;
  const news = { kind: 'seriesWaiting' } as const;
  await notifyOfRide(transaction, lastRide, [organizerId], news);
}

/** Call with the organizer's account and the series locked. Gives the new ids. */
export async function makeDueDates(
  transaction: Context,
  series: SeriesRow
): Promise<string[]> {
  const now = transaction.clock.now();
  const rideIds: string[] = [];
  // A series may begin years ago, and stepping through those weeks is slow.
  let nextOccurrence = Math.max(
    series.nextOccurrence,
    occurrenceAround(series, now)
  );
  for (; isDue(series, nextOccurrence, now); nextOccurrence++) {
    if (startOfOccurrence(series, nextOccurrence) <= now) continue;
    const ride = await makeDate(transaction, series, nextOccurrence);
    if (!ride) break;
    rideIds.push(ride.id);
  }
  const isAtLimit = isDue(series, nextOccurrence, now);
  if (isAtLimit) await notifyOfLimit(transaction, series);
  await updateSeries(transaction, series.id, {
    nextOccurrence,
    status: isAtLimit ? 'atLimit' : 'running',
  });
  return rideIds;
}

async function extendSeries(
  context: Context,
  { id, organizerId }: SeriesRow
): Promise<void> {
  const rideIds = await inTransaction(context, async transaction => {
    await lockAccount(transaction, organizerId);
    const [series] = await lockSeries(
      transaction,
      sql`id = ${id} and status <> 'ended'`
    );
    return series ? makeDueDates(transaction, series) : [];
  });
  await announcePlans(context, rideIds);
}

export async function extendAllSeries(context: Context): Promise<void> {
  const now = context.clock.now();
  // With every date deleted, nobody could find the series to stop it.
  await sql`
    delete from series where not exists (
      select from rides where series_id = series.id and deleted_at is null
    )
  `.execute(context.db);
  const all = await context.db
    .selectFrom('series')
    .selectAll()
    .where('status', '!=', 'ended')
    .execute();
  for (const series of all) {
    if (!isDue(series, series.nextOccurrence, now)) continue;
    await extendSeries(context, series).catch(err =>
      context.log.error(
        { err, seriesId: series.id },
        'A series got no new date'
      )
    );
  }
}
