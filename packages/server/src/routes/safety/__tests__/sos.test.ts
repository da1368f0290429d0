import { MINUTE_MS } from '@softpedal/shared';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { pushesTo } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import {
  declineRide,
  joinRide,
  newRide,
  press,
  removeFromRide,
  rideUnderway,
} from '../../../../dev/testing/rides';
import { addContact, block, raiseSos } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

let maya, tom, sam, ride;
beforeEach(async () => {
  maya = await newRider(server, 'Maya');
  tom = await newRider(server, 'Tom');
  sam = await addContact(maya);
  ride = await rideUnderway(tom, maya);
});

const inMinutes = minutes => new Date(Date.now() + minutes * MINUTE_MS);
const send = async (path, at) =>
  (await maya.api.post(`/rides/${ride.id}/${path}`).send({ at }).expect(200))
    .body;
const raise = (at?) => send('sos', at);
const clear = (at?) => send('sos/clear', at);
const sosPushes = async someone =>
  (await pushesTo(server, someone)).filter(push => /^sos/.test(push.kind));
const toldTo = async someone =>
  (await sosPushes(someone)).map(push => push.kind);

test('an SOS reaches the open socket of another attendee', async () => {
  const socket = await connect(server, tom);
  await raise();
  expect(await socket.waitFor('sos')).toEqual({
    type: 'sos',
    rideId: ride.id,
    userId: maya.id,
    active: true,
  });
});

test('the ride shows the rider as in SOS', async () => {
  await raise();
  const { body } = await tom.api.get(`/rides/${ride.id}`);
  expect(body.attendees).toContainEqual(
    expect.objectContaining({ userId: maya.id, liveState: 'sos' })
  );
});

test('each contact is sent a link of their own', async () => {
  const ali = await addContact(maya);
  const { links } = await raise();
  expect(links).toMatchObject([
    { contactId: sam.id, url: (await sosPushes(sam))[0].link },
    { contactId: ali.id, url: (await sosPushes(ali))[0].link },
  ]);
  expect(links[0].url).not.toBe(links[1].url);
});

test('a contact who is switched off gets nothing', async () => {
  const ali = await addContact(maya, { notifyOnSos: false });
  expect((await raise()).links).toMatchObject([{ contactId: sam.id }]);
  expect(await toldTo(ali)).toEqual([]);
});

test('a contact added during an SOS is alerted, and nobody twice', async () => {
  await raise();
  const ali = await addContact(maya);
  expect(await Promise.all([ali, sam, tom].map(toldTo))).toEqual([
    ['sos'],
    ['sos'],
    ['sos'],
  ]);
});

test('a contact switched on during an SOS is alerted', async () => {
  const ali = await addContact(maya, { notifyOnSos: false });
  await raise();
  await maya.api.patch(`/contacts/${ali.id}`).send({ notifyOnSos: true });
  expect(await toldTo(ali)).toEqual(['sos']);
});

test('a contact saved at the same moment as an SOS is alerted', async () => {
  const [ali] = await Promise.all([addContact(maya), raise()]);
  expect(await toldTo(ali)).toContain('sos');
});

test('an SOS is listed for its rider alone, until it is cleared', async () => {
  const listFor = async ({ api }) => (await api.get('/me/sos')).body.items;
  const sos = await raise();
  expect(await listFor(maya)).toEqual([{ ...sos, rideId: ride.id }]);
  expect(await listFor(tom)).toEqual([]);
  await clear();
  expect(await listFor(maya)).toEqual([]);
});

test('a repeat gives the same links and alerts nobody again', async () => {
  expect(await raise()).toEqual(await raise());
  expect([await toldTo(sam), await toldTo(tom)]).toEqual([['sos'], ['sos']]);
});

test('a push that fails is sent again with no second press', async () => {
  vi.spyOn(server.context.push, 'send').mockRejectedValue(new Error('Away'));
  await raise();
  await server.context.noticeQueue.flush();
  vi.restoreAllMocks();
  server.skipTime(10_000);
  expect(await toldTo(sam)).toEqual(['sos']);
});

