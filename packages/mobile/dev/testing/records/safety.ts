// Zones, contacts and riders, and a fake server that keeps them and an SOS.

import {
  asSinglePage,
  type NewContact,
  type NewZone,
  type OpenSos,
  type RiderProfile,
} from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { FakeServer } from '../fakeServer';
import { NOW, SERVER_URL } from '../testPhone';
import { recordingServer } from './recording';

export function sampleZone(fields: Partial<NewZone> = {}): NewZone {
  return { id: uuid(), name: 'Home', lat: 50, lng: 8, radiusM: 200, ...fields };
}

export function sampleContact(fields: Partial<NewContact> = {}): NewContact {
  return {
    id: uuid(),
    name: 'Sam',
    phone: '07700 900123',
    notifyOnSos: true,
    ...fields,
  };
}

export function sampleProfile(
  fields: Partial<RiderProfile> = {}
): RiderProfile {
  return {
    id: uuid(),
    displayName: 'Tom Baker',
    photoUrl: null,
    myFollow: null,
    theirFollow: null,
    scope: null,
    blocked: false,
    ...fields,
  };
}

interface Stored {
  zones: NewZone[];
  contacts: NewContact[];
  sos: OpenSos[];
}

function keepList(
  server: FakeServer,
  path: string,
  first: { id: string }[]
): void {
  let items = first;
  server.on(`GET ${path}`, () => asSinglePage(items));
  server.on(`POST ${path}`, ({ body }) => {
    items = [...items, body as { id: string }];
    return body;
  });
  server.on(new RegExp(`^PATCH ${path}/`), ({ route, body }) => {
    items = items.map(item =>
      route.endsWith(item.id) ? { ...item, ...(body as object) } : item
    );
    return items.find(({ id }) => route.endsWith(id));
  });
  server.on(new RegExp(`^DELETE ${path}/`), ({ route }) => {
    items = items.filter(({ id }) => !route.endsWith(id));
  });
}

/** Each contact's link ends in their name. */
export function sampleSos(
  rideId: string,
  contacts: NewContact[] = []
): OpenSos {
  const alerted = contacts.filter(contact => contact.notifyOnSos);
  const sharedLink = { url: `${SERVER_URL}/sos/shared`, openedAt: null };
  return {
    rideId,
    active: true,
    alertedAt: new Date(NOW).toISOString(),
    alertedCount: 2,
    unreachedCount: 0,
    offRide: false,
    sharedLink: alerted.length > 1 ? sharedLink : null,
    links: alerted.map(({ id, name, phone }) => ({
      contactId: id,
      name,
      phone,
      url: `${SERVER_URL}/sos/${name}`,
      openedAt: null,
    })),
  };
}

export function safetyServer({
  zones = [],
  contacts = [],
  sos = [],
}: Partial<Stored> = {}): FakeServer {
  const server = recordingServer();
  let open = sos;
  keepList(server, '/zones', zones);
  keepList(server, '/contacts', contacts);
  server.on('GET /me/sos', () => asSinglePage(open));
  server.on(/^POST \/rides\/.+\/sos/, ({ route }) => {
    const [, , rideId = ''] = route.split('/');
    const answer = {
      ...sampleSos(rideId, contacts),
      active: route.endsWith('/sos'),
    };
    open = open.filter(other => other.rideId !== rideId);
    if (answer.active) open.push(answer);
    return answer;
  });
  return server;
}
