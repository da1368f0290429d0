import { randomUUID } from 'node:crypto';
import { DEFAULT_ALERTS } from '@softpedal/shared';
import { expect, test, vi } from 'vitest';
import {
  mute,
  newChatClub,
  openDirect,
  say,
} from '../../../../dev/testing/chat';
import { newPhoto, newVoiceNote } from '../../../../dev/testing/media';
import { newRider } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/testServer';
import { notify } from '../../../services/notifications/notify';

const server = await startTestServer();

const rideId = randomUUID();
const about = { rideId, rideTitle: 'Café loop', riderName: 'Ana' };
const pushesTo = rider =>
  server.pushes.filter(push => push.userId === rider.id);
const setAlerts = (rider, alerts) =>
  rider.api.patch('/me/settings').send({ alerts }).expect(200);

test.each([
  ['rideChanged', 'Café loop', `softpedal://rides/${rideId}`],
  ['rideCancelled', 'Café loop', `softpedal://rides/${rideId}`],
  ['rideInvitation', 'Café loop', `softpedal://rides/${rideId}`],
  ['crewStarting', 'Café loop', `softpedal://rides/${rideId}`],
  ['sos', 'SOS from Ana', `softpedal://rides/${rideId}/live`],
  ['sosCleared', 'Ana is OK', `softpedal://rides/${rideId}/live`],
  ['followRequest', 'Ana', 'softpedal://profile'],
])('%s is headed "%s" and opens its screen', async (kind, title, link) => {
  const rider = await newRider(server);
  await notify(server.context, [rider.id], { kind, ...about });
  expect(pushesTo(rider)).toMatchObject([{ kind, title, link }]);
});

test.each([
  ['rideChanges', 'rideChanged'],
  ['rideChanges', 'rideCancelled'],
  ['invitations', 'rideInvitation'],
  ['crewStarting', 'crewStarting'],
  ['followRequests', 'followRequest'],
])('switching %s off stops %s', async (alert, kind) => {
  const rider = await newRider(server);
  await setAlerts(rider, { [alert]: false });
  await notify(server.context, [rider.id], { kind, ...about });
  expect(pushesTo(rider)).toEqual([]);
});

test('an SOS gets through with every switch off', async () => {
  const rider = await newRider(server);
  await setAlerts(
    rider,
    Object.fromEntries(Object.keys(DEFAULT_ALERTS).map(alert => [alert, false]))
  );
  await notify(server.context, [rider.id], { kind: 'sos', ...about });
  expect(pushesTo(rider)).toHaveLength(1);
});

test('a name full of markup stays as it was typed', async () => {
  const rider = await newRider(server);
  const riderName = '<b>A&B</b> {{rideTitle}} $t(notifications.rideChanged) $&';
  await notify(server.context, [rider.id], {
    kind: 'crewStarting',
    ...about,
    riderName,
  });
  expect(pushesTo(rider)[0].body).toBe(`${riderName} has started riding.`);
});

test('a gateway that fails is logged, and fails nothing else', async () => {
  const rider = await newRider(server);
  const log = { error: vi.fn() };
  const push = { send: () => Promise.reject(new Error('Down')) };
  await notify({ ...server.context, log, push }, [rider.id], {
    kind: 'sos',
    ...about,
  });
  expect(log.error).toHaveBeenCalledOnce();
});

test('a gateway that never answers holds nothing up', async () => {
  const rider = await newRider(server);
  const push = { send: vi.fn(() => new Promise(() => undefined)) };
  await notify({ ...server.context, push }, [rider.id], {
    kind: 'sos',
    ...about,
  });
  expect(push.send).toHaveBeenCalledOnce();
});

test("a group's message names the channel and the sender", async () => {
  const { ana, ben, group, channel } = await newChatClub(server);
  await say(ana, channel, 'Usual loop?');
  expect(pushesTo(ben)).toMatchObject([
    {
      title: `${group.name} · ${channel.name}`,
      body: 'Ana: Usual loop?',
      link: `softpedal://chat/${channel.id}`,
    },
  ]);
});

test('the sender is not notified', async () => {
  const { ana, channel } = await newChatClub(server);
  await say(ana, channel);
  expect(pushesTo(ana)).toEqual([]);
});

test('attachments are previewed in words', async () => {
  const { ana, ben } = await newChatClub(server);
  const direct = await openDirect(ana, ben);
  await say(ana, direct, { type: 'photo', mediaId: (await newPhoto(ana)).id });
  await say(ana, direct, {
    type: 'voice',
    mediaId: (await newVoiceNote(ana)).id,
  });
  await say(ana, direct, {
    type: 'location',
    lat: 50,
    lng: 8,
    body: 'The quay',
  });
  await say(ana, direct, {
    type: 'rideInvite',
    rideId: (await newRide(ana)).id,
  });
  expect(pushesTo(ben).map(push => push.body)).toEqual([
    'Photo',
    'Voice message',
    'Location · The quay',
    'Ride invite',
  ]);
});

test('a channel is silent only while it is muted', async () => {
  const { ana, ben, channel } = await newChatClub(server);
  await mute(ben, channel);
  await say(ana, channel, 'Unheard');
  await mute(ben, channel, false);
  await say(ana, channel, 'Heard');
  expect(pushesTo(ben)).toMatchObject([{ body: 'Ana: Heard' }]);
});
