import { expect, test } from 'vitest';
import {
  EMPTY_CHAT_HISTORY,
  shownMessages,
  withCatchUp,
  withChatFrame,
  withMessages,
  withOlderPage,
} from '../history';

const message = (seq, revision = seq) => ({ id: `m${seq}`, seq, revision });
const seqsIn = history => shownMessages(history).map(({ seq }) => seq);
const newestPage = (seq, nextCursor) => ({
  items: [message(seq)],
  nextCursor,
  checkpoint: { revision: seq, blocks: 'none' },
  deliveredSeq: 0,
  startsOver: true,
});
const atFive = withCatchUp(EMPTY_CHAT_HISTORY, newestPage(5, 'before 5'));

test('a late copy does not undo a newer one', () => {
  const history = withMessages(EMPTY_CHAT_HISTORY, [
    message(1, 7),
    message(1, 3),
  ]);
  expect(shownMessages(history)).toEqual([message(1, 7)]);
});

test('a frame does not move the checkpoint', () => {
  const history = withChatFrame(atFive, {
    type: 'message',
    message: message(9),
  });
  expect(history.checkpoint.revision).toBe(5);
});

test('ticks never go back', () => {
  const frames = [5, 3].map(deliveredSeq => ({
    type: 'delivered',
    deliveredSeq,
  }));
  expect(frames.reduce(withChatFrame, atFive).deliveredSeq).toBe(5);
});

test('a change to a message whose page is not loaded is not shown', () => {
  expect(seqsIn(withMessages(atFive, [message(1, 6)]))).toEqual([5]);
});

test('an older page goes under the newer ones', () => {
  const page = { items: [message(4), message(3)], nextCursor: 'before 3' };
  expect(seqsIn(withOlderPage(atFive, 'before 5', page))).toEqual([5, 4, 3]);
});

test('starting over keeps only what arrived while it was being fetched', () => {
  const history = withMessages(atFive, [message(901)]);
  expect(seqsIn(withCatchUp(history, newestPage(900, null)))).toEqual([
    901, 900,
  ]);
});

test('a page that was asked for before starting over is dropped', () => {
  const history = withCatchUp(atFive, newestPage(900, 'before 900'));
  const page = { items: [message(4)], nextCursor: null };
  expect(seqsIn(withOlderPage(history, 'before 5', page))).toEqual([900]);
});
