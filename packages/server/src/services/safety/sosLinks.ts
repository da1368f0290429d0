// The links that emergency contacts get. A contact keeps one for the whole
// ride, so that an old link never says "OK" during a second SOS.

import { webLink, type SosLink } from '@softpedal/shared';
import type { BaseContext, Context } from '../../context';
import { inTransaction } from '../../db/database';
import { newLinkToken } from '../../helpers/secrets';

export function sosLinkUrl({ settings }: BaseContext, token: string): string {
  return webLink(settings.PUBLIC_URL, 'sos', token);
}

/** Makes a link for each contact who is to be alerted and has none. Gives their ids. */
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
    const made = await db
      .insertInto('sosLinks')
      .values(
        contacts.map(contact => ({
          ...contact,
          alertId,
          token: newLinkToken(),
        }))
      )
      .onConflict(conflict => conflict.doNothing())
      .returning('contactId')
      .execute();
    return made.map(({ contactId }) => contactId);
  });
}

/** Having seen an earlier SOS is not having seen this one. */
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

export async function linksOf(
  context: Context,
  alertId: string
): Promise<SosLink[]> {
  const links = await context.db
    .selectFrom('sosLinks')
    .innerJoin('contacts', 'contacts.id', 'contactId')
    .select(['contactId', 'name', 'phone', 'token', 'openedAt'])
    .where('alertId', '=', alertId)
    .orderBy('contacts.createdAt')
    .execute();
  return links.map(({ token, openedAt, ...contact }) => ({
    ...contact,
    url: sosLinkUrl(context, token),
    openedAt: openedAt?.toISOString() ?? null,
  }));
}
