import { DEFAULT_ALERTS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { newPhoto, newVoiceNote } from '../../../../dev/testing/media';
import { newRider, signIn, visitor } from '../../../../dev/testing/riders';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
let rider;

beforeEach(async () => {
  rider = await newRider(server);
});

const changeMe = changes => rider.api.patch('/me').send(changes);
const changeSettings = changes => rider.api.patch('/me/settings').send(changes);

test.each([
  [
    '/me',
    { displayName: 'Zoë 🚲', units: 'mi', language: 'nl', weeklyGoalKm: 80.5 },
  ],
  [
    '/me/settings',
    { style: 'dark', voice: 'alerts', shareDefault: 'followers' },
  ],
])('a change to %s is there on the next phone', async (path, changes) => {
  await rider.api.patch(path).send(changes).expect(200);
  const { api } = await signIn(server, rider.email);
  expect((await api.get(path)).body).toMatchObject(changes);
});

test('switching one alert leaves the others as they were', async () => {
  await changeSettings({ alerts: { messages: false } });
  const { body } = await changeSettings({ alerts: { crewStarting: false } });
  expect(body.alerts).toEqual({
    ...DEFAULT_ALERTS,
    messages: false,
    crewStarting: false,
  });
});

test("a rider's other phone hears of a change", async () => {
  const other = await connect(server, await signIn(server, rider.email));
  await changeSettings({ style: 'dark' });
  expect((await other.waitFor('changed')).topics).toEqual(['account']);
});

test("fields that are not the rider's to set are ignored", async () => {
  const before = await rider.api.get('/me');
  await changeMe({
    tier: 'plus',
    email: 'other@example.org',
    storageUsedBytes: -1,
  }).expect(200, before.body);
});

test('naming another rider changes nothing of theirs', async () => {
  const other = await newRider(server);
  await changeSettings({ userId: other.id, shareDefault: 'none' });
  expect((await other.api.get('/me/settings')).body.shareDefault).toBe(
    'everyone'
  );
});

test.each([
  ['displayName', '   '],
  ['displayName', 'Maya\0'],
  ['timeZone', 'Mars/Olympus'],
  ['weeklyGoalKm', -1],
])('a %s of %j is refused, naming the field', async (field, value) => {
  const { body } = await changeMe({ [field]: value }).expect(400);
  expect(body.error.details).toEqual({ field });
});

test("someone else's photo cannot be a profile photo", async () => {
  const { id } = await newPhoto(await newRider(server));
  await changeMe({ photoId: id }).expect(404);
});

test('a voice note cannot be a profile photo', async () => {
  await changeMe({ photoId: (await newVoiceNote(rider)).id }).expect(404);
});

test('deleting the profile photo leaves the profile without one', async () => {
  const { body } = await changeMe({ photoId: (await newPhoto(rider)).id });
  await rider.api.delete(body.photoUrl).expect(204);
  expect((await rider.api.get('/me')).body.photoUrl).toBeNull();
});

test.each([
  ['get', '/me'],
  ['delete', '/me'],
  ['get', '/me/export'],
  ['post', '/media'],
  ['post', '/support'],
  ['post', '/auth/passkey/register'],
])('%s %s needs sign-in', async (method, path) => {
  const request = visitor(server)[method](path);
  await request.expect(401);
});
