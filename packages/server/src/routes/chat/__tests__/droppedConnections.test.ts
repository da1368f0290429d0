import { randomUUID } from 'node:crypto';
import {
  EMPTY_CHAT_HISTORY,
  shownMessages,
  tickCount,
  withCatchUp,
  withChatFrame,
} from '@softpedal/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  catchUpOn,
  confirmDelivery,
  newChatClub,
  react,
  say,
} from '../../../../dev/testing/chat';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const MESSAGES = 200;

const oneIn = odds => fc.noBias(fc.nat(odds - 1)).map(roll => roll === 0);
const turn = fc.record({
  dropsBefore: oneIn(5),
  reconnectsAfter: oneIn(3),
  sendsTwice: oneIn(6),
  reaction: fc.constantFrom(null, '👍', '❤️'),
  deletes: oneIn(10),
  target: fc.nat(),
});

/** What the app does: apply frames as they come, and catch up on connecting. */
function newPhone(rider, channel) {
  let history = EMPTY_CHAT_HISTORY;
  let socket = null;

  async function catchUp() {
    const changes = await catchUpOn(rider, channel, history.checkpoint);
    history = withCatchUp(history, changes);
    await confirmDelivery(rider, ...shownMessages(history).slice(0, 1));
  }

  return {
    rider,
    shown: () =>
      shownMessages(history).map(({ deliveredTo, ...message }) => ({
        ...message,
        ticks: tickCount(message, history),
      })),
    drop() {
      socket?.removeAllListeners('message').terminate();
      socket = null;
    },
    async reconnect() {
      if (socket) return;
      ({ socket } = await connect(server, rider));
      socket.on('message', data => {
        const frame = JSON.parse(String(data));
        if (['message', 'reaction', 'delivered'].includes(frame.type)) {
          history = withChatFrame(history, frame);
        }
      });
      await catchUp();
    },
  };
}

async function play(phone, channel, turns) {
  const { rider } = phone;
  for (const [count, turn] of turns.entries()) {
    if (turn.dropsBefore) phone.drop();
    const draft = { id: randomUUID(), body: `Message ${count}` };
    await say(rider, channel, draft);
    if (turn.sendsTwice) await say(rider, channel, draft);

    const pick = messages => messages[turn.target % messages.length] ?? draft;
    const own = phone.shown().filter(message => message.senderId === rider.id);
    if (turn.reaction) await react(rider, pick(phone.shown()), turn.reaction);
    if (turn.deletes)
      await rider.api.delete(`/messages/${pick(own).id}`).expect(204);
    if (turn.reconnectsAfter) await phone.reconnect();
  }
}

test.each([1, 2])(
  'three riders whose connections drop end with one history (seed %i)',
  { timeout: 180_000 },
  async seed => {
    const { ana, ben, cat, channel } = await newChatClub(server);
    const phones = [ana, ben, cat].map(rider => newPhone(rider, channel));
    const turns = fc.sample(turn, { seed, numRuns: MESSAGES });
    const everyPhone = action => Promise.all(phones.map(action));

    await everyPhone(phone => phone.reconnect());
    await everyPhone((phone, seat) =>
      play(
        phone,
        channel,
        turns.filter((_, index) => index % phones.length === seat)
      )
    );
    await everyPhone(async phone => {
      await phone.reconnect();
      await expect
        .poll(phone.shown, { timeout: 15_000 })
        .toHaveLength(MESSAGES);
      await confirmDelivery(phone.rider, phone.shown()[0]);
    });

    const { items: stored } = await catchUpOn(ana, channel, {
      revision: 0,
      blocks: 'none',
    });
    const expected = stored
      .sort((a, b) => b.seq - a.seq)
      .map(({ deliveredTo, ...message }) => ({ ...message, ticks: 2 }));
    await everyPhone(phone =>
      expect.poll(phone.shown, { timeout: 15_000 }).toEqual(expected)
    );
  }
);
