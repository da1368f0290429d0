import { randomUUID } from 'node:crypto';
import { DEFAULT_ALERTS, SECOND_MS } from '@softpedal/shared';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  mute,
  newChatClub,
  openDirect,
  say,
} from '../../../../dev/testing/chat';
import { newPhoto, newVoiceNote } from '../../../../dev/testing/media';
import {
  kindsPushedTo,
  pushesTo,
  waitingFor,
} from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { block } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { inTransaction } from '../../../db/database';
import { notify } from '../../../services/notifications/notify';

const server = await startTestServer();

const rideId = randomUUID();
const about = { rideId, rideTitle: 'Café loop', riderName: 'Ana' };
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
  expect(await pushesTo(server, rider)).toMatchObject([{ kind, title, link }]);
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
  expect(await pushesTo(server, rider)).toEqual([]);
});

test('an SOS gets through with every switch off', async () => {
  const rider = await newRider(server);
  await setAlerts(
    rider,
    Object.fromEntries(Object.keys(DEFAULT_ALERTS).map(alert => [alert, false]))
  );
  await notify(server.context, [rider.id], { kind: 'sos', ...about });
  expect(await pushesTo(server, rider)).toHaveLength(1);
});

test('a name full of markup stays as it was typed', async () => {
  const rider = await newRider(server);
  const riderName = '<b>A&B</b> {{rideTitle}} $t(notifications.rideChanged) $&';
  await notify(server.context, [rider.id], {
    kind: 'crewStarting',
    ...about,
    riderName,
  });
  expect((await pushesTo(server, rider))[0].body).toBe(
    `${riderName} has started riding.`
  );
});

test.each([
  ['blocks', (reader, other) => block(reader, other)],
  ['is blocked by', (reader, other) => block(other, reader)],
])('a rider who %s another gets no notice of theirs', async (_, part) => {
  const [reader, other] = [await newRider(server), await newRider(server)];
  await part(reader, other);
  await notify(server.context, [reader.id], {
    kind: 'rideChanged',
    ...about,
    riderId: other.id,
  });
  expect(await pushesTo(server, reader)).toEqual([]);
});

test('a notice is undone with its transaction', async () => {
  const rider = await newRider(server);
  const work = inTransaction(server.context, async transaction => {
    await notify(transaction, [rider.id], { kind: 'rideCancelled', ...about });
    throw new Error('Undone');
  });
  await expect(work).rejects.toThrow('Undone');
  expect(await pushesTo(server, rider)).toEqual([]);
});

describe('when the gateway fails once', () => {
  let rider, send;
  beforeEach(async () => {
    rider = await newRider(server);
    send = vi.spyOn(server.context.push, 'send');
    send.mockRejectedValueOnce(new Error('Down'));
    await notify(server.context, [rider.id], {
      kind: 'rideInvitation',
      ...about,
    });
    await server.context.noticeQueue.flush();
    return () => send.mockRestore();
  });

  test('the notice is sent again under the same id', async () => {
    server.skipTime(2 * SECOND_MS);
    const [, firstTry] = send.mock.calls[0];
    expect(await pushesTo(server, rider)).toMatchObject([{ id: firstTry.id }]);
  });

  test('the notice waits for the phone once', async () => {
    server.skipTime(2 * SECOND_MS);
    expect(await waitingFor(server, rider)).toHaveLength(1);
  });

  test('later news of the same ride does not overtake it', async () => {
    await notify(server.context, [rider.id], {
      kind: 'rideCancelled',
      ...about,
    });
    await server.context.noticeQueue.flush();
    server.skipTime(2 * SECOND_MS);
    expect(await kindsPushedTo(server, rider)).toEqual([
      'rideInvitation',
      'rideCancelled',
    ]);
  });
});

test('an SOS passes a notice that the gateway does not answer', async () => {
  const rider = await newRider(server);
  let answer;
  const send = vi.spyOn(server.context.push, 'send');
  send.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  onTestFinished(() => {
    answer();
    send.mockRestore();
  });
  await notify(server.context, [rider.id], { kind: 'rideCancelled', ...about });
  await vi.waitUntil(() => send.mock.calls.length, 30_000);

  await notify(server.context, [rider.id], { kind: 'sos', ...about });
  await vi.waitUntil(() => send.mock.calls.length > 1, 8_000);
  expect(send.mock.lastCall).toMatchObject([rider.id, { kind: 'sos' }]);
});

test("a group's message names the channel and the sender", async () => {
  const { ana, ben, group, channel } = await newChatClub(server);
  await say(ana, channel, 'Usual loop?');
  expect(await pushesTo(server, ben)).toMatchObject([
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
  expect(await pushesTo(server, ana)).toEqual([]);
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
  expect((await pushesTo(server, ben)).map(push => push.body)).toEqual([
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
  // A mute is applied when the notice is delivered.
  await server.context.noticeQueue.flush();
  await mute(ben, channel, false);
  await say(ana, channel, 'Heard');
  expect(await pushesTo(server, ben)).toMatchObject([{ body: 'Ana: Heard' }]);
});
