import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@softpedal/shared';
import { describe, expect, test } from 'vitest';
import {
  mute,
  newChatClub,
  openDirect,
  openRideChat,
  readUpTo,
  say,
  threadsOf,
} from '../../../../dev/testing/chat';
import { joinGroup } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import { joinRide, newRide } from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

test('both riders open the same direct conversation', async () => {
  const { ana, ben } = await newChatClub(server);
  const [hers, his] = await Promise.all([
    openDirect(ana, ben),
    openDirect(ben, ana),
  ]);
  expect(hers.id).toBe(his.id);
});

test('there is no conversation with a rider who does not exist', async () => {
  const { api } = await newRider(server);
  await api.post('/channels/direct').send({ userId: randomUUID() }).expect(404);
});

test('a direct conversation is not listed before its first message', async () => {
  const { ana, ben } = await newChatClub(server);
  await openDirect(ana, ben);
  expect(await threadsOf(ben)).toMatchObject([{ kind: 'group' }]);
});

test('threads of every kind are listed by their last message', async () => {
  const { ana, ben, group, channel } = await newChatClub(server);
  const ride = await newRide(ana);
  await joinRide(ben, ride);
  await say(ana, await openRideChat(ana, ride), 'First');
  await say(ana, channel, 'Second');
  await say(ana, await openDirect(ana, ben), 'Third');
  expect(await threadsOf(ben)).toMatchObject([
    { name: 'Ana', peer: { id: ana.id }, lastMessage: { body: 'Third' } },
    { groupName: group.name, lastMessage: { body: 'Second' } },
    { name: ride.title, lastMessage: { body: 'First' } },
  ]);
});

test('the thread list pages with none missed', async () => {
  const { ana, group } = await newChatClub(server);
  const channels = Array.from({ length: PAGE_SIZE }, () => ({
    kind: 'group',
    groupId: group.id,
  }));
  await server.context.db.insertInto('channels').values(channels).execute();
  const { body: first } = await ana.api.get('/channels');
  const { body: second } = await ana.api
    .get('/channels')
    .query({ cursor: first.nextCursor });
  const ids = [...first.items, ...second.items].map(thread => thread.id);
  expect(new Set(ids).size).toBe(PAGE_SIZE + 1);
});

test("only others' messages after the last one read are unread", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await readUpTo(ben, await say(ana, channel));
  await say(ana, channel);
  await say(ben, channel);
  expect(await threadsOf(ben)).toMatchObject([{ unreadCount: 1 }]);
});

test('a late read receipt does not make messages unread again', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const first = await say(ana, channel);
  await readUpTo(ben, await say(ana, channel));
  await readUpTo(ben, first);
  expect(await threadsOf(ben)).toMatchObject([{ unreadCount: 0 }]);
});

test('what was said before a member joined is not unread', async () => {
  const { ana, group, channel } = await newChatClub(server);
  await say(ana, channel);
  const latecomer = await newRider(server);
  await joinGroup(latecomer, group);
  await say(ana, channel);
  expect(await threadsOf(latecomer)).toMatchObject([{ unreadCount: 1 }]);
});

test('the badge counts unread threads that are not muted', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await say(ana, channel);
  await say(ana, await openDirect(ana, ben));
  await mute(ben, channel);
  await ben.api.get('/channels/unread').expect({ threadCount: 1 });
});

describe('a pinned message', () => {
  const pin = (rider, channel, message) =>
    rider.api
      .put(`/channels/${channel.id}/pin`)
      .send({ messageId: message.id });
  const pinnedFor = async rider => (await threadsOf(rider))[0].pinnedMessage;

  test('takes the place of the one before', async () => {
    const { ana, ben, channel } = await newChatClub(server);
    await pin(ana, channel, await say(ana, channel, 'Subs are due'));
    await pin(ana, channel, await say(ben, channel, 'Mudguards, please'));
    expect(await pinnedFor(ben)).toMatchObject({ body: 'Mudguards, please' });
  });

  test("is not a plain member's to choose", async () => {
    const { ben, channel } = await newChatClub(server);
    await pin(ben, channel, await say(ben, channel)).expect(403);
  });

  test('cannot come from another channel', async () => {
    const { ana, ben, channel } = await newChatClub(server);
    const aside = await say(ben, await openDirect(ana, ben));
    await pin(ana, channel, aside).expect(404);
  });

  test('goes when it is deleted', async () => {
    const { ana, ben, channel } = await newChatClub(server);
    const message = await say(ben, channel);
    await pin(ana, channel, message).expect(200);
    await ben.api.delete(`/messages/${message.id}`);
    expect(await pinnedFor(ana)).toBeNull();
  });
});
