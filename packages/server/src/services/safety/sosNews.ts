// Tells the ride and the emergency contacts that an SOS began or ended.

import { randomUUID } from 'node:crypto';
import type { Language, SosLink } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { translator } from '../../i18n';
import { announceChange, sendFrame } from '../announce';
import { notify } from '../notifications/notify';
import { blockedEitherWay } from './blocks';
import { openAlerts, updateAlert, type RiderOnRide } from './sosAlerts';
import { linksOf, prepareLinks } from './sosLinks';

interface News extends RiderOnRide {
  alertId: string;
  active: boolean;
  announced: boolean;
  isOffRide: boolean;
  alertedIds: string[];
  riderName: string;
  rideTitle: string;
  language: Language;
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
      'announced',
      'displayName as riderName',
      'title as rideTitle',
      'language',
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

async function tellOpenApps(
  context: Context,
  { rideId, userId, active }: News,
  riderIds: string[]
): Promise<void> {
  const everyone = [...riderIds, userId];
  await Promise.all([
    sendFrame(context, everyone, { type: 'sos', rideId, userId, active }),
    context.bus.publish({ kind: 'rideChanged', rideId }),
    announceChange(context, everyone, 'rides', 'sos'),
  ]);
}

/** In the rider's language, which is the best guess at their contacts'. */
async function pushToContacts(
  context: Context,
  news: News,
  links: SosLink[]
): Promise<void> {
  const t = translator(news.language);
  const kind = news.active ? 'sos' : 'sosCleared';
  const name = news.riderName || t('sosPage.unnamed');
  await Promise.all(
    links.map(link =>
      context.push.send(link.contactId, {
        id: randomUUID(),
        kind,
        title: t(`sosPage.title.${kind}`, { name }),
        body: t(`sosPage.push.${kind}`),
        link: link.url,
      })
    )
  );
}

/**
 * No way of telling waits for another, or is stopped by its failure. News
 * counts as told only when all of them worked, so a repeated press tries again.
 */
export async function tellEveryone(
  context: Context,
  rider: RiderOnRide
): Promise<void> {
  const news = await newsOf(context, rider);
  if (!news || news.announced) return;
  const { alertId, active, rideId, rideTitle, riderName } = news;
  const riderIds = await ridersToTell(context, news);
  const kind = active ? 'sos' : 'sosCleared';

  const frames = tellOpenApps(context, news, riderIds);
  // A failed push must not keep the links from the rider's own text message.
  const pushes = Promise.allSettled([
    linksOf(context, alertId).then(links =>
      pushToContacts(context, news, links)
    ),
    notify(context, riderIds, {
      kind,
      rideId,
      rideTitle,
      riderId: rider.userId,
      riderName,
    }),
  ]);
  const [outcomes] = await Promise.all([
    pushes,
    frames,
    active && updateAlert(context, alertId, { alertedIds: riderIds }),
  ]);

  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) context.log.error({ err: failure.reason }, 'An SOS push failed');
  else await updateAlert(context, alertId, { announced: true });
}

/** A contact saved with no signal can reach the server just after the SOS. */
export async function tellNewContacts(
  context: Context,
  userId: string
): Promise<void> {
  for (const { id, rideId } of await openAlerts(context, userId)) {
    const newIds = await prepareLinks(context, id, userId);
    const news = await newsOf(context, { rideId, userId });
    if (!news) continue;
    const links = await linksOf(context, id);
    await pushToContacts(
      context,
      news,
      links.filter(({ contactId }) => newIds.includes(contactId))
    ).catch(err => context.log.error({ err }, 'An SOS push failed'));
  }
}
