import { randomUUID } from 'node:crypto';
import {
  PAGE_SIZE,
  decodeLine,
  type Group,
  type Post,
} from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  leaveGroup,
  newGroup,
  newPost,
  riddenRide,
} from '../../../../dev/testing/groups';
import { newPhoto, newVoiceNote } from '../../../../dev/testing/media';
import { newRider, type TestRider } from '../../../../dev/testing/riders';
import { lineSamples } from '../../../../dev/testing/rides';
import { addZone, block, follow } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const admin = await newRider(server);
const reader = await newRider(server);
const stranger = await newRider(server);
let author: TestRider;
let group: Group;

beforeEach(async () => {
  author = await newRider(server, 'Ana Silva');
  group = await newGroup(admin, [author, reader]);
});

const feedPath = () => `/groups/${group.id}/posts`;
const feedOf = async (rider: TestRider): Promise<Post[]> =>
  (await rider.api.get(feedPath()).expect(200)).body.items;
const tryToPost = (rider: TestRider, fields: object) =>
  rider.api.post(feedPath()).send({ id: randomUUID(), ...fields });

test('members see a post with its author, and its photos in order', async () => {
  const mediaIds = [(await newPhoto(author)).id, (await newPhoto(author)).id];
  await newPost(author, group, { mediaIds, caption: 'At the top' });
  expect(await feedOf(reader)).toMatchObject([
    { author: { displayName: 'Ana Silva' }, caption: 'At the top', mediaIds },
  ]);
});

test('sending a post twice at once makes one', async () => {
  const fields = { id: randomUUID(), mediaIds: [(await newPhoto(author)).id] };
  await Promise.all([
    newPost(author, group, fields),
    newPost(author, group, fields),
  ]);
  expect(await feedOf(reader)).toMatchObject([fields]);
});

test("another post's id is refused", async () => {
  const { id } = await newPost(author, group);
  await tryToPost(reader, { id, caption: 'Mine' }).expect(409);
});

test('an empty post is refused', async () => {
  await tryToPost(author, { caption: ' ' }).expect(400);
});

test("someone else's photo cannot be posted", async () => {
  const mediaIds = [(await newPhoto(reader)).id];
  await tryToPost(author, { mediaIds, caption: 'Look' }).expect(404);
  expect(await feedOf(author)).toEqual([]);
});

test('a voice note cannot be posted', async () => {
  const mediaIds = [(await newVoiceNote(author)).id];
  await tryToPost(author, { mediaIds }).expect(404);
});

test('a post goes when its only photo is deleted', async () => {
  const photo = await newPhoto(author);
  await newPost(author, group, { mediaIds: [photo.id] });
  await author.api.delete(`/media/${photo.id}`).expect(204);
  expect(await feedOf(reader)).toEqual([]);
});

test('pages run from the newest post to the oldest', async () => {
  const posts: Post[] = [];
  while (posts.length <= PAGE_SIZE) posts.unshift(await newPost(author, group));
  const { body: first } = await reader.api.get(feedPath());
  const { body: second } = await reader.api
    .get(feedPath())
    .query({ cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual(posts);
});

test('a stranger can neither read nor change the feed', async () => {
  const post = await newPost(author, group);
  await stranger.api.get(feedPath()).expect(404);
  await tryToPost(stranger, { caption: 'Hello' }).expect(404);
  await stranger.api.delete(`/posts/${post.id}`).expect(404);
});

test("a block hides each rider's posts from the other", async () => {
  const authors = await newPost(author, group);
  const readers = await newPost(reader, group);
  await block(reader, author);
  expect(await feedOf(reader)).toEqual([readers]);
  expect(await feedOf(author)).toEqual([authors]);
});

test('an author can delete their post even after leaving', async () => {
  const post = await newPost(author, group);
  await leaveGroup(author, group);
  await author.api.delete(`/posts/${post.id}`).expect(204);
  expect(await feedOf(reader)).toEqual([]);
});

test("only an admin can remove someone else's post", async () => {
  const post = await newPost(author, group);
  await reader.api.delete(`/posts/${post.id}`).expect(403);
  await admin.api.delete(`/posts/${post.id}`).expect(204);
  expect(await feedOf(reader)).toEqual([]);
});

describe('a shared ride', () => {
  const samples = lineSamples(31);
  let post: Post;

  beforeEach(async () => {
    const ride = await riddenRide(author, samples);
    post = await newPost(author, group, { rideId: ride.id });
  });

  const rideInFeed = async () => (await feedOf(reader))[0]!.ride!;

  test('shows its title, totals and line', async () => {
    expect(await rideInFeed()).toEqual({
      title: 'Sunday loop',
      track: {
        distanceM: 1001,
        movingSeconds: 150,
        gainM: null,
        lines: [expect.any(String)],
      },
    });
  });

  test('is covered by a zone that was added later', async () => {
    await addZone(author, samples[0]!, 190);
    const { track } = await rideInFeed();
    expect(track!.distanceM).toBeLessThanOrEqual(801);
    expect(decodeLine(track!.lines[0]!)[0]!.lat).toBeGreaterThanOrEqual(
      samples[6]!.lat
    );
  });

  test('has no track for a member who was denied location', async () => {
    await follow(reader, author, { location: false });
    expect((await rideInFeed()).track).toBeNull();
  });

  test('cannot be shared by someone who did not ride it', async () => {
    await tryToPost(reader, { rideId: post.rideId }).expect(404);
  });

  test("is its rider's alone again once the post is deleted", async () => {
    const path = `/rides/${post.rideId}/tracks/${author.id}`;
    await reader.api.get(path).expect(200);
    await author.api.delete(`/posts/${post.id}`);
    await reader.api.get(path).expect(404);
  });
});

describe("a rider's page", () => {
  const listed = async (rider: TestRider, path: string) =>
    (await rider.api.get(path).expect(200)).body.items;
  const ridesSeenBy = (rider: TestRider) =>
    listed(rider, `/riders/${author.id}/posts`);
  const groupsSeenBy = (rider: TestRider) =>
    listed(rider, `/groups?sharedWith=${author.id}`);

  test('names only the groups that both are in', async () => {
    await newGroup(author, [], { visibility: 'public' });
    expect(await groupsSeenBy(reader)).toMatchObject([{ id: group.id }]);
  });

  test('lists each ride posted to those groups once, and nothing else', async () => {
    const { id: rideId } = await riddenRide(author);
    await newPost(author, group, { rideId });
    await newPost(author, group, { rideId });
    await newPost(author, group);
    const elsewhere = await newGroup(author);
    await newPost(author, elsewhere, { rideId: (await riddenRide(author)).id });
    expect(await ridesSeenBy(reader)).toMatchObject([
      { rideId, ride: { track: { distanceM: 400 } } },
    ]);
  });

  test('shows neither across a block', async () => {
    await newPost(author, group, { rideId: (await riddenRide(author)).id });
    await block(author, reader);
    expect(await groupsSeenBy(reader)).toEqual([]);
    expect(await ridesSeenBy(reader)).toEqual([]);
  });
});
