import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { travel } from '../../../../shared/dev/travel';
import { newRider } from '../../../dev/testing/riders';
import {
  joinRide,
  lineSamples,
  press,
  rideUnderway,
  uploadSamples,
} from '../../../dev/testing/rides';
import {
  addZone,
  block,
  raiseSos,
  shareWith,
} from '../../../dev/testing/safety';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import * as rosters from '../../services/live/roster';
import { latestFix } from '../../services/live/snapshot';

const server = await startTestServer();

let viewer, rider, ride, line, watching, riding;
beforeEach(async () => {
  viewer = await newRider(server);
  rider = await newRider(server);
  watching = await connect(server, viewer);
  riding = await connect(server, rider);
  ride = await rideUnderway(viewer, rider);
  line = lineSamples();
});

const report = (sample, stopped) =>
  riding.send({ type: 'location', rideId: ride.id, sample, stopped });
const seenAs = status =>
  watching.waitForRider(rider, view => view.status === status);

function rideTo(sample) {
  report(sample);
  return watching.waitForRider(rider, view => view.t === sample.t);
}

async function snapshotOfRider() {
  const { body } = await viewer.api.get(`/rides/${ride.id}/live`).expect(200);
  return body.riders.find(view => view.userId === rider.id);
}

test('an attendee sees a rider move, with no subscribing', async () => {
  const view = await rideTo({
    ...line[0],
    lat: 50.123456789,
    speedKmh: 24.449,
  });
  expect(view).toMatchObject({
    status: 'riding',
    lat: 50.12346,
    lng: 8,
    speedKmh: 24.4,
  });
});

test('a socket that opens mid-ride gets everyone', async () => {
  await rideTo(line[0]);
  const frame = await (await connect(server, viewer)).waitFor('location');
  expect(frame.riders.map(view => view.userId).sort()).toEqual(
    [viewer.id, rider.id].sort()
  );
});

test('a rider who joins with their socket open gets everyone', async () => {
  await rideTo(line[3]);
  const newcomer = await newRider(server);
  const socket = await connect(server, newcomer);
  await joinRide(newcomer, ride);
  expect((await socket.waitForRider(rider)).lat).toBe(line[3].lat);
});

test('later frames hold only those heard from', async () => {
  await rideTo(line[0]);
  await rideTo(line[1]);
  const last = watching.frames.findLast(frame => frame.type === 'location');
  expect(last.riders).toMatchObject([{ userId: rider.id }]);
});

test('old samples never move a marker', async () => {
  await uploadSamples(rider, ride, line.slice(0, 4));
  await uploadSamples(rider, ride, line.slice(9));
  await uploadSamples(rider, ride, line.slice(4, 9));
  report(line[2], true);
  expect((await seenAs('stopped')).lat).toBe(line[12].lat);
  expect((await snapshotOfRider()).lat).toBe(line[12].lat);
});

test.each([
  ['far from its neighbours', { lat: 0, lng: 0 }],
  ['too inaccurate', { accuracyM: 80 }],
  ['dated far ahead', { t: 4e12 }],
])('a fix that is %s moves no marker', async (_, fault) => {
  line.slice(0, 6).forEach(sample => report(sample));
  report({ ...line[6], ...fault }, true);
  expect((await seenAs('stopped')).lat).toBe(line[5].lat);
  expect((await snapshotOfRider()).lat).toBe(line[5].lat);
});

test('a paused rider keeps their marker', async () => {
  await rideTo(line[1]);
  await press(rider, ride, 'pause');
  expect((await seenAs('paused')).lat).toBe(line[1].lat);
});

test('a heartbeat counts as contact', async () => {
  await rideTo(line[0]);
  server.skipTime(90_000);
  watching.frames.length = 0;
  report();
  expect((await watching.waitForRider(rider)).ageMs).toBeLessThan(60_000);
  expect((await snapshotOfRider()).ageMs).toBeLessThan(60_000);
});

test('a finished rider has no marker', async () => {
  await rideTo(line[0]);
  await press(rider, ride, 'finish');
  expect(await seenAs('finished')).not.toHaveProperty('lat');
});

test('a stop is announced as a live state', async () => {
  report(line[0], true);
  const frame = await watching.waitFor(
    'liveState',
    ({ liveState }) => liveState === 'stopped'
  );
  expect(frame.userId).toBe(rider.id);
});

