import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  catchUpOn,
  confirmDelivery,
  messagesIn,
  newChatClub,
  openDirect,
  openRideChat,
  postMessage,
  react,
  say,
  threadsOf,
} from '../../../../dev/testing/chat';
import { removeMember } from '../../../../dev/testing/groups';
import { newPhoto } from '../../../../dev/testing/media';
import { pushesTo } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import { declineRide, joinRide, newRide } from '../../../../dev/testing/rides';
import { block } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { announceChange } from '../../../services/announce';

const server = await startTestServer();

const CALLS = [
  ['get', '/groups/GROUP/channels'],
  ['post', '/groups/GROUP/channels', { id: randomUUID(), name: 'Mine' }],
  ['put', '/groups/GROUP/channels/order', { channelIds: [] }],
  ['get', '/channels/CHANNEL'],
  ['patch', '/channels/CHANNEL', { name: 'Mine' }],
  ['delete', '/channels/CHANNEL'],
  ['put', '/channels/CHANNEL/read', { seq: 1 }],
  ['put', '/channels/CHANNEL/mute', { muted: true }],
  ['get', '/channels/CHANNEL/messages'],
  ['get', '/channels/CHANNEL/changes'],
  [
    'post',
    '/channels/CHANNEL/messages',
    { id: randomUUID(), type: 'text', body: 'Hi' },
  ],
  ['get', '/messages/MESSAGE'],
  ['delete', '/messages/MESSAGE'],
  ['put', '/messages/MESSAGE/reaction', { emoji: '👍' }],
  ['delete', '/messages/MESSAGE/reaction'],
];

const club = await newChatClub(server);
const lastWords = await say(club.cat, club.channel);
await removeMember(club.ana, club.group, club.cat);
const stranger = await newRider(server);

async function errorOf(rider, [method, pattern, body]) {
  const path = pattern
    .replace('GROUP', club.group.id)
    .replace('CHANNEL', club.channel.id)
    .replace('MESSAGE', lastWords.id);
  return (await rider.api[method](path).send(body)).body.error;
}

/** Frames keep their order, so whatever came before the marker has arrived. */
async function chatFramesOn(socket, rider) {
  await server.context.noticeQueue.flush();
  await announceChange(server.context, [rider.id], 'sensors');
  await socket.waitFor('changed', frame => frame.topics.includes('sensors'));
  return socket.frames.filter(frame => frame.type !== 'changed');
}

test.for(CALLS)('a stranger cannot %s %s', async call => {
  expect(await errorOf(stranger, call)).toMatchObject({ code: 'not_found' });
});

test.for(CALLS)('a removed member cannot %s %s', async call => {
  expect(await errorOf(club.cat, call)).toMatchObject({ code: 'not_found' });
});

test("a removed member's thread list loses the group", async () => {
  expect(await threadsOf(club.cat)).toEqual([]);
});

test("a removed member's open socket hears nothing more", async () => {
  const { ana, ben, cat, group, channel } = await newChatClub(server);
  const socket = await connect(server, cat);
  await removeMember(ana, group, cat);
  const message = await say(ana, channel);
  await react(ben, message);
  await confirmDelivery(ben, message);
  expect(await chatFramesOn(socket, cat)).toEqual([]);
});

test('a removed member cannot fetch a photo by the URL that they kept', async () => {
  const { ana, cat, group, channel } = await newChatClub(server);
  const photo = await newPhoto(ana);
  await say(ana, channel, { type: 'photo', mediaId: photo.id });
  await cat.api.get(`/media/${photo.id}`).expect(200);
  await removeMember(ana, group, cat);
  await cat.api.get(`/media/${photo.id}`).expect(404);
});

test('a stranger cannot read a direct conversation', async () => {
  const direct = await openDirect(club.ana, club.ben);
  await stranger.api.get(`/channels/${direct.id}/messages`).expect(404);
});

test("a ride's conversation opens to a rider once they are going", async () => {
  const ride = await newRide(club.ana);
  await club.ben.api.post(`/rides/${ride.id}/channel`).expect(404);
  await joinRide(club.ben, ride);
  const { memberIds } = await openRideChat(club.ben, ride);
  expect(memberIds.sort()).toEqual([club.ana.id, club.ben.id].sort());
});

