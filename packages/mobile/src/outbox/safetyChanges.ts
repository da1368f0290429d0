// Changes to zones and emergency contacts. They hold on the phone at once and
// upload when they can.

import type { NewContact, NewZone } from '@softpedal/shared';
import type { NewEntry } from '../store/outbox';
import type { Outbox } from './startOutbox';

type Subject = Pick<NewEntry, 'kind' | 'refreshes' | 'changesPrivacy'>;

const ZONE: Subject = {
  kind: 'zone',
  refreshes: ['zones'],
  changesPrivacy: true,
};
const CONTACT: Subject = { kind: 'contact', refreshes: ['contacts', 'sos'] };

export function addZone(outbox: Outbox, body: NewZone): Promise<void> {
  return outbox.add({ ...ZONE, method: 'POST', url: '/zones', body });
}

export function removeZone(outbox: Outbox, id: string): Promise<void> {
  return outbox.add({ ...ZONE, method: 'DELETE', url: `/zones/${id}` });
}

export function addContact(outbox: Outbox, body: NewContact): Promise<void> {
  return outbox.add({ ...CONTACT, method: 'POST', url: '/contacts', body });
}

export function changeContact(
  outbox: Outbox,
  { id, ...body }: NewContact
): Promise<void> {
  return outbox.add({
    ...CONTACT,
    method: 'PATCH',
    url: `/contacts/${id}`,
    body,
  });
}

export function removeContact(outbox: Outbox, id: string): Promise<void> {
  return outbox.add({ ...CONTACT, method: 'DELETE', url: `/contacts/${id}` });
}
