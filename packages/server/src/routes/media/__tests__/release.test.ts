import { expect, test } from 'vitest';
import { channelsOf, postMessage } from '../../../../dev/testing/chat';
import { newGroup, newPost, riddenRide } from '../../../../dev/testing/groups';
import { newPhoto, usedBytes } from '../../../../dev/testing/media';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const wear = ({ api }, photo) =>
  api.patch('/me').send({ photoId: photo.id }).expect(200);

async function post(rider, photo) {
  return newPost(rider, await newGroup(rider), { mediaIds: [photo.id] });
}

test('a replaced profile photo no longer counts as storage', async () => {
  const rider = await newRider(server);
  await wear(rider, await newPhoto(rider));
  const next = await newPhoto(rider);
  await wear(rider, next);
  expect(await usedBytes(rider)).toBe(next.sizeBytes);
});

test('setting the same profile photo twice keeps it', async () => {
  const rider = await newRider(server);
  const photo = await newPhoto(rider);
  await wear(rider, photo);
  await wear(rider, photo);
  await rider.api.get(`/media/${photo.id}`).expect(200);
});

test("a deleted post's photo no longer counts", async () => {
  const rider = await newRider(server);
  const { id } = await post(rider, await newPhoto(rider));
  await rider.api.delete(`/posts/${id}`).expect(204);
  expect(await usedBytes(rider)).toBe(0);
});

test("a deleted ride's photo no longer counts", async () => {
  const rider = await newRider(server);
  const { id: rideId } = await riddenRide(rider);
  await newPhoto(rider, { rideId });
  await rider.api.delete(`/rides/${rideId}`).expect(204);
  expect(await usedBytes(rider)).toBe(0);
});

test("a photo in a deleted group's chat no longer counts", async () => {
  const rider = await newRider(server);
  const group = await newGroup(rider);
  const [channel] = await channelsOf(rider, group);
  const { id: mediaId } = await newPhoto(rider);
  await postMessage(rider, channel, { type: 'photo', mediaId }).expect(201);
  await rider.api.delete(`/groups/${group.id}`).expect(204);
  expect(await usedBytes(rider)).toBe(0);
});

test("a ride's photo outlasts the post that showed it", async () => {
  const rider = await newRider(server);
  const photo = await newPhoto(rider, { rideId: (await riddenRide(rider)).id });
  await rider.api.delete(`/posts/${(await post(rider, photo)).id}`).expect(204);
  await rider.api.get(`/media/${photo.id}`).expect(200);
});

test('a photo that a post still shows outlasts its ride', async () => {
  const rider = await newRider(server);
  const { id: rideId } = await riddenRide(rider);
  const photo = await newPhoto(rider, { rideId });
  await post(rider, photo);
  await rider.api.delete(`/rides/${rideId}`).expect(204);
  await rider.api.get(`/media/${photo.id}`).expect(200);
});
