import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newRider, signIn } from '../../../../dev/testing/riders';
import { addContact, addZone } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const ZONE = { name: 'Home', lat: 50, lng: 8, radiusM: 300 };
const CONTACT = { name: 'Sam', phone: '+44 7700 900123', notifyOnSos: false };

describe.each([
  { path: '/zones', fields: ZONE, most: 5, code: 'zone_limit' },
  { path: '/contacts', fields: CONTACT, most: 10, code: 'contact_limit' },
])('$path', ({ path, fields, most, code }) => {
  const add = (rider, id = randomUUID()) =>
    rider.api.post(path).send({ id, ...fields });
  const addAtOnce = (rider, length) =>
    Promise.all(Array.from({ length }, () => add(rider)));
  const list = async rider => (await rider.api.get(path)).body.items;

  test('a record is there on a new phone', async () => {
    const rider = await newRider(server);
    const { body } = await add(rider).expect(201);
    expect(await list(await signIn(server, rider.email))).toEqual([
      { ...fields, id: body.id, userId: rider.id },
    ]);
  });

  test('the limit holds when saves race', async () => {
    const rider = await newRider(server);
    const answers = await addAtOnce(rider, most + 2);
    const refusals = answers.flatMap(({ body }) => body.error?.code ?? []);
    expect(refusals).toEqual([code, code]);
    expect(await list(rider)).toHaveLength(most);
  });

  test('a repeat is harmless, even at the limit', async () => {
    const rider = await newRider(server);
    const [{ body }] = await addAtOnce(rider, most);
    await add(rider, body.id).expect(201, body);
  });

  test('deleting twice is harmless', async () => {
    const rider = await newRider(server);
    const { body } = await add(rider);
    await rider.api.delete(`${path}/${body.id}`).expect(204);
    await rider.api.delete(`${path}/${body.id}`).expect(204);
    expect(await list(rider)).toEqual([]);
  });

  test('a stranger can neither read, replace nor delete a record', async () => {
    const rider = await newRider(server);
    const stranger = await newRider(server);
    const { body } = await add(rider);
    await add(stranger, body.id).expect(409);
    await stranger.api.delete(`${path}/${body.id}`).expect(404);
    expect(await list(stranger)).toEqual([]);
    expect(await list(rider)).toEqual([body]);
  });
});

test('a zone with no radius gets 200 m', async () => {
  const zone = await addZone(await newRider(server), ZONE);
  expect(zone.radiusM).toBe(200);
});

test.each([99, 1001])('a radius of %i m is refused', async radiusM => {
  const rider = await newRider(server);
  const zone = { ...ZONE, id: randomUUID(), radiusM };
  await rider.api.post('/zones').send(zone).expect(400);
});

test('a contact with too few digits is refused, naming the field', async () => {
  const rider = await newRider(server);
  const contact = { ...CONTACT, id: randomUUID(), phone: '123 456' };
  const { body } = await rider.api.post('/contacts').send(contact).expect(400);
  expect(body.error.details).toEqual({ field: 'phone' });
});

test('changing one field of a contact keeps the others', async () => {
  const rider = await newRider(server);
  const contact = await addContact(rider, CONTACT);
  await rider.api
    .patch(`/contacts/${contact.id}`)
    .send({ name: 'Samira' })
    .expect(200, { ...contact, name: 'Samira' });
});

test('a stranger cannot change a contact', async () => {
  const contact = await addContact(await newRider(server));
  const stranger = await newRider(server);
  await stranger.api.patch(`/contacts/${contact.id}`).send(CONTACT).expect(404);
});
