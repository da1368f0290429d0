import { randomUUID } from 'node:crypto';
import { HOUR_MS, PAGE_SIZE } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  messagesIn,
  newChatClub,
  openDirect,
  postMessage,
  react,
  say,
} from '../../../../dev/testing/chat';
import { connect } from '../../../../dev/testing/sockets';
import { pushesTo } from '../../../../dev/testing/notices';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

test('a message reaches the sockets of the other members', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const socket = await connect(server, ben);
  const sent = await say(ana, channel, 'Usual loop?');
  expect((await socket.waitFor('message')).message).toEqual(sent);
});

test.each(['a', '👨‍👩‍👧‍👦', '🇳🇿'])(
  '2,000 of %s fit in a message, and 2,001 do not',
  async character => {
    const { ana, channel } = await newChatClub(server);
    await postMessage(ana, channel, character.repeat(2000)).expect(201);
    await postMessage(ana, channel, character.repeat(2001)).expect(400);
  }
);

test.each([
  ['blank text', { body: ' \n ' }],
  ['a NUL', { body: 'a\0b' }],
  ['a photo with no upload', { type: 'photo' }],
  ['a location off the globe', { type: 'location', lat: 91, lng: 0 }],
  ['an unknown type', { type: 'video', body: 'x' }],
])('%s is refused', async (_, fields) => {
  const { ana, channel } = await newChatClub(server);
  await postMessage(ana, channel, fields).expect(400);
});

test('HTML stays text', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const body = `<img src=x onerror="alert('1')"> &amp; </script>`;
  await say(ana, channel, body);
  expect(await messagesIn(ben, channel)).toMatchObject([{ body }]);
});

test('repeats, even at once, store and notify once', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const draft = { id: randomUUID(), body: 'Once' };
  await Promise.all([1, 2, 3, 4].map(() => say(ana, channel, draft)));
  expect(await messagesIn(ben, channel)).toHaveLength(1);
  expect(await pushesTo(server, ben)).toHaveLength(1);
});

test("the id of someone else's message is refused", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const { id } = await say(ana, channel);
  await postMessage(ben, channel, { id, body: 'Mine' }).expect(409);
});

test('history pages backwards, whatever arrives meanwhile', async () => {
  const { ana, channel } = await newChatClub(server);
  for (let count = 1; count <= PAGE_SIZE + 2; count++)
    await say(ana, channel, `${count}`);
  const path = `/channels/${channel.id}/messages`;
  const { nextCursor } = (await ana.api.get(path)).body;
  await say(ana, channel);
  const { body } = await ana.api.get(path).query({ cursor: nextCursor });
  expect(body).toMatchObject({
    items: [{ body: '2' }, { body: '1' }],
    nextCursor: null,
  });
});

test('a second reaction replaces the first', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const message = await say(ana, channel);
  await react(ben, message, '👍');
  const { body } = await react(ben, message, '❤️');
  expect(body.reactions).toEqual({ [ben.id]: '❤️' });
});

test('a reaction can be taken back', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const message = await say(ana, channel);
  await react(ben, message);
  const { body } = await ben.api.delete(`/messages/${message.id}/reaction`);
  expect(body.reactions).toEqual({});
});

test('a reaction reaches the sockets of the other members', async () => {
  const { ana, ben, cat, channel } = await newChatClub(server);
  const socket = await connect(server, cat);
  await react(ben, await say(ana, channel));
  const { message } = await socket.waitFor('reaction');
  expect(message.reactions).toEqual({ [ben.id]: '👍' });
});

test('a deleted message keeps its place and nothing else', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const message = await say(ben, channel, {
    type: 'location',
    body: 'Home',
    lat: 50,
    lng: 8,
  });
  await ben.api.delete(`/messages/${message.id}`).expect(204);
  expect(await messagesIn(ana, channel)).toMatchObject([
    { seq: message.seq, deleted: true, body: '', lat: null, lng: null },
  ]);
});

test('a late repeat does not bring a deleted message back', async () => {
  const { ben, channel } = await newChatClub(server);
  const { id, body } = await say(ben, channel);
  await ben.api.delete(`/messages/${id}`);
  expect(await say(ben, channel, { id, body })).toMatchObject({
    deleted: true,
    body: '',
  });
});

test("an admin can remove another's message, and a member cannot", async () => {
  const { ana, ben, cat, channel } = await newChatClub(server);
  const { id } = await say(ben, channel);
  await cat.api.delete(`/messages/${id}`).expect(403);
  await ana.api.delete(`/messages/${id}`).expect(204);
});

test('a message that waited for signal shows when it was written', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const writtenAt = new Date(Date.now() - HOUR_MS).toISOString();
  await say(ana, channel, { body: 'Puncture', writtenAt });
  expect(await messagesIn(ben, channel)).toMatchObject([{ sentAt: writtenAt }]);
});

test.each(['2001-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
  'a message from a phone whose clock says %s shows when it arrived',
  async writtenAt => {
    const { ana, channel } = await newChatClub(server);
    const { sentAt } = await say(ana, channel, { body: 'Hi', writtenAt });
    expect(Math.abs(Date.parse(sentAt) - Date.now())).toBeLessThan(HOUR_MS);
  }
);

test('a reply names the message that it answers', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const { id } = await say(ana, channel, 'Nine or ten?');
  await say(ben, channel, { body: 'Nine', replyToId: id });
  expect((await messagesIn(ana, channel))[0].replyToId).toBe(id);
});

test('a reply cannot answer a message of another channel', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const { id } = await say(ana, await openDirect(ana, ben));
  await postMessage(ben, channel, { body: 'Look', replyToId: id }).expect(404);
});
