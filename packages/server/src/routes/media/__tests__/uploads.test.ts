import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, TIER_LIMITS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  newPhoto,
  storedFiles,
  upload,
  usedBytes,
  wavBytes,
} from '../../../../dev/testing/media';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const note = wavBytes(1);

const sendNote = (rider, fields = {}) =>
  upload(rider, note, { kind: 'voice', ...fields });

async function riderWithRoomForOneNote() {
  const rider = await newRider(server);
  const { id } = await newPhoto(rider);
  await server.context.db
    .updateTable('media')
    .set({ sizeBytes: TIER_LIMITS.free.storageBytes - note.length })
    .where('id', '=', id)
    .execute();
  return rider;
}

test('the same upload sent five times at once is stored and charged once', async () => {
  const rider = await newRider(server);
  const id = randomUUID();
  const before = await storedFiles(server);
  await Promise.all(
    Array.from({ length: 5 }, () => sendNote(rider, { id }).expect(201))
  );
  expect(await usedBytes(rider)).toBe(note.length);
  expect(await storedFiles(server)).toHaveLength(before.length + 1);
});

test('of five uploads racing for the last space, four get 402', async () => {
  const rider = await riderWithRoomForOneNote();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => sendNote(rider))
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    201, 402, 402, 402, 402,
  ]);
});

test('a refused upload leaves no file', async () => {
  const rider = await riderWithRoomForOneNote();
  await sendNote(rider);
  const before = await storedFiles(server);
  await sendNote(rider).expect(402);
  expect(await storedFiles(server)).toEqual(before);
});

test('repeating the upload that filled the quota succeeds', async () => {
  const rider = await riderWithRoomForOneNote();
  const { body } = await sendNote(rider);
  await sendNote(rider, { id: body.id }).expect(201, body);
});

test('deleting frees space', async () => {
  const rider = await riderWithRoomForOneNote();
  const { body } = await sendNote(rider);
  await rider.api.delete(`/media/${body.id}`).expect(204);
  await sendNote(rider).expect(201);
});

test('deleting a photo removes its files', async () => {
  const rider = await newRider(server);
  const before = await storedFiles(server);
  await rider.api.delete(`/media/${(await newPhoto(rider)).id}`);
  expect(await storedFiles(server)).toEqual(before);
});

test('the owner must be the caller', async () => {
  const other = await newRider(server);
  await sendNote(await newRider(server), { ownerId: other.id }).expect(403);
});

test("the id of someone else's upload is taken", async () => {
  const { id } = await newPhoto(await newRider(server));
  await sendNote(await newRider(server), { id }).expect(409);
});

test('a photo of a ride that the server does not have is kept under that ride', async () => {
  const rider = await newRider(server);
  const rideId = randomUUID();
  await newPhoto(rider);
  const photo = await newPhoto(rider, { rideId });
  const { body } = await rider.api.get('/media').query({ rideId });
  expect(body.items).toEqual([photo]);
});

test('a photo for a group that the rider is not in is kept without it', async () => {
  const photo = await newPhoto(await newRider(server), {
    groupId: randomUUID(),
  });
  expect(photo.groupId).toBeNull();
});

test('the pages of the list hold each upload once', async () => {
  const rider = await newRider(server);
  const ids = Array.from({ length: PAGE_SIZE + 2 }, () => randomUUID());
  await Promise.all(ids.map(id => sendNote(rider, { id })));
  const first = await rider.api.get('/media');
  const second = await rider.api
    .get('/media')
    .query({ cursor: first.body.nextCursor });
  const listed = [...first.body.items, ...second.body.items];
  expect(listed.map(({ id }) => id).sort()).toEqual(ids.sort());
});

test.each([
  ['JSON', 'application/json', '{}'],
  ['a form with no boundary', 'multipart/form-data', 'x'],
  ['a form that breaks off', 'multipart/form-data; boundary=b', '--b\r\nCont'],
])('%s gets 400', async (_name, type, body) => {
  const { api } = await newRider(server);
  await api.post('/media').set('Content-Type', type).send(body).expect(400);
});
