// The links that emergency contacts get: one each, and one that they share for a
// text message to them all. A link lasts the whole ride, so that an old one never
// says "OK" during a second SOS.

import {
  webLink,
  type ContactLink,
  type EmergencyContact,
  type SosLink,
} from '@softpedal/shared';
import type { BaseContext, Context } from '../../context';
import { inTransaction } from '../../db/database';
import { newLinkToken } from '../../helpers/secrets';

export function sosLinkUrl({ settings }: BaseContext, token: string): string {
  return webLink(settings.PUBLIC_URL, 'sos', token);
}

/** Makes the links that are missing. Gives the contacts who had none. */
export function prepareLinks(
  context: Context,
  alertId: string,
  userId: string
): Promise<string[]> {
  return inTransaction(context, async ({ db }) => {
    const contacts = await db
      .selectFrom('contacts')
      .select('id as contactId')
      .where('userId', '=', userId)
      .where('notifyOnSos', '=', true)
      .orderBy('id')
      // A contact deleted at this moment must not make the SOS fail.
      .forKeyShare()
      .execute();
    if (contacts.length === 0) return [];
    const holders =
      contacts.length > 1 ? [...contacts, { contactId: null }] : contacts;
    const made = await db
      .insertInto('sosLinks')
      .values(
        holders.map(holder => ({
          ...holder,
          alertId,
          token: newLinkToken(),
        }))
      )
      .onConflict(conflict => conflict.doNothing())
      .returning('contactId')
      .execute();
    return made.flatMap(({ contactId }) => contactId ?? []);
  });
}

export async function resetLinks(
  { db }: Context,
  alertId: string
): Promise<void> {
  await db
    .updateTable('sosLinks')
    .set({ openedAt: null })
    .where('alertId', '=', alertId)
    .execute();
}

/** Their own, and the shared ones, which they may have been sent too. */
export async function endLinksOf(
  { db }: Context,
  { id, userId }: EmergencyContact
): Promise<void> {
  const alertIds = db
    .selectFrom('sosAlerts')
    .select('id')
    .where('userId', '=', userId);
  await db
    .deleteFrom('sosLinks')
    .where('alertId', 'in', alertIds)
    .where(eb => eb('contactId', '=', id).or('contactId', 'is', null))
    .execute();
}

function toLink(
  context: Context,
  { token, openedAt }: { token: string; openedAt: Date | null }
): SosLink {
  return {
    url: sosLinkUrl(context, token),
    openedAt: openedAt?.toISOString() ?? null,
  };
}

export async function sharedLinkOf(
  context: Context,
  alertId: string
): Promise<SosLink | null> {
  const link = await context.db
    .selectFrom('sosLinks')
    .select(['token', 'openedAt'])
    .where('alertId', '=', alertId)
    .where('contactId', 'is', null)
    .executeTakeFirst();
  return link ? toLink(context, link) : null;
}

export async function contactLinksOf(
  context: Context,
  alertId: string
): Promise<ContactLink[]> {
  const links = await context.db
    .selectFrom('sosLinks')
    .innerJoin('contacts', 'contacts.id', 'contactId')
    .select(['contacts.id as contactId', 'name', 'phone', 'token', 'openedAt'])
    .where('alertId', '=', alertId)
    .orderBy('contacts.createdAt')
    .execute();
  return links.map(({ token, openedAt, ...contact }) => ({
    ...contact,
    ...toLink(context, { token, openedAt }),
  }));
}
