// What the holder of an SOS link may see: one rider, whatever their sharing
// default, but never inside a zone.

import {
  DAY_MS,
  RECORDING_PHASES,
  type RiderPhase,
  type SosView,
  type SosWhereabouts,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { ApiError, notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { latestFix } from '../live/snapshot';
import { labelAt } from '../places/label';
import type { RiderOnRide } from './sosAlerts';

interface LinkedRider extends RiderOnRide {
  sosActive: boolean;
  phase: RiderPhase;
}

/** Null while anyone is out. An SOS that arrives later gets its full day too. */
const endedAt = sql<Date | null>`(
  select greatest(max(crew.phase_at), alerted_at, raised_at)
  from attendees crew
  where crew.ride_id = sos_alerts.ride_id
    and (crew.rsvp = 'going' or crew.user_id = sos_alerts.user_id)
  having not bool_or(crew.phase in (${sql.join(RECORDING_PHASES)}))
)`;

async function whereabouts(
  context: Context,
  { rideId, userId, sosActive, phase }: LinkedRider
): Promise<SosWhereabouts> {
  if (!sosActive) return { status: 'cleared', position: null };
  if (phase === 'finished') return { status: 'finished', position: null };
  const fix = await latestFix(context, rideId, userId);
  if (!fix) return { status: 'noFix', position: null };
  if (fix.hidden) return { status: 'hidden', position: null };
  return {
    status: 'located',
    position: {
      lat: fix.lat,
      lng: fix.lng,
      ageMs: Math.max(0, context.clock.now().getTime() - fix.t),
      address: await labelAt(context, fix),
    },
  };
}

async function markOpened(
  context: Context,
  token: string,
  userId: string
): Promise<void> {
  await context.db
    .updateTable('sosLinks')
    .set({ openedAt: context.clock.now() })
    .where('token', '=', token)
    .execute();
  await announceChange(context, [userId], 'sos');
}

/** `byPerson` is false for a read that may be a messenger's link preview. */
export async function viewSos(
  context: Context,
  token: string,
  { byPerson }: { byPerson: boolean }
): Promise<SosView> {
  if (!/^\w+$/.test(token)) throw notFound('link');
  const link = await context.db
    .selectFrom('sosLinks')
    .innerJoin('sosAlerts', 'sosAlerts.id', 'alertId')
    .innerJoin('users', 'users.id', 'sosAlerts.userId')
    .innerJoin('attendees', join =>
      join
        .onRef('attendees.rideId', '=', 'sosAlerts.rideId')
        .onRef('attendees.userId', '=', 'sosAlerts.userId')
    )
    .select(['attendees.rideId', 'attendees.userId', 'sosActive', 'phase'])
    .select(['displayName', 'alertedAt', 'openedAt', endedAt.as('endedAt')])
    .where('token', '=', token)
    .$narrowType<{ alertedAt: Date }>()
    .executeTakeFirstOrThrow(() => notFound('link'));
  if (link.endedAt && link.endedAt < fromNow(context.clock, -DAY_MS)) {
    throw new ApiError('link_expired', 'This link has expired.');
  }
  if (byPerson && !link.openedAt) await markOpened(context, token, link.userId);
  return {
    riderName: link.displayName,
    alertedAt: link.alertedAt.toISOString(),
    ...(await whereabouts(context, link)),
  };
}
