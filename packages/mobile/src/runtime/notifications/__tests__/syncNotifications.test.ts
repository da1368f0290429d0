import {
  HOUR_MS,
  MINUTE_MS,
  rideReminderId,
  asSinglePage,
  type PushPayload,
  type Ride,
  type ServerFrame,
} from '@softpedal/shared';
import {
  CHANNEL_ID,
  chatServer,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import {
  RIDE_ID,
  sampleRide,
  TOM,
} from '../../../../dev/testing/records/rides';
import {
  NOW,
  startSignedInPhone,
  type TestPhone,
} from '../../../../dev/testing/testPhone';
import { queueMessage } from '../../../outbox/chatEntries';
import { conversationOpened } from '../../../store/chat/conversations';

const MESSAGE = sampleMessage(1);
const NEWS: PushPayload = {
  id: MESSAGE.id,
  kind: 'message',
  channelId: CHANNEL_ID,
  title: 'Tom Baker',
  body: 'Usual loop?',
  link: `softpedal://chat/${CHANNEL_ID}`,
};

const rideIn = (ms: number, changes: Partial<Ride> = {}) =>
  sampleRide({ startsAt: new Date(NOW + ms).toISOString(), ...changes });

const serverReminder = ({ id, startsAt, title }: Ride): PushPayload => ({
  id: rideReminderId(id, startsAt),
  kind: 'rideReminder',
  title,
  body: 'Starts soon.',
  link: `softpedal://rides/${id}`,
});

async function receive({ clock, server }: TestPhone, frame: ServerFrame) {
  server.sockets.broadcast(frame);
  await clock.skip(0);
}

const notify = (phone: TestPhone, payload: PushPayload) =>
  receive(phone, { type: 'notification', payload });

function setRides(phone: TestPhone, ...rides: Ride[]) {
  phone.server.on('GET /rides', asSinglePage(rides));
  return receive(phone, { type: 'changed', topics: ['rides'] });
}

let phone: TestPhone;
beforeEach(async () => {
  phone = await startSignedInPhone({ server: chatServer([MESSAGE]) });
});

test('the push token is registered', () => {
  expect(phone.server.callsTo('PUT /me/push-token')).toMatchObject([
    { body: { token: 'fake-push-token' } },
  ]);
});

test('permission is asked for once, with the first message sent', async () => {
  const { device, outbox } = phone.runtime;
  const ask = jest.spyOn(device.notifications, 'requestPermission');
  for (const { id, body } of [sampleMessage(2), sampleMessage(3)]) {
    await queueMessage(outbox, CHANNEL_ID, { id, body, type: 'text' });
    await phone.clock.skip(0);
  }
  expect(ask).toHaveBeenCalledTimes(1);
});

describe('a notification', () => {
  test('is shown', async () => {
    await notify(phone, NEWS);
    expect(phone.world.get().shown).toMatchObject([{ link: NEWS.link }]);
  });

  test('is acknowledged', async () => {
    await notify(phone, NEWS);
    expect(phone.server.callsTo('POST /notifications/taken')).toMatchObject([
      { body: { ids: [NEWS.id] } },
    ]);
  });

  test.each([
    ['acknowledged on screen', true, 1],
    ['left for the server to mail while the app is hidden', false, 0],
  ])('that the phone may not show is %s', async (_, screenOn, calls) => {
    phone.world.set({ grantsPermissions: false, screenOn });
    await notify(phone, NEWS);
    expect(phone.server.callsTo('POST /notifications/taken')).toHaveLength(
      calls
    );
  });

  test('is not shown again when it is repeated after a relaunch', async () => {
    await notify(phone, NEWS);
    phone.world.set({ shown: [] });
    await phone.runtime.flush();
    const relaunched = await phone.relaunch();
    await notify(relaunched, NEWS);
    expect(relaunched.world.get().shown).toEqual([]);
  });

  test('is not shown for the conversation on screen', async () => {
    phone.runtime.store.dispatch(conversationOpened(CHANNEL_ID));
    await notify(phone, NEWS);
    expect(phone.world.get().shown).toEqual([]);
  });

  test('goes when its conversation is opened', async () => {
    await notify(phone, NEWS);
    phone.runtime.store.dispatch(conversationOpened(CHANNEL_ID));
    await phone.clock.skip(0);
    expect(phone.world.get().shown).toEqual([]);
  });

  test('is replaced by the next message of its conversation', async () => {
    await notify(phone, NEWS);
    await notify(phone, { ...NEWS, id: sampleMessage(2).id, body: 'At nine' });
    expect(phone.world.get().shown).toMatchObject([{ body: 'At nine' }]);
  });

  test('goes when its message is deleted', async () => {
    await notify(phone, NEWS);
    await receive(phone, {
      type: 'message',
      message: { ...MESSAGE, deleted: true },
    });
    expect(phone.world.get().shown).toEqual([]);
  });
});

describe("another rider's SOS", () => {
  const about = { rideId: RIDE_ID, riderId: TOM.id, body: '', link: '' };
  const alarm = id => ({ ...about, id, kind: 'sos', title: 'SOS from Tom' });
  const allClear = {
    ...about,
    id: 'ok',
    kind: 'sosCleared',
    title: 'Tom is OK',
  };
  const titles = () => phone.world.get().shown.map(({ title }) => title);
  beforeEach(() => notify(phone, alarm('first')));

  test('gives way to the news that they are OK', async () => {
    await notify(phone, allClear);
    expect(titles()).toEqual(['Tom is OK']);
  });

  test('goes as soon as it ends, even if that news is held back', async () => {
    await receive(phone, {
      type: 'sos',
      rideId: RIDE_ID,
      userId: TOM.id,
      active: false,
    });
    expect(titles()).toEqual([]);
  });

  test('has one notification when it is repeated', async () => {
    for (const news of [allClear, alarm('second'), alarm('third')])
      await notify(phone, news);
    expect(titles()).toEqual(['SOS from Tom']);
  });
});

describe('a ride reminder', () => {
  const ride = rideIn(HOUR_MS + MINUTE_MS);
  beforeEach(() => setRides(phone, ride));

  test('shows an hour ahead with no signal', async () => {
    phone.world.set({ airplaneMode: true });
    await phone.clock.skip(MINUTE_MS);
    expect(phone.world.get().shown).toMatchObject([
      { title: ride.title, body: 'Starts at 10:01.' },
    ]);
  });

  test('moves with its ride', async () => {
    await setRides(phone, rideIn(5 * HOUR_MS));
    expect(phone.world.get().scheduled).toMatchObject([
      { atMs: NOW + 4 * HOUR_MS },
    ]);
  });

  test('is withdrawn when the ride is cancelled', async () => {
    expect(phone.world.get().scheduled).toHaveLength(1);
    await setRides(phone, { ...ride, state: 'cancelled' });
    expect(phone.world.get().scheduled).toEqual([]);
  });

  test('is withdrawn when reminders are switched off, even with no signal', async () => {
    phone.world.set({ airplaneMode: true });
    await phone.runtime.outbox.add({
      type: 'changeSettings',
      changes: { alerts: { rideReminders: false } },
    });
    await phone.clock.skip(0);
    expect(phone.world.get().scheduled).toEqual([]);
  });

  test("is not shown again by the server's copy", async () => {
    await phone.clock.skip(MINUTE_MS);
    phone.world.set({ shown: [] });
    await notify(phone, serverReminder(ride));
    expect(phone.world.get().shown).toEqual([]);
  });

  test("that is late is replaced by the server's copy", async () => {
    await notify(phone, serverReminder(ride));
    expect(phone.world.get()).toMatchObject({
      shown: [{ body: 'Starts soon.' }],
      scheduled: [],
    });
  });

  test('comes from the server for a ride joined within its last hour', async () => {
    const soon = rideIn(30 * MINUTE_MS);
    await setRides(phone, soon);
    await notify(phone, serverReminder(soon));
    expect(phone.world.get().shown).toMatchObject([{ body: 'Starts soon.' }]);
  });
});
