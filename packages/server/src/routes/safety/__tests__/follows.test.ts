import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newPhoto } from '../../../../dev/testing/media';
import { pushesTo } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import {
  askToFollow,
  block,
  follow,
  FULL_SCOPE,
  unblock,
  unfollow,
} from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const NO_LOCATION = { ...FULL_SCOPE, location: false };

let maya, tom;
beforeEach(async () => {
  maya = await newRider(server, 'Maya');
  tom = await newRider(server, 'Tom');
});

async function listed(rider, path) {
  const { body } = await rider.api.get(path).expect(200);
  return body.items.map(other => other.displayName);
}
const profile = async (viewer, rider) =>
  (await viewer.api.get(`/riders/${rider.id}`).expect(200)).body;
const accept = (rider, follower) =>
  rider.api
    .post(`/followers/${follower.id}/accept`)
    .send({ scope: FULL_SCOPE });
const setScope = (rider, follower, scope) =>
  rider.api.patch(`/followers/${follower.id}`).send({ scope });

test('a request waits to be answered', async () => {
  await askToFollow(tom, maya);
  expect(await listed(maya, '/followers/requests')).toEqual(['Tom']);
  expect(await listed(maya, '/followers')).toEqual([]);
});

test('asking twice notifies once', async () => {
  await Promise.all([askToFollow(tom, maya), askToFollow(tom, maya)]);
  expect(await pushesTo(server, maya)).toMatchObject([
    { kind: 'followRequest' },
  ]);
});

test('accepting makes each the friend of the other', async () => {
  await follow(tom, maya);
  expect(await listed(maya, '/friends')).toEqual(['Tom']);
  expect(await listed(tom, '/friends')).toEqual(['Maya']);
});

test('asking again leaves an accepted follow as it is', async () => {
  await follow(tom, maya, NO_LOCATION);
  const { body } = await tom.api.post('/follows').send({ followeeId: maya.id });
  expect(body).toMatchObject({ status: 'accepted', scope: NO_LOCATION });
});

test('a scope can be changed later', async () => {
  await follow(tom, maya);
  await setScope(maya, tom, NO_LOCATION).expect(200);
  expect((await profile(maya, tom)).scope).toEqual(NO_LOCATION);
});

test('declining ends the request for both', async () => {
  await askToFollow(tom, maya);
  await maya.api.delete(`/followers/${tom.id}`).expect(204);
  expect(await listed(maya, '/followers/requests')).toEqual([]);
  expect(await listed(tom, '/follows')).toEqual([]);
});

test('a request that was taken back cannot be accepted', async () => {
  await askToFollow(tom, maya);
  await unfollow(tom, maya);
  await accept(maya, tom).expect(404);
});

test('nobody follows themselves', async () => {
  await tom.api.post('/follows').send({ followeeId: tom.id }).expect(400);
});

test('an unknown rider can be neither followed nor blocked', async () => {
  await tom.api.post('/follows').send({ followeeId: randomUUID() }).expect(404);
  await tom.api.put(`/blocks/${randomUUID()}`).expect(404);
});

test('only the rider who was asked can accept', async () => {
  await askToFollow(tom, maya);
  await accept(tom, maya).expect(404);
  await accept(tom, tom).expect(404);
  await accept(await newRider(server), tom).expect(404);
});

test('a stranger can neither see nor change a follow', async () => {
  const stranger = await newRider(server);
  await follow(tom, maya, NO_LOCATION);
  await setScope(stranger, tom, FULL_SCOPE).expect(404);
  await stranger.api.delete(`/followers/${tom.id}`);
  await stranger.api.delete(`/follows/${maya.id}`);
  expect(await profile(stranger, tom)).toMatchObject({ scope: null });
  expect(await profile(maya, tom)).toMatchObject({
    theirFollow: 'accepted',
    scope: NO_LOCATION,
  });
});

describe('a block', () => {
  test('ends the follows both ways', async () => {
    await follow(tom, maya);
    await follow(maya, tom);
    await block(maya, tom);
    expect(await listed(maya, '/friends')).toEqual([]);
  });

  test('hides the blocked rider from search', async () => {
    const pest = await newRider(server, 'Pest');
    await block(maya, pest);
    expect(await listed(maya, '/riders?q=pest')).toEqual([]);
  });

  test('looks like a request that is never answered', async () => {
    const twin = await newRider(server, 'Maya');
    await block(maya, tom);
    await askToFollow(tom, maya);
    await askToFollow(tom, twin);
    expect(await listed(tom, '/follows')).toEqual(['Maya', 'Maya']);
    expect(await profile(tom, maya)).toEqual({
      ...(await profile(tom, twin)),
      id: maya.id,
    });
  });

  test('shows no photo, where a refused one would give it away', async () => {
    const photo = await newPhoto(maya);
    await maya.api.patch('/me').send({ photoId: photo.id }).expect(200);
    expect((await profile(tom, maya)).photoUrl).toBe(`/media/${photo.id}`);
    await block(maya, tom);
    expect((await profile(tom, maya)).photoUrl).toBeNull();
  });

  test('leaves an earlier request seeming to wait', async () => {
    await askToFollow(tom, maya);
    await block(maya, tom);
    expect((await profile(tom, maya)).myFollow).toBe('requested');
  });

  test('keeps requests from arriving', async () => {
    await block(maya, tom);
    await askToFollow(tom, maya);
    expect(await listed(maya, '/followers/requests')).toEqual([]);
    expect(await pushesTo(server, maya)).toEqual([]);
  });

  test('cannot be undone by the blocked rider', async () => {
    await block(maya, tom);
    await askToFollow(tom, maya);
    await unfollow(tom, maya);
    await tom.api.delete(`/followers/${maya.id}`).expect(204);
    await block(tom, maya);
    await unblock(tom, maya);
    expect(await listed(maya, '/blocks')).toEqual(['Tom']);
  });

  test('can be mutual, even at the same moment', async () => {
    await Promise.all([block(maya, tom), block(tom, maya)]);
    expect(await listed(maya, '/blocks')).toEqual(['Tom']);
    expect(await listed(tom, '/blocks')).toEqual(['Maya']);
  });

  test('must be lifted before following the blocked rider', async () => {
    await block(maya, tom);
    await maya.api.post('/follows').send({ followeeId: tom.id }).expect(409);
    await unblock(maya, tom);
    await askToFollow(maya, tom);
  });
});

describe('a denial that has outlived its follow', () => {
  beforeEach(() => follow(tom, maya, NO_LOCATION));
  const lift = () => maya.api.delete(`/followers/${tom.id}/scope`).expect(204);

  test('is listed', async () => {
    await unfollow(tom, maya);
    expect(await listed(maya, '/followers/restricted')).toEqual(['Tom']);
  });

  test('can be lifted', async () => {
    await unfollow(tom, maya);
    await lift();
    expect((await profile(maya, tom)).scope).toBeNull();
  });

  test('is the only kind that lifting touches', async () => {
    await lift();
    expect((await profile(maya, tom)).scope).toEqual(NO_LOCATION);
  });
});
