import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { EMPTY_CHAT_HISTORY, shownMessages } from '@softpedal/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  queueMessage,
  queueReaction,
} from '../packages/mobile/src/outbox/chatEntries';
import { chatApi } from '../packages/mobile/src/services/chat';
import {
  conversationOpened,
  selectHistory,
} from '../packages/mobile/src/store/chat/conversations';
import { selectUnsentEntries } from '../packages/mobile/src/store/outbox';
import { channelsOf } from '../packages/server/dev/testing/chat';
import { newGroup } from '../packages/server/dev/testing/groups';
import { newAccount } from './support/accounts';
import { startPocketPhone } from './support/pocketPhone';

const MESSAGES = 200;
const NAMES = ['Ana', 'Ben', 'Cat'];

const anyRider = fc.nat(NAMES.length - 1);
const TURNS = fc.sample(
  fc.record({
    sender: anyRider,
    /** Lets some requests finish, and leaves others in the air. */
    pauseMs: fc.nat(60),
    signal: fc.record({
      rider: anyRider,
      isLost: fc.constantFrom(true, false, false),
    }),
    emoji: fc.constantFrom('👍', '☕', null),
    reacts: fc.boolean(),
  }),
  { seed: 6, numRuns: MESSAGES, unbiased: true }
);

test('three riders whose signal keeps dropping end with the same 200 messages, ticks and reactions', async () => {
  const accounts = await Promise.all(NAMES.map(name => newAccount(name)));
  const group = await newGroup(accounts[0], accounts.slice(1));
  const [{ id: channelId }] = await channelsOf(accounts[0], group);
  const phones = await Promise.all(accounts.map(one => startPocketPhone(one)));
  const stores = phones.map(phone => phone.runtime.store);
  const historyIn = store =>
    selectHistory(store.getState(), channelId) ?? EMPTY_CHAT_HISTORY;
  stores.forEach(store => store.dispatch(conversationOpened(channelId)));

  const said = new Map();
  for (const { sender, pauseMs, signal, emoji, reacts } of TURNS) {
    const { outbox, store } = phones[sender].runtime;
    const senderId = accounts[sender].id;
    const message = {
      id: randomUUID(),
      type: 'text',
      body: `No. ${said.size}`,
    };
    said.set(message.id, { ...message, senderId, reactions: {} });
    await queueMessage(outbox, channelId, message);

    const [latest] = shownMessages(historyIn(store));
    if (reacts && latest) {
      said.get(latest.id).reactions[senderId] = emoji ?? undefined;
      await queueReaction(outbox, latest.id, emoji);
    }
    await delay(pauseMs);
    phones[signal.rider].world.set({ airplaneMode: signal.isLost });
  }
  phones.forEach(phone => phone.world.set({ airplaneMode: false }));
  await expect
    .poll(
      () => stores.flatMap(store => selectUnsentEntries(store.getState())),
      {
        timeout: 120_000,
      }
    )
    .toEqual([]);

  // Sorting is stable, so this keeps each rider's messages in their order.
  const bySender = messages =>
    messages
      .map(({ id, body, senderId, reactions }) => ({
        id,
        body,
        senderId,
        reactions,
      }))
      .sort((a, b) => a.senderId.localeCompare(b.senderId));

  async function scrollThrough(store) {
    const cursor = historyIn(store).olderCursor;
    const { getOlderMessages } = chatApi.endpoints;
    if (cursor)
      await store.dispatch(getOlderMessages.initiate({ channelId, cursor }));
    const history = historyIn(store);
    return {
      deliveredSeq: history.deliveredSeq,
      messages: bySender(shownMessages(history).reverse()),
    };
  }
  for (const store of stores) {
    await expect
      .poll(() => scrollThrough(store))
      .toEqual({
        deliveredSeq: MESSAGES,
        messages: bySender([...said.values()]),
      });
  }
  const [first, ...others] = stores.map(store =>
    shownMessages(historyIn(store)).map(({ id }) => id)
  );
  expect(others).toEqual([first, first]);
});
