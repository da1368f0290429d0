// "Everyone home": the list by which leaders account for their riders.

import {
  isAccountedFor,
  isEarly,
  MINUTE_MS,
  RIDE_OVERDUE_MS,
  UNDERWAY_STATES,
  type HomeCheck,
  type HomeStatus,
  type HomeTickRequest,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { fromNow, type Clock } from '../../../helpers/clock';
import { notFound } from '../../../helpers/errors';
import { announceChange } from '../../announce';
import { findVisibleRide, requireManager, type RideRow } from '../access';
import {
  leaderAndOrganizerIds,
  namedAttendees,
  type NamedAttendee,
} from '../attendees';
import { isSilentSince } from './silence';

/** Longer than a valley with no signal, and soon enough to go and look. */
const WORRY_AFTER_MS = 15 * MINUTE_MS;

type Contacts = Pick<HomeCheck, 'phone' | 'emergencyContact'>;

/** Someone with no place came all the same if they pressed Start. */
function isExpected({ rsvp, phase }: NamedAttendee): boolean {
  return rsvp === 'going' || (rsvp !== null && phase !== 'waiting');
}

function statusOf(
  rider: NamedAttendee,
  ride: RideRow,
  clock: Clock
): HomeStatus {
  if (rider.isBlocked) return 'unknown';
  if (rider.phase === 'waiting') return 'notStarted';
  if (rider.phase === 'goneSilent') return 'silent';
  if (rider.phase !== 'finished') {
    const worryBefore = fromNow(clock, -WORRY_AFTER_MS);
    return isSilentSince(rider, worryBefore) ? 'silent' : 'out';
  }
  // Having tried the ride days before says nothing of where they are today.
  const startMs = ride.startsAt.getTime();
  const wasTrial =
    isEarly(rider.phaseAt?.getTime() ?? startMs, startMs) &&
    !isEarly(clock.now().getTime(), startMs);
  return wasTrial ? 'notStarted' : 'finished';
}

function toCheck(rider: NamedAttendee, status: HomeStatus): HomeCheck {
  const at = status === 'finished' ? rider.phaseAt : rider.heardAt;
  return {
    userId: rider.userId,
    displayName: rider.displayName,
    photoUrl: rider.photoUrl,
    status,
    tick: rider.homeTick,
    sos: rider.sosActive && !rider.isBlocked,
    at: at && !rider.isBlocked ? at.toISOString() : null,
    phone: null,
    emergencyContact: null,
  };
}

/** The ride is on while it is under way, and a while longer for a missing rider. */
function showsContacts(ride: RideRow, check: HomeCheck, clock: Clock): boolean {
  const [nowMs, startMs] = [clock.now().getTime(), ride.startsAt.getTime()];
  if (check.status === 'unknown' || ride.state === 'cancelled') return false;
  if (UNDERWAY_STATES.includes(ride.state)) return !isEarly(nowMs, startMs);
  const isRecent = nowMs >= startMs && nowMs < startMs + RIDE_OVERDUE_MS;
  return isRecent && !isAccountedFor(check);
}

/** Of those riders who have opted in. */
async function loadContacts(
  { db }: Context,
  checks: HomeCheck[]
): Promise<Map<string, Contacts>> {
  const { rows } = await sql<Contacts & { userId: string }>`
    select user_id, phone, (
      select json_build_object('name', name, 'phone', contacts.phone)
      from contacts where contacts.user_id = settings.user_id
      order by notify_on_sos desc, created_at limit 1
    ) as emergency_contact
    from settings
    where user_id = any(${checks.map(check => check.userId)})
      and leaders_see_contacts
  `.execute(db);
  return new Map(rows.map(({ userId, ...contacts }) => [userId, contacts]));
}

export async function whoIsHome(
  context: Context,
  userId: string,
  rideId: string
): Promise<HomeCheck[]> {
  const { clock } = context;
  const ride = requireManager(await findVisibleRide(context, userId, rideId));
  const riders = await namedAttendees(context, userId, rideId);
  const checks = riders
    .filter(isExpected)
    .map(rider => toCheck(rider, statusOf(rider, ride, clock)));
  const contacts = await loadContacts(
    context,
    checks.filter(check => showsContacts(ride, check, clock))
  );
  return checks.map(check => ({ ...check, ...contacts.get(check.userId) }));
}

export async function tickOff(
  context: Context,
  userId: string,
  { rideId, riderId }: { rideId: string; riderId: string },
  { tick }: HomeTickRequest
): Promise<void> {
  const ride = requireManager(await findVisibleRide(context, userId, rideId));
  await context.db
    .updateTable('attendees')
    .set({ homeTick: tick })
    .where('rideId', '=', rideId)
    .where('userId', '=', riderId)
    .where(sql<boolean>`(rsvp = 'going' or phase <> 'waiting')`)
    .returning('userId')
    .executeTakeFirstOrThrow(() => notFound('rider'));
  const leaderIds = await leaderAndOrganizerIds(context, ride);
  await announceChange(context, leaderIds, 'rides');
}

/** A tick says nothing of who comes at the ride's new time. */
export async function clearHomeTicks(
  { db }: Context,
  rideId: string
): Promise<void> {
  await db
    .updateTable('attendees')
    .set({ homeTick: null })
    .where('rideId', '=', rideId)
    .where('homeTick', 'is not', null)
    .execute();
}