test('everyone alerted is told once that the rider is OK', async () => {
  await raise();
  await clear();
  await clear();
  expect(await toldTo(sam)).toEqual(['sos', 'sosCleared']);
  expect(await toldTo(tom)).toEqual(['sos', 'sosCleared']);
});

test('a rider who left after the alert is told too', async () => {
  const ida = await newRider(server);
  await joinRide(ida, ride);
  await raise();
  await declineRide(ida, ride);
  await clear();
  expect(await toldTo(ida)).toEqual(['sos', 'sosCleared']);
});

test('a blocked attendee is not alerted', async () => {
  await block(maya, tom);
  expect((await raise()).unreachedCount).toBe(0);
  expect(await toldTo(tom)).toEqual([]);
});

test('a removed rider still reaches their contacts, but not the ride', async () => {
  await removeFromRide(tom, ride, maya);
  await raise();
  expect([await toldTo(sam), await toldTo(tom)]).toEqual([['sos'], []]);
});

test('a stranger whose Start won no place cannot alert the ride', async () => {
  for (const rider of [tom, maya]) await press(rider, ride, 'finish');
  const stranger = await newRider(server);
  await press(stranger, ride, 'start');
  await raiseSos(stranger, ride.id);
  expect(await toldTo(tom)).toEqual([]);
});

test('only the rider clears their SOS', async () => {
  await raise();
  await tom.api.post(`/rides/${ride.id}/sos/clear`).expect(200);
  await press(maya, ride, 'finish');
  expect((await maya.api.get(`/rides/${ride.id}/sos`)).body.active).toBe(true);
});

test('another attendee cannot read the links', async () => {
  await raise();
  expect((await tom.api.get(`/rides/${ride.id}/sos`)).body.links).toEqual([]);
});

test('a stranger can neither read, raise nor clear an SOS', async () => {
  const { api } = await newRider(server);
  await raise();
  await api.get(`/rides/${ride.id}/sos`).expect(404);
  await api.post(`/rides/${ride.id}/sos`).expect(404);
  await api.post(`/rides/${ride.id}/sos/clear`).expect(404);
});

describe('an SOS still alerts', () => {
  test.each(['pause', 'finish'])(
    'when a later %s overtook it',
    async button => {
      await press(maya, ride, button);
      await raise(inMinutes(-5));
      expect([await toldTo(sam), await toldTo(tom)]).toEqual([
        ['sos'],
        ['sos'],
      ]);
    }
  );

  test('on a cancelled ride', async () => {
    const cancelled = await newRide(tom);
    await joinRide(maya, cancelled);
    await press(tom, cancelled, 'cancel');
    await raiseSos(maya, cancelled.id);
    expect([await toldTo(sam), await toldTo(tom)]).toEqual([['sos'], ['sos']]);
  });

  test('when the phone has lost the date', async () => {
    expect((await raise(new Date(0))).active).toBe(true);
  });

  test('after a clearing from a clock that ran fast', async () => {
    await clear(inMinutes(30));
    expect((await raise(inMinutes(1))).active).toBe(true);
  });
});

describe.each([
  { clock: 'right', minute: -10 },
  { clock: 'fast', minute: 10 },
])('from a phone whose clock is $clock', ({ minute }) => {
  const [first, second, third] = [0, 1, 2].map(n => inMinutes(minute + n));

  test('a repeat after its clearing stays cleared', async () => {
    await raise(first);
    await clear(second);
    expect((await raise(first)).active).toBe(false);
  });

  test('a second SOS alerts again', async () => {
    await raise(first);
    await clear(second);
    await raise(third);
    expect(await toldTo(sam)).toEqual(['sos', 'sosCleared', 'sos']);
  });

  test('a late clearing does not end a newer SOS', async () => {
    await raise(first);
    await raise(third);
    expect((await clear(second)).active).toBe(true);
  });
});

test('an SOS that arrives after its own clearing alerts nobody', async () => {
  await clear(inMinutes(-1));
  await raise(inMinutes(-2));
  expect([await toldTo(sam), await toldTo(tom)]).toEqual([[], []]);
});
