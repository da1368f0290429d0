// Tells the ride and the emergency contacts that an SOS began or ended.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { announceChange, sendFrame } from '../announce';
import type { SosNotice } from '../notifications/notices';
import { notifyContacts, notifyRidersOfSos } from '../notifications/notify';
import { isOffRide, openAlerts, type RiderOnRide } from './sosAlerts';
import { prepareLinks } from './sosLinks';
import { addRecipients, fellowIdsOf, recipientIds } from './sosRecipients';

interface News extends RiderOnRide {
  alertId: string;
  active: boolean;
  offRide: boolean;
  riderName: string;
  rideTitle: string;
  fellowIds: string[];
  contactIds: string[];
}

const linkedContactIds = sql<string[]>`array(
  select contact_id from sos_links
  where alert_id = sos_alerts.id and contact_id is not null
)`;

function newsOf(
  { db }: Context,
  { rideId, userId }: RiderOnRide
): Promise<News | undefined> {
  return db
    .selectFrom('sosAlerts')
    .innerJoin('rides', 'rides.id', 'sosAlerts.rideId')
    .innerJoin('users', 'users.id', 'sosAlerts.userId')
    .innerJoin('attendees', join =>
      join
        .on('attendees.rideId', '=', rideId)
        .on('attendees.userId', '=', userId)
    )
    .select([
      'sosAlerts.id as alertId',
      'sosAlerts.rideId',
      'sosAlerts.userId',
      'sosActive as active',
      isOffRide.as('offRide'),
      'displayName as riderName',
      'title as rideTitle',
      fellowIdsOf({ rideId, userId }).as('fellowIds'),
      linkedContactIds.as('contactIds'),
    ])
    .where('sosAlerts.rideId', '=', rideId)
    .where('sosAlerts.userId', '=', userId)
    .executeTakeFirst();
}

/** The end of an SOS also reaches those who were alerted and have left since. */
async function ridersToTell(context: Context, news: News): Promise<string[]> {
  const fellowIds = news.offRide ? [] : news.fellowIds;
  if (news.active) return fellowIds;
  const alertedIds = await recipientIds(context, news.alertId);
  return [...new Set([...fellowIds, ...alertedIds])];
}

function noticeOf(news: News): SosNotice {
  const { active, rideId, rideTitle, userId, riderName } = news;
  const kind = active ? 'sos' : 'sosCleared';
  return { kind, rideId, rideTitle, riderId: userId, riderName };
}

/** Call it in the transaction that began or ended the SOS. Gives the riders told. */
export async function notifyOfSos(
  transaction: Context,
  rider: RiderOnRide,
  heldUntil: Date | null
): Promise<string[]> {
  const news = await newsOf(transaction, rider);
  if (!news) return [];
  const { alertId, active } = news;
  const riderIds = await ridersToTell(transaction, news);
  if (active) await addRecipients(transaction, alertId, riderIds);
  await notifyRidersOfSos(transaction, riderIds, noticeOf(news), heldUntil);
  await notifyContacts(transaction, news.contactIds, noticeOf(news));
  return riderIds;
}

/** Call it just before the rider loses their place on these rides. */
export async function notifyOfLeavingInSos(
  transaction: Context,
  rideIds: string[],
  userId: string
): Promise<void> {
  for (const { id, rideId } of await openAlerts(transaction, userId)) {
    const news = await newsOf(transaction, { rideId, userId });
    if (!news || news.offRide || !rideIds.includes(rideId)) continue;
    await notifyRidersOfSos(transaction, await recipientIds(transaction, id), {
      ...noticeOf(news),
      kind: 'sosOffRide',
    });
  }
}

/** Tells open apps. A press that changed nothing has no riders to tell. */
export async function announceSos(
  context: Context,
  riderIds: string[],
  sos: RiderOnRide & { active: boolean }
): Promise<void> {
  await Promise.all([
    sendFrame(context, riderIds, { type: 'sos', ...sos }),
    context.bus.publish({ kind: 'rideChanged', rideId: sos.rideId }),
    announceChange(context, [...riderIds, sos.userId], 'rides', 'sos'),
  ]);
}

/** A contact saved with no signal can reach the server just after the SOS. */
export async function tellNewContacts(
  context: Context,
  userId: string
): Promise<void> {
  for (const { id, rideId } of await openAlerts(context, userId)) {
    await inTransaction(context, async transaction => {
      const newIds = await prepareLinks(transaction, id, userId);
      const news = await newsOf(transaction, { rideId, userId });
      if (news) await notifyContacts(transaction, newIds, noticeOf(news));
    });
  }
}
