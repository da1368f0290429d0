import { randomUUID } from 'node:crypto';
import { MAX_GROUP_CHANNELS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  channelsOf,
  newChatClub,
  react,
  say,
} from '../../../../dev/testing/chat';
import { newGroup } from '../../../../dev/testing/groups';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const create = (rider, group, name, id = randomUUID()) =>
  rider.api.post(`/groups/${group.id}/channels`).send({ id, name });
const namesIn = async (rider, group) =>
  (await channelsOf(rider, group)).map(channel => channel.name);

test('a new channel comes last, for every member', async () => {
  const { ana, ben, group, channel } = await newChatClub(server);
  await create(ana, group, 'Kit').expect(201);
  expect(await namesIn(ben, group)).toEqual([channel.name, 'Kit']);
});

test('creating a channel twice makes one', async () => {
  const { ana, group } = await newChatClub(server);
  const { body } = await create(ana, group, 'Kit');
  await create(ana, group, 'Kit', body.id).expect(201);
  expect(await channelsOf(ana, group)).toHaveLength(2);
});

test("the id of another group's channel is refused", async () => {
  const { ana, channel } = await newChatClub(server);
  await create(ana, await newGroup(ana), 'Kit', channel.id).expect(409);
});

test('a channel past the limit is refused', async () => {
  const { ana, group } = await newChatClub(server);
  for (let count = 1; count < MAX_GROUP_CHANNELS; count++) {
    await create(ana, group, `Topic ${count}`).expect(201);
  }
  const { body } = await create(ana, group, 'One more');
  expect(body.error.code).toBe('too_many_channels');
});

test('an admin renames a channel', async () => {
  const { ana, ben, group, channel } = await newChatClub(server);
  await ana.api.patch(`/channels/${channel.id}`).send({ name: ' Cake ' });
  expect(await namesIn(ben, group)).toEqual(['Cake']);
});

test('channels left out of a new order follow the rest', async () => {
  const { ana, group, channel } = await newChatClub(server);
  await create(ana, group, 'Kit');
  const { body: cake } = await create(ana, group, 'Cake');
  await ana.api
    .put(`/groups/${group.id}/channels/order`)
    .send({ channelIds: [cake.id] })
    .expect(200);
  expect(await namesIn(ana, group)).toEqual(['Cake', channel.name, 'Kit']);
});

test('a deleted channel takes its messages with it', async () => {
  const { ana, ben, group, channel } = await newChatClub(server);
  await create(ana, group, 'Kit');
  const message = await say(ben, channel);
  await react(ana, message);
  await ana.api.delete(`/channels/${channel.id}`).expect(204);
  await ben.api.get(`/messages/${message.id}`).expect(404);
});

test('the last channel stays, even when two are deleted at once', async () => {
  const { ana, group } = await newChatClub(server);
  await create(ana, group, 'Kit');
  const channels = await channelsOf(ana, group);
  const answers = await Promise.all(
    channels.map(({ id }) => ana.api.delete(`/channels/${id}`))
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([204, 409]);
});

test('a member who is no admin cannot manage channels', async () => {
  const { ben, group, channel } = await newChatClub(server);
  await create(ben, group, 'Kit').expect(403);
  await ben.api
    .patch(`/channels/${channel.id}`)
    .send({ name: 'x' })
    .expect(403);
  await ben.api
    .put(`/groups/${group.id}/channels/order`)
    .send({ channelIds: [] })
    .expect(403);
  await ben.api.delete(`/channels/${channel.id}`).expect(403);
});