test('declining a ride ends access to its conversation', async () => {
  const ride = await newRide(club.ana);
  await joinRide(club.ben, ride);
  const channel = await openRideChat(club.ben, ride);
  await declineRide(club.ben, ride);
  await postMessage(club.ben, channel).expect(404);
});

test("an organizer who is not riding stays in the ride's conversation", async () => {
  const ride = await newRide(club.ana);
  await joinRide(club.ben, ride);
  await declineRide(club.ana, ride);
  await say(club.ben, await openRideChat(club.ben, ride), 'Is it still on?');
  const [thread] = await threadsOf(club.ana);
  expect(await messagesIn(club.ana, thread)).toMatchObject([
    { body: 'Is it still on?' },
  ]);
});

async function rideChatAfterBlockingItsOrganizer() {
  const { ana, ben, cat } = await newChatClub(server);
  const ride = await newRide(ben, { title: 'Rude words' });
  await joinRide(ana, ride);
  await joinRide(cat, ride);
  const channel = await openRideChat(cat, ride);
  await block(ana, ben);
  await say(cat, channel, { type: 'rideInvite', rideId: ride.id });
  return { ana, channel };
}

test("a blocked rider's ride title does not name a conversation", async () => {
  const { ana } = await rideChatAfterBlockingItsOrganizer();
  expect((await threadsOf(ana))[0].name).toBe('Group ride');
});

test("a blocked rider's ride title is not on an invite card", async () => {
  const { ana, channel } = await rideChatAfterBlockingItsOrganizer();
  expect((await messagesIn(ana, channel))[0].ride.title).toBe('Group ride');
});

test('a rider cannot write to someone whom they have blocked', async () => {
  const { ana, ben } = await newChatClub(server);
  const direct = await openDirect(ana, ben);
  await block(ana, ben);
  await postMessage(ana, direct).expect(403);
});

test("a blocked rider's direct message reaches nobody", async () => {
  const { ana, ben } = await newChatClub(server);
  await block(ana, ben);
  const direct = await openDirect(ben, ana);
  await say(ben, direct);
  expect(await messagesIn(ana, direct)).toEqual([]);
  expect((await threadsOf(ana)).map(({ id }) => id)).not.toContain(direct.id);
  expect(await pushesTo(server, ana)).toEqual([]);
});

test('to a blocked rider their message only looks undelivered', async () => {
  const { ana, ben } = await newChatClub(server);
  await block(ana, ben);
  const direct = await openDirect(ben, ana);
  const message = await say(ben, direct);
  expect(await catchUpOn(ben, direct)).toMatchObject({
    items: [message],
    deliveredSeq: 0,
  });
});

test("a block hides a rider's messages and reactions in a group", async () => {
  const { ana, ben, cat, channel } = await newChatClub(server);
  await react(ben, await say(cat, channel, 'From Cat'));
  await say(ben, channel, 'From Ben');
  await block(ana, ben);
  const seen = await messagesIn(ana, channel);
  expect(seen.map(({ body, reactions }) => [body, reactions])).toEqual([
    ['From Cat', {}],
  ]);
});

test("a blocked rider's message is neither previewed nor counted", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await say(ben, channel);
  await say(ben, await openDirect(ben, ana));
  await block(ana, ben);
  expect(await threadsOf(ana)).toMatchObject([
    { lastMessage: null, unreadCount: 0 },
  ]);
});

test("a blocked rider's message brings no frame and no notification", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await block(ana, ben);
  const socket = await connect(server, ana);
  await say(ben, channel);
  expect(await chatFramesOn(socket, ana)).toEqual([]);
});

test("a blocked rider's reaction is left out of the blocker's frame alone", async () => {
  const { ana, ben, cat, channel } = await newChatClub(server);
  const message = await say(cat, channel);
  await block(ana, ben);
  const sockets = [await connect(server, ana), await connect(server, ben)];
  await react(ben, message);
  const frames = await Promise.all(
    sockets.map(each => each.waitFor('reaction'))
  );
  expect(frames.map(frame => Object.keys(frame.message.reactions))).toEqual([
    [],
    [ben.id],
  ]);
});
