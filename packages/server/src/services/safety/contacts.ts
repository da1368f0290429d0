// A rider's emergency contacts.

import {
  dialledNumber,
  LIMITS,
  type ContactChanges,
  type EmergencyContact,
  type NewContact,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { addToList, removeFromList, type LimitedList } from './limitedLists';
import { endLinksOf } from '../sos/sosLinks';
import { tellNewContacts } from '../sos/sosNews';

const CONTACTS: LimitedList = {
  table: 'contacts',
  most: LIMITS.contacts,
  whenFull: { code: 'contact_limit', message: 'Maximum ten contacts' },
};

const FIELDS = ['id', 'userId', 'name', 'phone', 'notifyOnSos'] as const;

export function listContacts(
  { db }: Context,
  userId: string
): Promise<EmergencyContact[]> {
  return db
    .selectFrom('contacts')
    .select(FIELDS)
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

function getContact(
  { db }: Context,
  userId: string,
  contactId: string
): Promise<EmergencyContact> {
  return db
    .selectFrom('contacts')
    .select(FIELDS)
    .where('id', '=', contactId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('contact'));
}

export async function addContact(
  context: Context,
  userId: string,
  contact: NewContact
): Promise<EmergencyContact> {
  await addToList(context, CONTACTS, { ...contact, userId });
  await tellNewContacts(context, userId);
  await announceChange(context, [userId], 'contacts', 'sos');
  return getContact(context, userId, contact.id);
}

/** Switching a contact off, or to another number, ends the links they hold. */
export async function changeContact(
  context: Context,
  userId: string,
  contactId: string,
  changes: ContactChanges
): Promise<EmergencyContact> {
  const before = await getContact(context, userId, contactId);
  if (Object.keys(changes).length === 0) return before;

  const after = await inTransaction(context, async transaction => {
    const contact = await transaction.db
      .updateTable('contacts')
      .set(changes)
      .where('id', '=', contactId)
      .returning(FIELDS)
      .executeTakeFirstOrThrow(() => notFound('contact'));
    const hasMoved =
      dialledNumber(contact.phone) !== dialledNumber(before.phone);
    if (before.notifyOnSos && (hasMoved || !contact.notifyOnSos)) {
      await endLinksOf(transaction, contact);
    }
    return contact;
  });
  await tellNewContacts(context, userId);
  await announceChange(context, [userId], 'contacts', 'sos');
  return after;
}

export async function removeContact(
  context: Context,
  userId: string,
  contactId: string
): Promise<void> {
  await inTransaction(context, async transaction => {
    const contacts = await listContacts(transaction, userId);
    const contact = contacts.find(({ id }) => id === contactId);
    await removeFromList(transaction, CONTACTS, userId, contactId);
    if (contact?.notifyOnSos) await endLinksOf(transaction, contact);
  });
  // Those who remain need a new link to share.
  await tellNewContacts(context, userId);
  await announceChange(context, [userId], 'contacts', 'sos');
}
