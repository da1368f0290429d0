import {
  EMPTY_CHAT_HISTORY,
  withMessages,
  type Message,
} from '@softpedal/shared';
import {
  CHANNEL_ID,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import { MAYA, NOW } from '../../../../dev/testing/testPhone';
import type { OutboxEntry } from '../../../store/outbox';
import { chatRows } from '../chatRows';

const mine = (seq: number) => sampleMessage(seq, { senderId: MAYA.id });

function entry(changes: Partial<OutboxEntry>): OutboxEntry {
  const id = changes.id ?? 'unsent';
  return {
    id,
    command: {
      type: 'sendMessage',
      channelId: CHANNEL_ID,
      message: { id, type: 'text', body: 'Hello' },
    },
    waitsFor: [],
    state: 'queued',
    queuedAt: NOW,
    ...changes,
  };
}

/** Oldest first, as they are read. */
function rowsOf(
  messages: Message[],
  { unsent = [] as OutboxEntry[], deliveredSeq = 0, readSeq = 0 } = {}
) {
  const history = withMessages(
    { ...EMPTY_CHAT_HISTORY, deliveredSeq },
    messages
  );
  const channelId = CHANNEL_ID;
  return chatRows({ channelId, history, unsent, me: MAYA, readSeq }).reverse();
}

test('each day opens with its first message', () => {
  const rows = rowsOf([
    sampleMessage(1, { sentAt: '2027-01-05T12:00:00Z' }),
    sampleMessage(2),
    sampleMessage(3),
  ]);
  expect(rows.map(row => row.opensDay)).toEqual([true, true, false]);
});

test('a run ends where its ticks change, so that none is hidden', () => {
  const rows = rowsOf([mine(1), mine(2), mine(3)], {
    deliveredSeq: 2,
    unsent: [entry({})],
  });
  expect(rows.filter(row => row.closesRun).map(row => row.delivery)).toEqual([
    'delivered',
    'stored',
    'waiting',
  ]);
});

test('a message whose frame overtakes its answer shows once', () => {
  const rows = rowsOf([mine(1)], { unsent: [entry({ id: mine(1).id })] });
  expect(rows.map(row => row.delivery)).toEqual(['stored']);
});

test('a message is refused along with its photo', () => {
  const failure = { code: 'photo_too_large', status: 413 } as const;
  const unsent = [
    entry({
      id: 'photo',
      command: { type: 'uploadMedia' },
      state: 'failed',
      failure,
    }),
    entry({ waitsFor: ['photo'] }),
  ];
  expect(rowsOf([], { unsent })).toMatchObject([{ refusal: failure }]);
});

test('the latest unsent reaction shows at once', () => {
  const message = sampleMessage(1, { reactions: { [MAYA.id]: '👍' } });
  const unsent = ['😂', '☕'].map(emoji =>
    entry({ command: { type: 'setReaction', messageId: message.id, emoji } })
  );
  expect(rowsOf([message], { unsent })[0]?.message.reactions).toEqual({
    [MAYA.id]: '☕',
  });
});

test("what is new begins at someone else's message", () => {
  const rows = rowsOf([sampleMessage(1), mine(2), sampleMessage(3)], {
    readSeq: 1,
  });
  expect(rows.map(row => row.opensUnread)).toEqual([false, false, true]);
});

test('a renamed rider has one name', () => {
  const before = withMessages(EMPTY_CHAT_HISTORY, [sampleMessage(1)]);
  const sender = { ...sampleMessage(1).sender, displayName: 'Thomas' };
  const after = withMessages(before, [sampleMessage(2, { sender })]);
  expect(Object.values(after.messages).map(each => each.sender)).toEqual([
    sender,
    sender,
  ]);
});

test('a message written hours earlier with no signal shows its own time', () => {
  const rows = rowsOf([
    sampleMessage(1, { sentAt: '2027-01-05T12:00:00Z' }),
    sampleMessage(2, { sentAt: '2027-01-05T09:00:00Z' }),
  ]);
  expect(rows.map(row => row.closesRun)).toEqual([true, true]);
});
