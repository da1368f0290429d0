import { LIMITS, MINUTE_MS, SECOND_MS, asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  CHANNEL_ID,
  CHANNEL_PATH,
  chatServer,
  sampleChannel,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import { sampleRide } from '../../../../dev/testing/records/rides';
import { openTab, press, showApp, type } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const LINK = `softpedal://chat/${CHANNEL_ID}`;
const SEND = `POST ${CHANNEL_PATH}/messages`;
const QUESTION = sampleMessage(1, { body: 'Usual loop?' });

async function openConversation(server = chatServer([QUESTION])) {
  const phone = await startSignedInPhone({ server });
  await showApp(phone, LINK);
  await screen.findByLabelText('Message');
  return phone;
}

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

test('a recording stops by itself short of two minutes, ready to send', async () => {
  const { clock } = await openConversation();
  await press('Record a voice message');

  await act(() => clock.skip(3 * MINUTE_MS));

  expect(screen.getByText('1:58')).toBeVisible();
  expect(screen.getByLabelText('Send voice message')).toBeEnabled();
});

test('a voice message shows its length while it waits', async () => {
  const { clock, world } = await openConversation();
  await act(async () => world.set({ airplaneMode: true }));
  await press('Record a voice message');
  await act(() => clock.skip(14 * SECOND_MS));

  await press('Send voice message');

  await screen.findByLabelText('Play voice message');
  expect(screen.getByText('0:14')).toBeVisible();
});

test('an invite shows its ride while it waits', async () => {
  const server = chatServer([QUESTION]);
  server.on('GET /rides', asSinglePage([sampleRide({ title: 'Hill reps' })]));
  const { world } = await openConversation(server);
  await act(async () => world.set({ airplaneMode: true }));

  await press('Attach');
  await press('Ride invite');
  await press(/Hill reps/);

  await screen.findByLabelText('Waiting to send');
  expect(screen.getByText('Hill reps')).toBeVisible();
});

test('a cancelled recording sends nothing', async () => {
  const { clock, runtime } = await openConversation();
  await press('Record a voice message');
  await act(() => clock.skip(5 * SECOND_MS));

  await press('Cancel recording');

  expect(screen.getByLabelText('Message')).toBeVisible();
  expect(runtime.store.getState().outbox.entries).toEqual([]);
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

test('a location inside my zone is not sent when I think better of it', async () => {
  const server = chatServer([QUESTION]);
  const home = { id: CHANNEL_ID, name: 'Home', lat: 50, lng: 8, radiusM: 500 };
  server.on('GET /zones', asSinglePage([home]));
  const { runtime } = await openConversation(server);
  const confirm = jest.mocked(runtime.device.dialogs.confirm);
  confirm.mockResolvedValue(false);

  await press('Attach');
  await press('Location');
  await press('Send location');

  expect(confirm.mock.lastCall?.[0].message).toContain('Home');
  expect(server.callsTo(SEND)).toEqual([]);
});

test('a photo that finds the plan full opens the Paywall', async () => {
  const server = chatServer([QUESTION]);
  server.on(
    'POST /media',
    new Refusal('tier_limit', { allowance: 'storageBytes' })
  );
  await openConversation(server);

  await press('Attach');
  await press('Take a photo');
  await press('Send photo');

  expect(await screen.findAllByText(/Softpedal Plus/)).not.toHaveLength(0);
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

describe("a photo's caption", () => {
  async function typeCaptionAndClose(discards: boolean) {
    const { runtime } = await openConversation();
    jest.mocked(runtime.device.dialogs.confirm).mockResolvedValue(discards);
    await press('Attach');
    await press('Take a photo');
    await type('Caption', 'Top of the down');
    await press('Close');
  }

  test('stays when I decide not to discard it', async () => {
    await typeCaptionAndClose(false);
    expect(screen.getByDisplayValue('Top of the down')).toBeOnTheScreen();
  });

  test('goes with its sheet when I discard it', async () => {
    await typeCaptionAndClose(true);
    expect(screen.queryByDisplayValue('Top of the down')).toBeNull();
  });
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

test('photos that are picked together go as one message each', async () => {
  const { runtime, server } = await openConversation();
  const { photos } = runtime.device;
  const photo = await photos.pick();
  photos.pickSeveral.mockResolvedValue(
    ['a', 'b', 'c'].map(uri => ({ ...photo, uri }))
  );
  server.on('POST /media', {});

  await press('Attach');
  await press('Choose photos');
  await press('Send 3 photos');

  expect(server.callsTo(SEND)).toHaveLength(3);
});

test('a private ride is not sent to a channel unless I agree to invite them all', async () => {
  const server = chatServer([QUESTION]);
  const ride = sampleRide({ title: 'Hill reps', visibility: 'private' });
  server.on('GET /rides', asSinglePage([ride]));
  const { runtime } = await openConversation(server);
  jest.mocked(runtime.device.dialogs.confirm).mockResolvedValue(false);

  await press('Attach');
  await press('Ride invite');
  await press(/Hill reps/);

  expect(server.callsTo(SEND)).toEqual([]);
});

test('two letters that find nobody do not say that no rider has the name', async () => {
  const phone = await startSignedInPhone({ server: chatServer([QUESTION]) });
  phone.server.on('GET /riders', asSinglePage([]));
  await showApp(phone);
  await openTab('Chat');
  await press('New message');
  await type('Search riders by name', 'to');
  expect(await screen.findByText('Keep typing')).toBeOnTheScreen();
});
