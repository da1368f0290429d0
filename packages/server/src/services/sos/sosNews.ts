// Tells the ride and the emergency contacts that an SOS began or ended.

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import type { Tables } from '../../db/tables';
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
}

type NewsTables = 'sosAlerts' | 'rides' | 'users' | 'attendees';

const linkedContactIds = sql<string[]>`array(
  select contact_id from sos_links
  where alert_id = sos_alerts.id and contact_id is not null
)`;

/** One row for each ride on which the rider has pressed SOS. */
function selectNews(
  { db }: Context,
  userId: string
): SelectQueryBuilder<Tables, NewsTables, News> {
  return db
    .selectFrom('sosAlerts')
    .innerJoin('rides', 'rides.id', 'sosAlerts.rideId')
    .innerJoin('users', 'users.id', 'sosAlerts.userId')
    .innerJoin('attendees', join =>
      join
        .onRef('attendees.rideId', '=', 'rides.id')
        .onRef('attendees.userId', '=', 'users.id')
    )
    .select([
      'sosAlerts.id as alertId',
      'sosAlerts.rideId',
      'sosAlerts.userId',
      'sosActive as active',
      isOffRide.as('offRide'),
      'displayName as riderName',
      'title as rideTitle',
    ])
    .where('sosAlerts.userId', '=', userId);
}

/** The end of an SOS also reaches those who were alerted and have left since. */
async function ridersToTell(
  context: Context,
  news: News & { fellowIds: string[] }
): Promise<string[]> {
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
  // One query, since an SOS waits a round of the event loop for each.
  const news = await selectNews(transaction, rider.userId)
    .select([
      fellowIdsOf(rider).as('fellowIds'),
      linkedContactIds.as('contactIds'),
    ])
    .where('rides.id', '=', rider.rideId)
    .executeTakeFirst();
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
  const open = await selectNews(transaction, userId)
    .where('sosActive', '=', true)
    .execute();
  for (const news of open) {
    if (news.offRide || !rideIds.includes(news.rideId)) continue;
    const alertedIds = await recipientIds(transaction, news.alertId);
    await notifyRidersOfSos(transaction, alertedIds, {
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
  for (const { id } of await openAlerts(context, userId)) {
    await inTransaction(context, async transaction => {
      const newIds = await prepareLinks(transaction, id, userId);
      if (newIds.length === 0) return;
      const news = await selectNews(transaction, userId)
        .where('sosAlerts.id', '=', id)
        .executeTakeFirst();
      if (news) await notifyContacts(transaction, newIds, noticeOf(news));
    });
  }
}
