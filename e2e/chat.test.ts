import { MINUTE_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  channelsOf,
  messagesIn,
  say,
} from '../packages/server/dev/testing/chat';
import { newGroup } from '../packages/server/dev/testing/groups';
import { newRide } from '../packages/server/dev/testing/rides';
import { newAccount } from './support/accounts';
import { openPhone } from './support/phone';
import { placeInTown } from './support/twoRiders';

async function newClub(adminName = 'Ana Kovac') {
  const ana = await newAccount(adminName);
  const tom = await newAccount('Tom Baker');
  const group = await newGroup(ana, [tom]);
  const [channel] = await channelsOf(ana, group);
  return { ana, tom, group, channel };
}

async function openChannel(account, channel, options = {}) {
  const phone = await openPhone(account, options);
  await phone.openLink(`softpedal://chat/${channel.id}`);
  await phone.sees('Harbour Wheelers · 2 members');
  return phone;
}

async function send(phone, text) {
  await phone.type('Message', text);
  await phone.press('Send');
}

async function attach(phone, kind) {
  await phone.press('Attach');
  await phone.press(kind);
}

const button = (phone, name) => phone.page.getByRole('button', { name });

/** Ana and Tom, each with the club's channel on screen. */
async function bothInChannel() {
  const { ana, tom, channel } = await newClub();
  const position = await placeInTown(ana);
  const anas = await openChannel(ana, channel, {
    world: { position, locationPermission: 'always' },
  });
  return { ana, anas, toms: await openChannel(tom, channel) };
}

test('a message gets its second tick when it reaches the other phone', async () => {
  const { ana, tom, channel } = await newClub();
  const anas = await openChannel(ana, channel);
  await send(anas, 'Dry on Saturday. Usual loop?');
  await anas.marker('Sent').waitFor();

  await openPhone(tom);

  await expect.poll(() => anas.marker('Delivered').count()).toBe(1);
});

test('a new message shows as unread in the thread list', async () => {
  const { ana, tom, channel } = await newClub();
  const toms = await openPhone(tom);
  await toms.openTab('Chat');

  await say(ana, channel, 'Dry on Saturday. Usual loop?');

  await expect.poll(() => button(toms, '1 unread message').count()).toBe(1);
  await toms.screenshot('threads');
});

test('a reaction reaches the sender', async () => {
  const { anas, toms } = await bothInChannel();
  await send(anas, 'Dry on Saturday. Usual loop?');

  await toms.press('Dry on Saturday. Usual loop?');
  await toms.screenshot('message-options');
  await toms.press('React with 👍');

  await expect.poll(() => anas.text('👍 1').count()).toBe(1);
});

test('an invite to a private ride is answered in the conversation', async () => {
  const { ana, anas, toms } = await bothInChannel();
  const ride = await newRide(ana, { visibility: 'private' });
  await attach(anas, 'Ride invite');
  await button(anas, ride.title).click();
  await anas.press('Invite everyone');

  await toms.press("I'm going");

  await toms.sees('You are going');
  await toms.screenshot('conversation');
  expect((await ana.api.get(`/rides/${ride.id}`)).body.goingCount).toBe(2);
});

test('a voice message plays on the other phone', async () => {
  const { anas, toms } = await bothInChannel();
  await toms.press('Record a voice message');
  await toms.sees('Recording');
  await toms.skipTime(MINUTE_MS);
  await toms.press('Send voice message');

  await anas.press('Play voice message');

  await expect.poll(() => anas.text(/^0:(?!00)\d\d$/).count()).toBe(1);
});

test("a location opens in the other phone's maps", async () => {
  const { anas, toms } = await bothInChannel();
  await attach(anas, 'Location');
  await anas.screenshot('send-location');
  await anas.press('Send location');

  await button(toms, 'in Maps').click();

  expect((await toms.world()).handovers).toMatchObject([{ to: 'maps' }]);
});

test('a photo arrives with its caption', async () => {
  const { anas, toms } = await bothInChannel();
  await attach(anas, 'Take a photo');
  await anas.type('Caption', 'The view from last week');

  await anas.press('Send photo');

  await toms.sees('The view from last week');
  await expect.poll(() => button(toms, 'Photo').locator('img').count()).toBe(1);
});

test('messages written with no signal outlive a relaunch and arrive once, in order', async () => {
  const { ana, tom, channel } = await newClub();
  await say(tom, channel, 'Where are you?');
  const anas = await openChannel(ana, channel);
  const toms = await openChannel(tom, channel);
  await anas.sees('Where are you?');

  await anas.setWorld({ airplaneMode: true });
  await send(anas, 'Puncture');
  await send(anas, 'Ride on');
  await anas.marker('Waiting to send').waitFor();
  await anas.relaunch();
  await anas.openTab('Chat');
  await button(anas, 'Harbour Wheelers').click();
  await anas.sees('Where are you?');
  await anas.marker('Waiting to send').waitFor();
  await anas.screenshot('conversation-offline');
  await anas.setWorld({ airplaneMode: false });

  await toms.sees('Ride on');
  expect(await toms.text('Puncture').count()).toBe(1);
  expect((await messagesIn(tom, channel)).map(({ body }) => body)).toEqual([
    'Ride on',
    'Puncture',
    'Where are you?',
  ]);
});

test('a name and a message full of HTML show as text', async () => {
  const name = '<b>Ana</b>';
  const html = '<img src=x onerror="alert(1)"> &amp; <script>alert(2)</script>';
  const { ana, tom, channel } = await newClub(name);
  const toms = await openChannel(tom, channel);

  await say(ana, channel, html);

  await toms.sees(name);
  await toms.sees(html);
  expect(await toms.page.locator('img[src="x"]').count()).toBe(0);
});

test('a conversation closes on the phone of a member who is removed', async () => {
  const { ana, tom, group, channel } = await newClub();
  await say(ana, channel, 'The gate code is 4711');
  const toms = await openChannel(tom, channel);
  await toms.sees('The gate code is 4711');

  await ana.api.delete(`/groups/${group.id}/members/${tom.id}`).expect(204);

  await toms.sees('This is no longer available.');
  expect(await toms.page.getByText('gate code').count()).toBe(0);
});

test('with 120 unread messages, a chat opens at the first of them', async () => {
  const { ana, tom, channel } = await newClub();
  for (let count = 1; count <= 120; count++)
    await say(ana, channel, `No. ${count}`);

  const toms = await openChannel(tom, channel);

  await toms.sees('New messages');
  const topOf = async text => (await toms.text(text).boundingBox()).y;
  await expect.poll(() => topOf('No. 1')).toBeGreaterThan(0);
  await toms.screenshot('chat-first-unread');
});
