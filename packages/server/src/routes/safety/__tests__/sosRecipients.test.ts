import { DAY_MS, SECOND_MS } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  kindsPushedTo,
  takeNotifications,
  waitingFor,
} from '../../../../dev/testing/notices';
import { newRider, signIn } from '../../../../dev/testing/riders';
import {
  declineRide,
  joinRide,
  press,
  removeFromRide,
  rideUnderway,
} from '../../../../dev/testing/rides';
import { block, clearSos, raiseSos } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { skipTimeForTest } from '../../../../dev/testing/time';
import { liveSnapshot } from '../../../services/live/snapshot';

const server = await startTestServer();

let maya, tom, ride;
beforeEach(async () => {
  maya = await newRider(server, 'Maya');
  tom = await newRider(server, 'Tom');
  ride = await rideUnderway(tom, maya);
  await raiseSos(maya, ride.id);
});

const receipt = async () => (await maya.api.get(`/rides/${ride.id}/sos`)).body;
const alertsFor = async ({ api }) =>
  (await api.get('/me/sos-alerts').expect(200)).body.items;
const aboutSos = kinds => kinds.filter(kind => kind.startsWith('sos'));
const toldTo = async rider => aboutSos(await kindsPushedTo(server, rider));

const removeMaya = () => removeFromRide(tom, ride, maya);

async function repeat(times) {
  for (let turn = 0; turn < times; turn++) {
    await clearSos(maya, ride.id);
    await raiseSos(maya, ride.id);
  }
}

describe('a rider counts as alerted', () => {
  test('not while their app is closed', async () => {
    await server.context.noticeQueue.flush();
    expect(await receipt()).toMatchObject({
      alertedCount: 0,
      unreachedCount: 1,
    });
  });

  test('once their phone has taken the alert', async () => {
    await takeNotifications(server, tom);
    expect(await receipt()).toMatchObject({
      alertedCount: 1,
      unreachedCount: 0,
    });
  });

  test('not for having taken an earlier SOS', async () => {
    await takeNotifications(server, tom);
    await repeat(1);
    expect((await receipt()).alertedCount).toBe(0);
  });

  test("and the sender's app is told to look again", async () => {
    const socket = await connect(server, maya);
    await takeNotifications(server, tom);
    expect((await socket.waitFor('changed')).topics).toEqual(['sos']);
  });
});

describe('an open SOS is listed', () => {
  test('for the others who are going', async () => {
    expect(await alertsFor(tom)).toMatchObject([
      { rideId: ride.id, userId: maya.id, displayName: 'Maya' },
    ]);
  });

  test('for a rider who joins later', async () => {
    const ida = await newRider(server);
    await joinRide(ida, ride);
    expect(await alertsFor(ida)).toHaveLength(1);
  });

  test('neither for its own rider nor for an outsider', async () => {
    expect(await alertsFor(maya)).toEqual([]);
    expect(await alertsFor(await newRider(server))).toEqual([]);
  });

  test.each([
    ['it is cleared', () => clearSos(maya, ride.id)],
    ['its rider is blocked', () => block(tom, maya)],
    ['its rider is removed', removeMaya],
  ])('until %s', async (_, change) => {
    await change();
    expect(await alertsFor(tom)).toEqual([]);
  });

  test('for a day, if its rider finishes and never clears it', async () => {
    await press(maya, ride, 'finish');
    expect(await alertsFor(tom)).toHaveLength(1);
    skipTimeForTest(server, DAY_MS);
    expect(await alertsFor(await signIn(server, tom.email))).toEqual([]);
  });
});

test('a closed app is not alarmed by an SOS that is over', async () => {
  await clearSos(maya, ride.id);
  const waiting = await waitingFor(server, tom);
  expect(aboutSos(waiting.map(({ kind }) => kind))).toEqual(['sosCleared']);
});

describe('when a rider in SOS is removed', () => {
  const seenBy = async ({ id }) =>
    (await liveSnapshot(server.context, id, ride.id)).map(
      ({ userId }) => userId
    );
  beforeEach(async () => {
    await takeNotifications(server, tom);
    await removeMaya();
  });

  test('those alerted are told, once', async () => {
    await removeMaya();
    expect(await toldTo(tom)).toEqual(['sos', 'sosOffRide']);
  });

  test('the rider is told', async () => {
    expect(await kindsPushedTo(server, maya)).toContain('removedFromRide');
  });

  test('nobody counts as alerted any more', async () => {
    expect(await receipt()).toMatchObject({
      active: true,
      offRide: true,
      alertedCount: 0,
      unreachedCount: 0,
    });
  });

  test('the rider and the ride no longer see each other', async () => {
    expect(await seenBy(tom)).toEqual([tom.id]);
    expect(await seenBy(maya)).toEqual([maya.id]);
  });
});

test('those alerted are told when a rider in SOS declines the ride', async () => {
  await declineRide(maya, ride);
  expect(await toldTo(tom)).toEqual(['sos', 'sosOffRide']);
});

describe('quick repeats', () => {
  beforeEach(() => repeat(5));

  test('fold into one alert', async () => {
    expect(await toldTo(tom)).toEqual(['sos', 'sosCleared', 'sos']);
  });

  test('still show at once', async () => {
    expect(await alertsFor(tom)).toHaveLength(1);
  });

  test('alarm again after half a minute if the SOS is still on', async () => {
    skipTimeForTest(server, 30 * SECOND_MS);
    expect((await toldTo(tom)).slice(3)).toEqual(['sos']);
  });

  test('end in one "is OK" if it is not', async () => {
    await clearSos(maya, ride.id);
    skipTimeForTest(server, 30 * SECOND_MS);
    expect((await toldTo(tom)).slice(3)).toEqual(['sosCleared']);
  });

  test('alarm nobody again once their rider is removed', async () => {
    await removeMaya();
    skipTimeForTest(server, 30 * SECOND_MS);
    expect((await toldTo(tom)).slice(3)).toEqual(['sosOffRide']);
  });

  test("do not delay another rider's SOS", async () => {
    await raiseSos(tom, ride.id);
    expect(await toldTo(maya)).toEqual(['sos']);
  });
});
