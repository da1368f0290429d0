// Delivers one queued notice. A second try carries the same id as the first,
// so no phone shows it twice.

import type { PushPayload } from '@softpedal/shared';
import type { Selectable } from 'kysely';
import type { BaseContext } from '../../../context';
import type { Tables } from '../../../db/tables';
import { translator } from '../../../i18n';
import { sosLinkUrl } from '../../sos/sosLinks';
import type { PushGateway } from '../pushGateway';
import { recipientsByLanguage } from './recipients';
import { keepWaiting } from '../waiting';
import { withoutTitle, wordNotice } from './wording';

export type QueuedNotice = Selectable<Tables['queuedNotices']>;

export interface DeliveryContext extends BaseContext {
  push: PushGateway;
}

async function deliverToRiders(
  context: DeliveryContext,
  queued: QueuedNotice
): Promise<void> {
  const { id, notice, recipientIds } = queued;
  const readers = await recipientsByLanguage(context, recipientIds, notice);
  await Promise.all(
    readers.map(async ({ language, hidesTitle, userIds }) => {
      const t = translator(language);
      const payload: PushPayload = {
        id,
        kind: notice.kind,
        riderId: notice.riderId,
        ...wordNotice(hidesTitle ? withoutTitle(notice, t) : notice, t),
      };
      await keepWaiting(context, userIds, payload, queued);
      await Promise.all(
        userIds.map(userId => context.push.send(userId, payload))
      );
    })
  );
}

/** In the rider's language, which is the best guess at their contacts'. */
async function deliverToContacts(
  context: DeliveryContext,
  { id, notice, recipientIds }: QueuedNotice
): Promise<void> {
  if (notice.kind !== 'sos' && notice.kind !== 'sosCleared') return;
  const { kind, rideId, riderId, riderName } = notice;
  const links = await context.db
    .selectFrom('sosLinks')
    .innerJoin('sosAlerts', 'sosAlerts.id', 'sosLinks.alertId')
    .innerJoin('contacts', 'contacts.id', 'sosLinks.contactId')
    .innerJoin('users', 'users.id', 'sosAlerts.userId')
    .select(['contacts.id as contactId', 'token', 'language'])
    .where('sosAlerts.rideId', '=', rideId)
    .where('sosAlerts.userId', '=', riderId)
    .where('contacts.id', 'in', recipientIds)
    .execute();
  await Promise.all(
    links.map(({ contactId, token, language }) => {
      const t = translator(language);
      const name = riderName || t('sosPage.unnamed');
      return context.push.send(contactId, {
        id,
        kind,
        title: t(`sosPage.title.${kind}`, { name }),
        body: t(`sosPage.push.${kind}`),
        link: sosLinkUrl(context, token),
      });
    })
  );
}

export function deliverNotice(
  context: DeliveryContext,
  queued: QueuedNotice
): Promise<void> {
  return queued.audience === 'riders'
    ? deliverToRiders(context, queued)
    : deliverToContacts(context, queued);
}
