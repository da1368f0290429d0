// The stored state of one rider's SOS on one ride.

import type { OpenSos, Sos } from '@softpedal/shared';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { notFound } from '../../helpers/errors';
import { contactLinksOf, sharedLinkOf } from './sosLinks';

export interface RiderOnRide {
  rideId: string;
  userId: string;
}

export interface Alert extends RiderOnRide {
  id: string;
  active: boolean;
  raisedAt: Date | null;
  clearedAt: Date | null;
  alertedAt: Date | null;
  quietUntil: Date | null;
}

/** Such a rider's SOS is for their contacts alone. For a query that has `attendees`. */
export const isOffRide = sql<boolean>`(attendees.rsvp is null or attendees.rsvp = 'declined')`;

function countRecipients(taken: boolean): RawBuilder<number> {
  return sql`(
    select count(*) from sos_recipients
    where alert_id = sos_alerts.id and taken = ${taken} and not ${isOffRide}
  )`;
}

/** Anyone who was ever on the ride has one, whatever has happened since. */
export async function lockAlert(
  { db }: Context,
  rider: RiderOnRide
): Promise<Alert> {
  const { rows } = await sql<Alert>`
    with rider as (
      select ride_id, user_id, sos_active from attendees
      where ride_id = ${rider.rideId} and user_id = ${rider.userId}
      for no key update
    )
    insert into sos_alerts (ride_id, user_id) select ride_id, user_id from rider
    -- Changes nothing, but makes an existing row come back too.
    on conflict (ride_id, user_id) do update set user_id = excluded.user_id
    returning *, (select sos_active from rider) as active
  `.execute(db);
  if (!rows[0]) throw notFound('ride');
  return rows[0];
}

export function openAlerts(
  { db }: Context,
  userId: string
): Promise<Pick<Alert, 'id' | 'rideId'>[]> {
  return db
    .selectFrom('sosAlerts')
    .innerJoin('attendees', join =>
      join
        .onRef('attendees.rideId', '=', 'sosAlerts.rideId')
        .on('attendees.userId', '=', userId)
    )
    .select(['sosAlerts.id', 'sosAlerts.rideId'])
    .where('sosAlerts.userId', '=', userId)
    .where('sosActive', '=', true)
    .orderBy('alertedAt')
    .execute();
}

export async function updateAlert(
  { db }: Context,
  id: string,
  changes: Updateable<Tables['sosAlerts']>
): Promise<void> {
  await db.updateTable('sosAlerts').set(changes).where('id', '=', id).execute();
}

export async function setActive(
  context: Context,
  rider: RiderOnRide,
  sosActive: boolean
): Promise<void> {
  await context.db
    .updateTable('attendees')
    .set({ sosActive })
    .where('rideId', '=', rider.rideId)
    .where('userId', '=', rider.userId)
    .execute();
}

export async function getSos(
  context: Context,
  { rideId, userId }: RiderOnRide
): Promise<Sos> {
  const { id, alertedAt, ...sos } = await context.db
    .selectFrom('attendees')
    .leftJoin('sosAlerts', join =>
      join
        .on('sosAlerts.rideId', '=', rideId)
        .on('sosAlerts.userId', '=', userId)
    )
    .select([
      'sosAlerts.id',
      'sosActive as active',
      'alertedAt',
      countRecipients(true).as('alertedCount'),
      countRecipients(false).as('unreachedCount'),
      isOffRide.as('offRide'),
    ])
    .where('attendees.rideId', '=', rideId)
    .where('attendees.userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('ride'));
  return {
    ...sos,
    alertedAt: alertedAt?.toISOString() ?? null,
    links: id ? await contactLinksOf(context, id) : [],
    sharedLink: id ? await sharedLinkOf(context, id) : null,
  };
}

/** Oldest first. It lets a reinstalled app show an SOS, and clear it. */
export async function listOpenSos(
  context: Context,
  userId: string
): Promise<OpenSos[]> {
  const alerts = await openAlerts(context, userId);
  return Promise.all(
    alerts.map(async ({ rideId }) => ({
      ...(await getSos(context, { rideId, userId })),
      rideId,
    }))
  );
}
