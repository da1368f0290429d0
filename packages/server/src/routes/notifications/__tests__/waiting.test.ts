import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newChatClub, readUpTo, say } from '../../../../dev/testing/chat';
import { removeMember } from '../../../../dev/testing/groups';
import { waitingFor } from '../../../../dev/testing/notices';
import { newRider, signIn } from '../../../../dev/testing/riders';
import { joinRide, newRide, press } from '../../../../dev/testing/rides';
import { askToFollow, block } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { notify } from '../../../services/notifications/notify';
import { dropExpiredNotifications } from '../../../services/notifications/waiting';

const server = await startTestServer();

const take = (rider, { id }) =>
  rider.api
    .post('/notifications/taken')
    .send({ ids: [id] })
    .expect(204);
const untilWaiting = async rider =>
  expect(await waitingFor(server, rider)).toHaveLength(1);

/** Ana has written while Ben's app was closed. */
async function missedMessage() {
  const club = await newChatClub(server);
  const message = await say(club.ana, club.channel);
  await untilWaiting(club.ben);
  return { ...club, message };
}

test('a notification goes out on an open socket', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const socket = await connect(server, ben);
  await say(ana, channel, 'Cake?');
  expect((await socket.waitFor('notification')).payload.body).toBe(
    'Ana: Cake?'
  );
});

test('a notification waits until the phone takes it', async () => {
  const { ben } = await missedMessage();
  const [notification] = await waitingFor(server, ben);
  await take(ben, notification);
  expect(await waitingFor(server, ben)).toEqual([]);
});

test("nobody can take another rider's notification", async () => {
  const { ben, cat, message } = await missedMessage();
  await take(cat, message);
  expect(await waitingFor(server, ben)).toMatchObject([{ id: message.id }]);
});

test.each([
  [
    'is removed from the group',
    ({ ana, ben, group }) => removeMember(ana, group, ben),
  ],
  ['blocks the sender', ({ ana, ben }) => block(ben, ana)],
  ['has read the message', ({ ben, message }) => readUpTo(ben, message)],
])('nothing waits for a rider who %s', async (_, change) => {
  const club = await missedMessage();
  await change(club);
  expect(await waitingFor(server, club.ben)).toEqual([]);
});

test('a block takes the notifications that name the blocked rider', async () => {
  const { ana, ben } = await newChatClub(server);
  await askToFollow(ben, ana);
  await untilWaiting(ana);
  await block(ana, ben);
  expect(await waitingFor(server, ana)).toEqual([]);
});

test('a deleted message takes its preview with it', async () => {
  const { ana, ben, message } = await missedMessage();
  await ana.api.delete(`/messages/${message.id}`);
  expect(await waitingFor(server, ben)).toEqual([]);
});

test("news of a club's ride does not wait for a removed member", async () => {
  const { ana, ben, group } = await newChatClub(server);
  const ride = await newRide(ana, { visibility: 'group', groupId: group.id });
  await joinRide(ben, ride);
  await press(ana, ride, 'cancel');
  expect(await waitingFor(server, ben)).toHaveLength(2);
  await removeMember(ana, group, ben);
  expect(await waitingFor(server, ben)).toEqual([]);
});

test('what waits is sent when a socket opens', async () => {
  const { ben, message } = await missedMessage();
  const socket = await connect(server, ben);
  expect((await socket.waitFor('notification')).payload.id).toBe(message.id);
});

test('word that a ride is off outlives the ride', async () => {
  const { ana, ben } = await newChatClub(server);
  const ride = await newRide(ana);
  await joinRide(ben, ride);
  await ana.api.delete(`/rides/${ride.id}`).expect(204);
  expect(await waitingFor(server, ben)).toMatchObject([
    { kind: 'rideCancelled' },
  ]);
});

test('a deleted account takes the notifications that name it', async () => {
  const { ben, cat } = await newChatClub(server);
  await notify(server.context, [ben.id], {
    kind: 'followRequest',
    riderId: cat.id,
    riderName: 'Cat',
  });
  await untilWaiting(ben);
  await server.context.db
    .deleteFrom('users')
    .where('id', '=', cat.id)
    .execute();
  expect(await waitingFor(server, ben)).toEqual([]);
});

test('the gateway takes a send to a contact, who has no account', async () => {
  const payload = {
    id: randomUUID(),
    kind: 'sos',
    title: 'SOS',
    body: '',
    link: '',
  };
  await expect(
    server.context.push.send(randomUUID(), payload)
  ).resolves.toBeUndefined();
});

test("a phone's new push token replaces its old one", async () => {
  const { api } = await newRider(server);
  await api.put('/me/push-token').send({ token: 'old' }).expect(204);
  await api.put('/me/push-token').send({ token: 'new' }).expect(204);
  const tokens = server.context.db.selectFrom('pushTokens').select('value');
  expect(await tokens.execute()).toEqual([{ value: 'new' }]);
});

test('a notification is not handed over after a week', async () => {
  const { ben } = await missedMessage();
  server.skipTime(7 * DAY_MS);
  expect(await waitingFor(server, await signIn(server, ben.email))).toEqual([]);
});

test('expired notifications are cleared away', async () => {
  await missedMessage();
  server.skipTime(7 * DAY_MS);
  await dropExpiredNotifications(server.context);
  const kept = server.context.db.selectFrom('waitingNotifications').selectAll();
  expect(await kept.execute()).toEqual([]);
});
