import { asSinglePage, LIMITS, MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  CHANNEL_PATH,
  chatServer,
  sampleChannel,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { LINK, openConversation, QUESTION, SEND } from './openConversation';

async function send(text: string) {
  await type('Message', text);
  await press('Send');
}

test('a refused message says why, and goes when it is retried', async () => {
  const server = chatServer([QUESTION]);
  server.on(SEND, new Refusal('cannot_message'));
  await openConversation(server);
  await send('In!');
  await screen.findByText('Not sent. You cannot message this rider.');

  server.on(SEND, ({ body }) => sampleMessage(2, body as object));
  await press('Retry');

  expect(screen.queryByText(/Not sent/)).toBeNull();
  expect(screen.getByText('In!')).toBeVisible();
});

test('history and a half-typed message outlive a relaunch with no signal', async () => {
  const phone = await openConversation();
  await type('Message', 'Only if we st');
  await act(async () => phone.world.set({ airplaneMode: true }));
  screen.unmount();
  await phone.runtime.flush();

  await showApp(await phone.relaunch(), LINK);

  expect(await screen.findByText('Usual loop?')).toBeVisible();
  expect(screen.getByDisplayValue('Only if we st')).toBeVisible();
});

test('the limit counts an emoji as one character', async () => {
  await openConversation();
  const longest = '🚴‍♀️'.repeat(LIMITS.messageCharacters);

  await type('Message', longest);
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

  await type('Message', `${longest}!`);
  expect(screen.getByText('Too long: 2,001 of 2,000 characters')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('reaching the top fetches the page before', async () => {
  const server = chatServer([sampleMessage(2)]);
  server.on(`GET ${CHANNEL_PATH}/changes`, {
    items: [sampleMessage(2)],
    nextCursor: 'before-2',
    checkpoint: { revision: 2, blocks: '' },
    deliveredSeq: 0,
    startsOver: true,
  });
  server.on(`GET ${CHANNEL_PATH}/messages`, asSinglePage([QUESTION]));
  await openConversation(server);
  const newest = await screen.findByText('Message 2');

  await act(async () => fireEvent(newest, 'endReached'));

  expect(await screen.findByText('Usual loop?')).toBeVisible();
});

test.each([
  ['admin', 1],
  ['member', 0],
] as const)(
  "Delete on another's message, for a group's %s: %i",
  async (myRole, count) => {
    const server = chatServer([QUESTION]);
    server.on(/^GET \/groups\/[\w-]+$/, sampleGroup({ myRole }));
    await openConversation(server);

    await press('Usual loop?');

    await screen.findByText('Report');
    expect(screen.queryAllByText('Delete')).toHaveLength(count);
  }
);

test('a web address opens without the full stop after it', async () => {
  const body = 'Route: https://example.org/loop?day=6.';
  const { world } = await openConversation(
    chatServer([sampleMessage(1, { body })])
  );

  await press(/example.org/, 'link');

  expect(world.get().handovers).toEqual([
    { to: 'web', text: 'https://example.org/loop?day=6' },
  ]);
});

test('what was read with no signal is reported when it returns', async () => {
  const phone = await startSignedInPhone({ server: chatServer([QUESTION]) });
  phone.world.set({ airplaneMode: true });
  await showApp(phone, LINK);
  await screen.findByText('Usual loop?');

  await act(async () => phone.world.set({ airplaneMode: false }));
  await act(() => phone.clock.skip(SECOND_MS));

  expect(phone.server.callsTo(`PUT ${CHANNEL_PATH}/read`)).toMatchObject([
    { body: { seq: 1 } },
  ]);
});

test('a message that is deleted while it waits is never sent', async () => {
  const { clock, server, world } = await openConversation();
  await act(async () => world.set({ airplaneMode: true }));
  await send('Wrong chat');

  await press('Wrong chat');
  await press('Delete');
  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(SECOND_MS));

  expect(server.callsTo(SEND)).toEqual([]);
});

test('a conversation with a deleted account has nowhere to type', async () => {
  const server = chatServer([QUESTION]);
  const orphan = { ...sampleChannel([QUESTION]), kind: 'direct', peer: null };
  server.on('GET /channels', asSinglePage([orphan]));
  await showApp(await startSignedInPhone({ server }), LINK);
  await screen.findByText('You cannot message this rider.');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a message written with no signal keeps the time of its writing', async () => {
  const { clock, server, world } = await openConversation();
  await act(async () => world.set({ airplaneMode: true }));
  await send('Puncture');
  const writtenAt = new Date(clock.now()).toISOString();

  await act(() => clock.skip(MINUTE_MS));
  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(SECOND_MS));

  expect(server.callsTo(SEND)).toMatchObject([{ body: { writtenAt } }]);
});

test('a plain message that waits does not show as a reply', async () => {
  const { world } = await openConversation();
  await act(async () => world.set({ airplaneMode: true }));
  await send('Puncture');
  await screen.findByText('Puncture');
  expect(screen.queryByText(/^Reply to/)).toBeNull();
});

test('only the next message is the reply', async () => {
  const { server } = await openConversation();
  await press('Usual loop?');
  await press('Reply');

  await send('Yes');
  await send('Who has the pump?');

  const replies = server.callsTo(SEND).map(({ body }) => body.replyToId);
  expect(replies).toEqual([QUESTION.id, undefined]);
});

test("a reply quotes a message that is older than the phone's copy", async () => {
  const server = chatServer([sampleMessage(90, { replyToId: QUESTION.id })]);
  server.on(`GET /messages/${QUESTION.id}`, QUESTION);
  await openConversation(server);
  expect(await screen.findByText('Reply to Tom Baker')).toBeVisible();
});
