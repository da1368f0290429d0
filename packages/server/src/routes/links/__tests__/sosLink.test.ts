import { HOUR_MS, MINUTE_MS } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { newRider, visitor } from '../../../../dev/testing/riders';
import {
  press,
  removeFromRide,
  rideUnderway,
  uploadSamples,
} from '../../../../dev/testing/rides';
import {
  addContact,
  addZone,
  clearSos,
  pathOf,
  raiseSos,
  shareWith,
} from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { skipTimeForTest } from '../../../../dev/testing/time';

const server = await startTestServer();
const HERE = { lat: 50.12345, lng: 8.54321 };
const FURTHER = { lat: 50.12545, lng: 8.54321 };

let maya, tom, sam, ride, path;
beforeEach(async () => {
  maya = await newRider(server, 'Maya');
  tom = await newRider(server, 'Tom');
  sam = await addContact(maya);
  ride = await rideUnderway(tom, maya);
  await uploadSamples(maya, ride, [{ ...HERE, t: Date.now() - 20_000 }]);
  path = pathOf((await raiseSos(maya, ride.id)).links[0]);
});

const open = (ending = '') => visitor(server).get(path + ending);
const view = async () => (await open('/live').expect(200)).body;
const clear = () => clearSos(maya, ride.id);
const openedAt = async () =>
  (await maya.api.get(`/rides/${ride.id}/sos`)).body.links[0].openedAt;

test('the link shows that rider alone, whatever their default', async () => {
  await shareWith(maya, 'none');
  expect(await view()).toEqual({
    riderName: 'Maya',
    alertedAt: expect.any(String),
    status: 'located',
    position: { ...HERE, address: null, ageMs: expect.any(Number) },
  });
});

test.each([
  ['paused', () => press(maya, ride, 'pause')],
  ['been removed', () => removeFromRide(tom, ride, maya)],
])('the link follows a rider who has %s', async (_, change) => {
  await change();
  const sample = { ...FURTHER, t: Date.now() };
  const socket = await connect(server, maya);
  socket.send({ type: 'location', rideId: ride.id, sample });
  await expect
    .poll(view, { timeout: 15_000 })
    .toMatchObject({ position: FURTHER });
});

test('the page says when its position is old', async () => {
  skipTimeForTest(server, 3 * HOUR_MS);
  const { text } = await open();
  expect(text).toContain('50.12345, 8.54321');
  expect(text).toContain('Last known position, from 3 hours ago');
});

test('inside a zone the position is hidden, not left at its edge', async () => {
  await addZone(maya, FURTHER, 100);
  await uploadSamples(maya, ride, [{ ...FURTHER, t: Date.now() }]);
  expect(await view()).toMatchObject({ status: 'hidden', position: null });
  expect((await open()).text).not.toContain('8.543');
});

test('positions stop when the rider finishes', async () => {
  await press(maya, ride, 'finish');
  expect(await view()).toMatchObject({ status: 'finished', position: null });
});

test('positions stop when the rider is OK', async () => {
  await clear();
  expect(await view()).toMatchObject({ status: 'cleared', position: null });
});

test('a link preview does not count as opened', async () => {
  await open().expect(200);
  expect(await openedAt()).toBeNull();
});

test.each(['?refresh', '/live'])('%s counts as opened', async ending => {
  await open(ending).expect(200);
  expect(await openedAt()).toEqual(expect.any(String));
});

test('a second SOS wakes the same link, as not yet opened', async () => {
  await view();
  await clear();
  await raiseSos(maya, ride.id);
  expect(await openedAt()).toBeNull();
  expect((await view()).status).toBe('located');
});

test('the link expires 24 hours after the ride', async () => {
  await press(maya, ride, 'finish');
  await press(tom, ride, 'finish');
  skipTimeForTest(server, 24 * HOUR_MS - 5 * MINUTE_MS);
  await open().expect(200);
  skipTimeForTest(server, 6 * MINUTE_MS);
  await open().expect(410, /has expired/);
  await open('/live').expect(410);
});

test('the link lasts while anyone is still out', async () => {
  await press(maya, ride, 'finish');
  skipTimeForTest(server, 30 * HOUR_MS);
  await open().expect(200);
});

test('deleting a contact ends their link', async () => {
  await maya.api.delete(`/contacts/${sam.id}`);
  await open().expect(404);
});

describe('the link that contacts share', () => {
  const sharedLink = async () =>
    (await maya.api.get(`/rides/${ride.id}/sos`)).body.sharedLink;

  beforeEach(async () => {
    for (const name of ['Ali', 'Kim']) await addContact(maya, { name });
    path = pathOf(await sharedLink());
  });

  test('counts as opened, but by no contact in particular', async () => {
    await view();
    expect((await sharedLink()).openedAt).toEqual(expect.any(String));
    expect(await openedAt()).toBeNull();
  });

  test.each([
    ['deleted', url => maya.api.delete(url)],
    ['switched off', url => maya.api.patch(url).send({ notifyOnSos: false })],
    [
      'given a new number',
      url => maya.api.patch(url).send({ phone: '07700 900999' }),
    ],
  ])('gives way to a new one when one of them is %s', async (_, change) => {
    await change(`/contacts/${sam.id}`);
    await open().expect(404);
    await visitor(server)
      .get(pathOf(await sharedLink()))
      .expect(200);
  });

  test('outlives a contact who was never sent it', async () => {
    const { id } = await addContact(maya, { notifyOnSos: false });
    await maya.api.delete(`/contacts/${id}`);
    await open().expect(200);
  });
});

test('new spacing in a number keeps its link', async () => {
  await maya.api.patch(`/contacts/${sam.id}`).send({ phone: '07700-900-123' });
  await open().expect(200);
});

test('a new number ends its link', async () => {
  await maya.api.patch(`/contacts/${sam.id}`).send({ phone: '07700 900999' });
  await open().expect(404);
});

test.each(['0', '%00'])(
  'a link with "%s" added shows nothing',
  async ending => {
    await open(ending).expect(404, /does not work/);
  }
);

test('the page names no outside host', async () => {
  expect((await open().expect(200)).text).not.toMatch(/https?:/);
});

test('the page is never cached', async () => {
  await open().expect('Cache-Control', 'no-store');
});

test('a name full of HTML shows as text', async () => {
  await maya.api.patch('/me').send({ displayName: '<img src=x>' });
  const { text } = await open();
  expect(text).toContain('&lt;img src=x&gt; needs help');
  expect(text).not.toContain('<img');
});
