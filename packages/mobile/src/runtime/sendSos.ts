// Sends an SOS or ends it, and opens the rider's own text message to their contacts.

import {
  dialledNumber,
  SECOND_MS,
  type NewContact,
  type Sos,
} from '@softpedal/shared';
import type { Fix } from '../device/location';
import { sosText } from '../helpers/safety/sosText';
import type { Client } from '../outbox/client';
import { queueAllClear, queueSos } from '../outbox/sosPresses';
import type { Core } from '../services/core';
import { selectUser } from '../store/account';
import { selectIsOffline } from '../store/connection';
import { selectFix } from '../store/riding/readings';
import { selectContacts, selectMySos } from '../store/safety/safety';
import { waitUntil } from './waitUntil';

/** How long the text message waits for its links, or for a first fix. */
export const TEXT_WAIT_MS = 5 * SECOND_MS;

async function latestFix({ device, store }: Core): Promise<Fix | null> {
  const recorded = selectFix(store.getState());
  if (recorded) return recorded;
  return Promise.race([
    device.location.current().catch(device.log.errorIn('find the position')),
    new Promise<null>(resolve =>
      device.clock.after(TEXT_WAIT_MS, () => resolve(null))
    ),
  ]);
}

/** Ends early once the SOS has arrived or been cleared, or with no signal. */
function waitForLinks(core: Core): Promise<void> {
  return waitUntil(
    core,
    TEXT_WAIT_MS,
    state => selectMySos(state)?.receipt !== null || selectIsOffline(state)
  );
}

function numbersOf(contacts: NewContact[]): string[] {
  return contacts.map(({ phone }) => dialledNumber(phone));
}

export function contactsToAlert(contacts: NewContact[] | null): NewContact[] {
  return contacts?.filter(contact => contact.notifyOnSos) ?? [];
}

/** Several contacts get the shared link, and never each other's own. */
function urlFor(
  { links, sharedLink }: Sos,
  contacts: NewContact[]
): string | undefined {
  const theirs = links.filter(link =>
    contacts.some(({ id }) => id === link.contactId)
  );
  if (contacts.length === 1) return theirs[0]?.url;
  // With a contact's removal still on its way, the shared link is about to end.
  return theirs.length === links.length ? sharedLink?.url : undefined;
}

/** It holds the position even inside a zone: the rider reads it before sending. */
export async function textContacts(
  core: Core,
  contacts: NewContact[]
): Promise<void> {
  const fix = await latestFix(core);
  const state = core.store.getState();
  const receipt = selectMySos(state)?.receipt;
  await core.device.links.composeText(
    numbersOf(contacts),
    sosText(core.i18n.t, {
      riderName: selectUser(state)?.displayName ?? '',
      position: fix && { ...fix, time: core.selectFormat(state).time(fix.t) },
      url: receipt ? urlFor(receipt, contacts) : undefined,
    })
  );
}

export async function sendSos(client: Client, rideId: string): Promise<void> {
  // A full disk must not stop the text message.
  await Promise.all([
    queueSos(client, rideId).catch(client.device.log.errorIn('save an SOS')),
    waitForLinks(client),
  ]);
  const state = client.store.getState();
  const contacts = contactsToAlert(selectContacts(state));
  if (selectMySos(state) && contacts.length > 0)
    await textContacts(client, contacts);
}

/** A contact who was texted coordinates alone has no link to learn it from. */
export async function sendAllClear(client: Client): Promise<void> {
  await queueAllClear(client);
  const state = client.store.getState();
  const contacts = contactsToAlert(selectContacts(state));
  if (contacts.length === 0) return;
  await client.device.links.composeText(
    numbersOf(contacts),
    client.i18n.t('safety.text.allClear', {
      name: selectUser(state)?.displayName,
    })
  );
}
