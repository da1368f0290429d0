// Tells the ride and the emergency contacts that an SOS began or ended.

import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { announceChange, sendFrame } from '../announce';
import type { SosNotice } from '../notifications/notices';
import { notify, notifyContacts } from '../notifications/notify';
import { blockedEitherWay } from './blocks';
import { openAlerts, updateAlert, type RiderOnRide } from './sosAlerts';
import { linksOf, prepareLinks } from './sosLinks';

interface News extends RiderOnRide {
  alertId: string;
  active: boolean;
  isOffRide: boolean;
  alertedIds: string[];
  riderName: string;
  rideTitle: string;
}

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
      sql<boolean>`rsvp in ('declined', 'removed')`.as('isOffRide'),
      'alertedIds',
      'displayName as riderName',
      'title as rideTitle',
    ])
    .where('sosAlerts.rideId', '=', rideId)
    .where('sosAlerts.userId', '=', userId)
    .executeTakeFirst();
}

/**
 * Those who are going, and those who were alerted and have left since. A rider
 * who is not on the ride reaches only their own contacts.
 */
async function ridersToTell({ db }: Context, news: News): Promise<string[]> {
  const others = await db
    .selectFrom('attendees')
    .select(['userId', 'rsvp'])
    .where('rideId', '=', news.rideId)
    .where('userId', '!=', news.userId)
    .where(({ not }) => not(blockedEitherWay(news.userId, sql.ref('userId'))))
    .execute();
  const alerted = new Set(news.alertedIds);
  return others
    .filter(
      ({ userId, rsvp }) =>
        alerted.has(userId) || (rsvp === 'going' && !news.isOffRide)
    )
    .map(({ userId }) => userId);
}

function noticeOf(news: News): SosNotice {
  const { active, rideId, rideTitle, userId, riderName } = news;
  const kind = active ? 'sos' : 'sosCleared';
  return { kind, rideId, rideTitle, riderId: userId, riderName };
}

/** Call it in the transaction that began or ended the SOS. */
export async function notifyOfSos(
  transaction: Context,
  rider: RiderOnRide
): Promise<void> {
  const news = await newsOf(transaction, rider);
  if (!news) return;
  const riderIds = await ridersToTell(transaction, news);
  const links = await linksOf(transaction, news.alertId);
  const contactIds = links.map(link => link.contactId);
  await notify(transaction, riderIds, noticeOf(news));
  await notifyContacts(transaction, contactIds, noticeOf(news));
  if (news.active) {
    await updateAlert(transaction, news.alertId, { alertedIds: riderIds });
  }
}

/** Tells open apps how the SOS stands now. */
export async function announceSos(
  context: Context,
  rider: RiderOnRide
): Promise<void> {
  const news = await newsOf(context, rider);
  if (!news) return;
  const { rideId, userId, active } = news;
  const everyone = [...(await ridersToTell(context, news)), userId];
  await Promise.all([
    sendFrame(context, everyone, { type: 'sos', rideId, userId, active }),
    context.bus.publish({ kind: 'rideChanged', rideId }),
    announceChange(context, everyone, 'rides', 'sos'),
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