test('stopping never overwrites an SOS', async () => {
  await raiseSos(rider, ride.id);
  report(line[0], true);
  const view = await watching.waitForRider(rider, ({ t }) => t === line[0].t);
  expect(view.status).toBe('sos');
});

test('a stop inside a zone looks like not sharing, also on the ride', async () => {
  await addZone(rider, line[12], 100);
  await rideTo(line[0]);
  report(line[12], true);
  const view = await seenAs('notSharing');
  expect(Object.keys(view).sort()).toEqual(['ageMs', 'status', 't', 'userId']);
  expect(view.t).not.toBe(line[12].t);
  await server.context.liveWriter.flush();
  const { text } = await viewer.api.get(`/rides/${ride.id}`);
  expect(text + JSON.stringify(watching.frames)).not.toContain('stopped');
});

test.each([
  ['a new zone', () => addZone(rider, line[0])],
  ['turning sharing off', () => shareWith(rider, 'none')],
  ['a block', () => block(rider, viewer)],
  [
    'removing the rider',
    () => viewer.api.delete(`/rides/${ride.id}/attendees/${rider.id}`),
  ],
])('%s takes the marker away with no further sample', async (_, change) => {
  await rideTo(line[0]);
  await change();
  expect(await seenAs('notSharing')).not.toHaveProperty('lat');
});

test('positions sent in an SOS while paused reach the link but not the track', async () => {
  await rideTo(line[0]);
  await press(rider, ride, 'pause');
  await raiseSos(rider, ride.id);
  await rideTo(line[1]);
  expect(await latestFix(server.context, ride.id, rider.id)).toMatchObject({
    lat: line[1].lat,
  });
  const { body } = await rider.api.get(`/rides/${ride.id}/tracks/${rider.id}`);
  expect(body.samples).toEqual([line[0]]);
});

test('a report from someone who is not going reaches nobody', async () => {
  const stranger = await newRider(server);
  const socket = await connect(server, stranger);
  socket.send({ type: 'location', rideId: ride.id, sample: line[0] });
  await socket.roundTrip();
  await rideTo(line[1]);
  expect(watching.viewsOf(stranger)).toEqual([]);
  expect(socket.viewsOf(rider)).toEqual([]);
});

test('a second Start does not show where the first recording ended', async () => {
  await rideTo(line[0]);
  await press(rider, ride, 'finish');
  await seenAs('finished');
  await press(rider, ride, 'start');
  await seenAs('notSharing');
  expect(await snapshotOfRider()).not.toHaveProperty('lat');
});

/** Resolves once the server has heard all that the database has announced. */
async function untilBusIsDrained() {
  const { bus, db } = server.context;
  const marker = { kind: 'sessionsEnded', sessionIds: [] };
  const heard = new Promise(resolve =>
    bus.subscribe(({ kind }) => kind === marker.kind && resolve())
  );
  await sql`select publish(${JSON.stringify(marker)})`.execute(db);
  await heard;
}

test('a privacy change during a roster load is not lost', async () => {
  await rideTo(line[0]);
  const { loadRoster } = rosters;
  const slowLoad = vi
    .spyOn(rosters, 'loadRoster')
    .mockImplementationOnce(async (...query) => {
      const outdated = await loadRoster(...query);
      await shareWith(rider, 'none');
      await untilBusIsDrained();
      return outdated;
    });
  onTestFinished(() => slowLoad.mockRestore());

  await server.context.bus.publish({ kind: 'rideChanged', rideId: ride.id });
  expect(await seenAs('notSharing')).not.toHaveProperty('lat');
});

describe('a rider in a car', () => {
  async function drive() {
    const [first, ...rest] = travel([{ kmh: 90, minutes: 4 }]);
    await rideTo(first);
    watching.frames.length = 0;
    rest.forEach(sample => report(sample));
    return seenAs('notSharing');
  }

  test('gives others no position', async () => {
    expect(await drive()).not.toHaveProperty('lat');
    expect(await snapshotOfRider()).not.toHaveProperty('lat');
  });

  test('is shown again in an SOS', async () => {
    await drive();
    await raiseSos(rider, ride.id);
    expect(await seenAs('sos')).toHaveProperty('lat');
  });

  test("stays hidden where they parked, on their phone's word", async () => {
    const parked = travel([{ kmh: 0, minutes: 5 }], { carried: true });
    await uploadSamples(rider, ride, parked);
    expect(await snapshotOfRider()).not.toHaveProperty('lat');
  });
});
