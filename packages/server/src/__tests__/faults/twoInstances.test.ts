import { MINUTE_MS } from '@softpedal/shared';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { startStandInServer } from '../../../dev/standInServer';
import { openRideChat, say } from '../../../dev/testing/chat';
import { leaveGroup, newGroup } from '../../../dev/testing/groups';
import { untilQueueIsEmpty } from '../../../dev/testing/notices';
import { newEmail, newRider, visitor } from '../../../dev/testing/riders';
import { lineSamples, newRide, rideUnderway } from '../../../dev/testing/rides';
import {
  addZone,
  block,
  follow,
  raiseSos,
  shareWith,
} from '../../../dev/testing/safety';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { sendRideReminders } from '../../services/notifications/reminders';

const first = await startTestServer();
const { DATABASE_URL, DATA_DIR } = first.context.settings;
const second = await startStandInServer({ DATABASE_URL, DATA_DIR, PORT: '0' });
afterAll(() => second.stop());

// Every call goes to the first instance, and the viewer watches on the second.
let rider, viewer, ride, fix;
beforeEach(async () => {
  rider = await newRider(first);
  viewer = await newRider(first);
  ride = await rideUnderway(rider, viewer);
  [fix] = lineSamples(1);
});

async function watchRider() {
  const watching = await connect(second, viewer);
  const sending = await connect(first, rider);
  sending.send({ type: 'location', rideId: ride.id, sample: fix });
  await watching.waitForRider(rider, ({ lat }) => lat === fix.lat);
  return watching;
}

async function expectMarkerToGo(watching) {
  const view = await watching.waitForRider(rider, ({ lat }) => !lat);
  expect(view.status).toBe('notSharing');
}

test('a message reaches the other instance', async () => {
  const watching = await connect(second, viewer);
  await say(rider, await openRideChat(rider, ride), 'Puncture');
  expect((await watching.waitFor('message')).message.body).toBe('Puncture');
});

test('an SOS reaches the other instance', async () => {
  const watching = await connect(second, viewer);
  await raiseSos(rider, ride.id);
  expect(await watching.waitFor('sos')).toMatchObject({
    userId: rider.id,
    active: true,
  });
});

test('a narrower scope holds on the other instance', async () => {
  const watching = await watchRider();
  await follow(viewer, rider, { location: false });
  await expectMarkerToGo(watching);
});

test('a reminder is sent once between them', async () => {
  const startsAt = new Date(Date.now() + 30 * MINUTE_MS);
  const { id } = await newRide(rider, { startsAt });
  await Promise.all(
    [first, second].map(({ context }) => sendRideReminders(context))
  );
  await untilQueueIsEmpty(first);
  const pushes = [...first.pushes, ...second.pushes];
  expect(pushes.filter(({ rideId }) => rideId === id)).toHaveLength(1);
});

test('wrong codes are counted between them', async () => {
  const guess = { email: newEmail(), code: '000000' };
  for (const server of [first, second, first, second, first]) {
    await visitor(server).post('/auth/verify').send(guess).expect(401);
  }
  await visitor(second).post('/auth/verify').send(guess).expect(429);
});

describe('when an instance commits a change and dies before announcing it', () => {
  function silenceFirst() {
    const publish = vi.spyOn(first.context.bus, 'publish').mockResolvedValue();
    onTestFinished(() => publish.mockRestore());
  }

  test.each([
    ['a zone', () => addZone(rider, fix)],
    ['a sharing default', () => shareWith(rider, 'none')],
    ['a scope', () => follow(viewer, rider, { location: false })],
    ['a block', () => block(rider, viewer)],
    [
      'a removal',
      () => rider.api.delete(`/rides/${ride.id}/attendees/${viewer.id}`),
    ],
  ])('%s still holds on the other', async (_name, change) => {
    const watching = await watchRider();
    silenceFirst();
    await change();
    await expectMarkerToGo(watching);
  });

  test('leaving a group still holds on the other', async () => {
    const group = await newGroup(rider, [viewer]);
    await shareWith(rider, 'group');
    const watching = await watchRider();
    silenceFirst();
    await leaveGroup(viewer, group);
    await expectMarkerToGo(watching);
  });

  test('the end of an SOS still hides its rider on the other', async () => {
    await shareWith(rider, 'none');
    await raiseSos(rider, ride.id);
    const watching = await watchRider();
    silenceFirst();
    await rider.api.post(`/rides/${ride.id}/sos/clear`);
    await expectMarkerToGo(watching);
  });

  test('a sign-out still closes the socket on the other', async () => {
    const watching = await connect(second, viewer);
    const { refreshToken } = viewer;
    silenceFirst();
    await visitor(first).post('/auth/sign-out').send({ refreshToken });
    expect(await watching.closed).toBe(1008);
  });
});
