import { once } from 'node:events';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { fillAccount } from '../../../../dev/testing/busyRider';
import {
  messagesIn,
  newChatClub,
  openDirect,
  postMessage,
  say,
  threadsOf,
} from '../../../../dev/testing/chat';
import { newGroup } from '../../../../dev/testing/groups';
import { storedFiles } from '../../../../dev/testing/media';
import { newRider, signIn } from '../../../../dev/testing/riders';
import {
  joinRide,
  lineSamples,
  newRide,
  press,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { follow, raiseSos } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const { db } = server.context;

const deleteAccount = ({ api }) => api.delete('/me').expect(204);

async function tablesHolding(text) {
  // A queued notice lists its recipients until it is delivered.
  await server.context.noticeQueue.flush();
  const holding = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.id(schema, name)} entry where strpos(entry::text, ${text}) > 0
    `.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

describe('after a busy rider deletes their account in mid-ride', () => {
  let leaver, friend, group, ride, photo, friendsTrack, tablesBefore;

  const getFriendsTrack = () =>
    friend.api.get(`/rides/${ride.id}/tracks/${friend.id}`).expect(200);

  beforeAll(async () => {
    leaver = await newRider(server, 'Quokka');
    friend = await newRider(server);
    group = await newGroup(leaver, [friend]);
    ({ photo } = await fillAccount(leaver, group, 'Quokka'));
    await follow(leaver, friend);
    await follow(friend, leaver);

    ride = await newRide(leaver, { startsAt: new Date() });
    for (const rider of [leaver, friend]) await press(rider, ride, 'start');
    for (const rider of [leaver, friend]) {
      await uploadSamples(rider, ride, lineSamples());
      await raiseSos(rider, ride.id);
    }
    await press(friend, ride, 'finish');
    friendsTrack = (await getFriendsTrack()).body;
    tablesBefore = await tablesHolding(leaver.id);
    await deleteAccount(leaver);
  });

  test('no table holds their id', async () => {
    expect(tablesBefore).toContain('samples');
    expect(await tablesHolding(leaver.id)).toEqual([]);
  });

  test('no table holds their address', async () => {
    expect(await tablesHolding(leaver.email)).toEqual([]);
  });

  test('no table holds their name or what they wrote', async () => {
    expect(await tablesHolding('Quokka')).toEqual([]);
  });

  test('their files are gone from the disk', async () => {
    expect((await storedFiles(server)).join()).not.toContain(photo.storagePath);
  });

  test('their tokens no longer work', async () => {
    const { api, refreshToken } = leaver;
    await api.get('/me').expect(401);
    await api.post('/auth/refresh').send({ refreshToken }).expect(401);
  });

  test('their other phones are told why', async () => {
    const { api, refreshToken } = leaver;
    const { body } = await api.post('/auth/refresh').send({ refreshToken });
    expect(body.error.details).toEqual({ reason: 'accountDeleted' });
  });

  test("a friend's track of their ride is whole", async () => {
    expect((await getFriendsTrack()).body).toEqual(friendsTrack);
  });

  test('the ride that they were the last one out on is finished', async () => {
    const { body } = await friend.api.get(`/rides/${ride.id}`).expect(200);
    expect(body).toMatchObject({ organizerId: null, state: 'finished' });
  });

  test('their group has passed to a member', async () => {
    const { body } = await friend.api.get(`/groups/${group.id}`);
    expect(body.ownerId).toBe(friend.id);
  });
});

test("the socket of the rider's other phone closes", async () => {
  const leaver = await newRider(server);
  const { socket } = await connect(server, await signIn(server, leaver.email));
  await Promise.all([once(socket, 'close'), deleteAccount(leaver)]);
  expect(socket.readyState).toBe(socket.CLOSED);
});

test('a private route stays for a ride that a friend has joined', async () => {
  const leaver = await newRider(server);
  const friend = await newRider(server);
  const route = await savedRoute(leaver);
  await joinRide(friend, await newRide(leaver, { routeId: route.id }));
  await deleteAccount(leaver);
  await friend.api.get(`/routes/${route.id}`).expect(200);
});

test('a published route stays, with no owner', async () => {
  const leaver = await newRider(server);
  const route = await savedRoute(leaver, { visibility: 'public' });
  await deleteAccount(leaver);
  const { api } = await newRider(server);
  expect((await api.get(`/routes/${route.id}`)).body.ownerId).toBeNull();
});

test('a public ride that nobody joined is no longer offered', async () => {
  const leaver = await newRider(server);
  const ride = await newRide(leaver);
  await deleteAccount(leaver);
  const { api } = await newRider(server);
  await api.get(`/rides/${ride.id}`).expect(404);
});

test('a rider who is going can cancel the ride of a deleted organizer', async () => {
  const leaver = await newRider(server);
  const friend = await newRider(server);
  const ride = await newRide(leaver);
  await joinRide(friend, ride);
  await deleteAccount(leaver);
  expect((await press(friend, ride, 'cancel')).state).toBe('cancelled');
});

test("a club's ride passes to an admin before a plain member", async () => {
  const { ana, ben, cat, group } = await newChatClub(server);
  const ride = await newRide(cat, { visibility: 'group', groupId: group.id });
  for (const rider of [ben, ana]) await joinRide(rider, ride);
  await deleteAccount(cat);
  const { body } = await ben.api.get(`/rides/${ride.id}`);
  expect(body.organizerId).toBe(ana.id);
});

test('an account can be deleted during its own SOS', async () => {
  const leaver = await newRider(server);
  await raiseSos(leaver, (await newRide(leaver)).id);
  await deleteAccount(leaver);
  expect(await tablesHolding(leaver.id)).toEqual([]);
});

test("a deleted account's SOS leaves the other riders' phones", async () => {
  const [leaver, friend] = [await newRider(server), await newRider(server)];
  const ride = await joinRide(friend, await newRide(leaver));
  await raiseSos(leaver, ride.id);
  const friends = await connect(server, friend);
  await deleteAccount(leaver);
  expect(await friends.waitFor('sos')).toMatchObject({
    userId: leaver.id,
    active: false,
  });
});

// A conversation stores its two riders in the order of their ids.
describe.each([
  ['first', 1],
  ['second', -1],
])('after the %s rider of a conversation is deleted', (_, order) => {
  let leaver, friend, channel;

  beforeAll(async () => {
    const riders = [await newRider(server), await newRider(server)];
    [leaver, friend] = riders.sort((a, b) => (a.id < b.id ? -order : order));
    channel = await openDirect(leaver, friend);
    await say(leaver, channel, 'Where do we meet?');
    await say(friend, channel, 'At the mill');
    await deleteAccount(leaver);
  });

  test('the other keeps only what they wrote themselves', async () => {
    const messages = await messagesIn(friend, channel);
    expect(messages.map(({ body }) => body)).toEqual(['At the mill', '']);
  });

  test('it is listed as one with a former rider', async () => {
    expect(await threadsOf(friend)).toMatchObject([
      { name: 'Former rider', peer: null },
    ]);
  });

  test('it takes no more messages', async () => {
    const { body } = await postMessage(friend, channel);
    expect(body.error.code).toBe('cannot_message');
  });
});

test('a conversation that was never answered goes with the account', async () => {
  const leaver = await newRider(server);
  const other = await newRider(server);
  await say(leaver, await openDirect(leaver, other));
  await deleteAccount(leaver);
  expect(await threadsOf(other)).toEqual([]);
});
