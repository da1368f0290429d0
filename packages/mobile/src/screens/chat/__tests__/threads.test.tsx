import { asSinglePage } from '@softpedal/shared';
import { act, screen, within } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  CHANNEL_ID,
  CHANNEL_PATH,
  chatServer,
  sampleChannel,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import { TOM } from '../../../../dev/testing/records/rides';
import { openTab, press, showApp, type } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const startWithOneUnread = () =>
  startSignedInPhone({ server: chatServer([sampleMessage(1)]) });

async function openThreads(phone) {
  await showApp(phone);
  await openTab('Chat');
}

async function relaunchWithNoSignal() {
  const phone = await startWithOneUnread();
  phone.world.set({ airplaneMode: true });
  await phone.runtime.flush();
  await openThreads(await phone.relaunch());
}

async function sendAndGoBack(text: string) {
  await press(/weekend-rides/);
  await type('Message', text);
  await press('Send');
  await press('Back');
}

const tabBadge = () =>
  within(screen.getByLabelText(/^Chat/)).queryByText('1', { hidden: true });

test("the tab's badge outlives a relaunch with no signal", async () => {
  await relaunchWithNoSignal();
  expect(tabBadge()).not.toBeNull();
});

test('a message that waits is the last one of its thread', async () => {
  await relaunchWithNoSignal();
  await sendAndGoBack('Puncture');
  expect(
    screen.getByRole('button', { name: /Waiting to send, You: Puncture/ })
  ).toBeVisible();
});

test('a thread with a refused message says so', async () => {
  const phone = await startWithOneUnread();
  phone.server.on(
    `POST ${CHANNEL_PATH}/messages`,
    new Refusal('cannot_message')
  );
  await openThreads(phone);
  await sendAndGoBack('In!');
  expect(await screen.findByRole('button', { name: /Not sent/ })).toBeVisible();
});

test('a first direct message that waits puts its conversation in the list', async () => {
  const server = chatServer();
  const withTom = { kind: 'direct', name: TOM.displayName, peer: TOM };
  server.on('GET /channels', asSinglePage([]));
  server.on(`GET ${CHANNEL_PATH}`, { ...sampleChannel(), ...withTom });
  const phone = await startSignedInPhone({ server });
  await showApp(phone, `softpedal://chat/${CHANNEL_ID}`);
  await type('Message', 'Hello');
  await act(async () => phone.world.set({ airplaneMode: true }));

  await press('Send');
  await press('Back');
  await openTab('Chat');

  expect(
    screen.getByRole('button', { name: /Tom Baker.*You: Hello/ })
  ).toBeVisible();
});

test('two letters that find nobody do not say that no rider has the name', async () => {
  const phone = await startWithOneUnread();
  phone.server.on('GET /riders', asSinglePage([]));
  await openThreads(phone);
  await press('New message');
  await type('Search riders by name', 'to');
  expect(await screen.findByText('Keep typing')).toBeOnTheScreen();
});
