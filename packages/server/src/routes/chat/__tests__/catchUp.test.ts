import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  catchUpOn,
  newChatClub,
  openDirect,
  react,
  say,
} from '../../../../dev/testing/chat';
import { newPhoto } from '../../../../dev/testing/media';
import { block } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

test('a catch-up brings what is new, reacted to or deleted, and no more', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await say(ana, channel, 'Untouched');
  const liked = await say(ana, channel);
  const regretted = await say(ana, channel);
  const { checkpoint } = await catchUpOn(ben, channel);

  await react(ana, liked);
  await ana.api.delete(`/messages/${regretted.id}`);
  await say(ana, channel, 'New');
  expect(await catchUpOn(ben, channel, checkpoint)).toMatchObject({
    startsOver: false,
    items: [
      { body: 'New' },
      { deleted: true },
      { reactions: { [ana.id]: '👍' } },
    ],
  });
});

test('a phone that has missed a great deal starts over from the newest page', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  const { checkpoint } = await catchUpOn(ben, channel);
  const missed = Array.from({ length: 500 }, () => ({
    id: randomUUID(),
    channelId: channel.id,
    senderId: ana.id,
    type: 'text',
  }));
  await server.context.db.insertInto('messages').values(missed).execute();
  const { startsOver, items } = await catchUpOn(ben, channel, checkpoint);
  expect([startsOver, items.length, items[0].seq]).toEqual([
    true,
    PAGE_SIZE,
    500,
  ]);
});

test('a phone starts over after a block', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await say(ana, channel);
  const { checkpoint } = await catchUpOn(ben, channel);
  await block(ben, ana);
  expect(await catchUpOn(ben, channel, checkpoint)).toMatchObject({
    startsOver: true,
    items: [],
  });
});

test("a deleted account's messages and reactions leave other phones", async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await react(ben, await say(ana, channel, 'Stays'));
  await react(
    ben,
    await say(ben, channel, {
      type: 'photo',
      mediaId: (await newPhoto(ben)).id,
      body: 'Goes',
    })
  );
  await react(
    ben,
    await say(ben, await openDirect(ben, ana), {
      type: 'photo',
      mediaId: (await newPhoto(ben)).id,
    })
  );
  const { checkpoint } = await catchUpOn(ana, channel);

  await server.context.db
    .deleteFrom('users')
    .where('id', '=', ben.id)
    .execute();
  const { items } = await catchUpOn(ana, channel, checkpoint);
  expect(items.map(({ body, reactions }) => [body, reactions]).sort()).toEqual([
    ['', {}],
    ['Stays', {}],
  ]);
});
