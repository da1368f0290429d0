import { tickCount } from '@softpedal/shared';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  catchUpOn,
  confirmDelivery,
  messagesIn,
  newChatClub,
  openDirect,
  readUpTo,
  say,
  threadsOf,
} from '../../../../dev/testing/chat';
import { joinGroup, leaveGroup } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import { block } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const ticksOn = async (message, rider) =>
  tickCount(message, await catchUpOn(rider, { id: message.channelId }));

/** Ana's message has reached Ben, and not yet Cat. */
async function halfDelivered() {
  const club = await newChatClub(server);
  const message = await say(club.ana, club.channel);
  await confirmDelivery(club.ben, message);
  return { ...club, message };
}

test('a message has one tick while anyone lacks it', async () => {
  const { ana, message } = await halfDelivered();
  expect(await ticksOn(message, ana)).toBe(1);
});

test('the sender sees whom a message has reached', async () => {
  const { ana, ben, channel } = await halfDelivered();
  expect(await messagesIn(ana, channel)).toMatchObject([
    { deliveredTo: [ben.id] },
  ]);
});

test('the last receipt sends the second tick', async () => {
  const { ana, cat, channel, message } = await halfDelivered();
  const socket = await connect(server, ana);
  await confirmDelivery(cat, message);
  expect(await socket.waitFor('delivered')).toMatchObject({
    channelId: channel.id,
    deliveredSeq: message.seq,
  });
});

test('reading a message delivers it', async () => {
  const { ana, cat, message } = await halfDelivered();
  await readUpTo(cat, message);
  expect(await ticksOn(message, ana)).toBe(2);
});

test('nobody waits for a member who joined later', async () => {
  const { ana, cat, group, message } = await halfDelivered();
  await joinGroup(await newRider(server), group);
  await confirmDelivery(cat, message);
  expect(await ticksOn(message, ana)).toBe(2);
});

test('nobody waits for a member who has left', async () => {
  const { ana, cat, group, message } = await halfDelivered();
  await leaveGroup(cat, group);
  expect(await ticksOn(message, ana)).toBe(2);
});

test('nobody waits for a member who has blocked the sender', async () => {
  const { ana, cat, message } = await halfDelivered();
  await block(cat, ana);
  expect(await ticksOn(message, ana)).toBe(2);
});

test('a message that nobody has received keeps one tick', async () => {
  const { ana, ben, cat, channel, group } = await newChatClub(server);
  await leaveGroup(ben, group);
  await block(cat, ana);
  expect(await ticksOn(await say(ana, channel), ana)).toBe(1);
});

test("a stranger's receipt counts for nothing", async () => {
  const { ana, ben, channel, message } = await halfDelivered();
  await confirmDelivery(await newRider(server), message);
  const [{ deliveredTo }] = await messagesIn(ana, channel);
  expect(deliveredTo).toEqual([ben.id]);
});

test('one call carries the receipts of several channels', async () => {
  const { ana, cat, message } = await halfDelivered();
  const direct = await say(ana, await openDirect(ana, cat));
  await confirmDelivery(cat, message, direct);
  expect(await threadsOf(ana)).toMatchObject([
    { deliveredSeq: 1 },
    { deliveredSeq: 1 },
  ]);
});

test('a receipt cannot cover a message that is yet to be sent', async () => {
  const { ana, ben } = await newChatClub(server);
  const direct = await openDirect(ana, ben);
  await confirmDelivery(ben, { channelId: direct.id, seq: 99 });
  expect(await ticksOn(await say(ana, direct), ana)).toBe(1);
});

test('after a long wait, the second tick catches up in steps', async () => {
  const { ana, ben, cat, group, channel } = await newChatClub(server);
  await sql`
    insert into messages (id, channel_id, sender_id, type, body, sent_at)
    select gen_random_uuid(), ${channel.id}, ${ana.id}, 'text', 'Coffee?', now()
    from generate_series(1, 1200)
  `.execute(server.context.db);
  await confirmDelivery(ben, await say(ana, channel));
  await leaveGroup(cat, group);
  const reached = async () => (await catchUpOn(ana, channel)).deliveredSeq;
  expect([await reached(), await reached(), await reached()]).toEqual([
    500, 1000, 1201,
  ]);
});
