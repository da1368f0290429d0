import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@softpedal/shared';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { newGroup } from '../../../../dev/testing/groups';
import { at, importTinyMap } from '../../../../dev/testing/maps/tinyMaps';
import { newRider } from '../../../../dev/testing/riders';
import {
  lineSamples,
  newRide,
  press,
  rideUnderway,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { addZone, follow } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

let organizer, rider, ride, line;
beforeEach(async () => {
  organizer = await newRider(server);
  rider = await newRider(server);
  ride = await rideUnderway(organizer, rider);
  line = lineSamples();
});

const upload = samples => uploadSamples(rider, ride, samples);
const askForTrack = (viewer, suffix = '') =>
  viewer.api.get(`/rides/${ride.id}/tracks/${rider.id}${suffix}`);
const trackSeenBy = async viewer =>
  (await askForTrack(viewer).expect(200)).body;
const storedTotals = () =>
  server.context.db
    .selectFrom('tracks')
    .selectAll()
    .where('rideId', '=', ride.id)
    .where('userId', '=', rider.id)
    .executeTakeFirst();

async function shareWithOrganizer() {
  await press(rider, ride, 'finish');
  const group = await newGroup(organizer, [rider]);
  await rider.api
    .post(`/groups/${group.id}/posts`)
    .send({ id: randomUUID(), rideId: ride.id })
    .expect(201);
}

test('the order of arrival and repeats change nothing', async () => {
  for (const batch of [
    line.slice(0, 4),
    line.slice(9),
    line.slice(4, 9),
    line,
  ]) {
    await upload(batch);
  }
  expect(await trackSeenBy(rider)).toMatchObject({
    samples: line,
    distanceM: 400,
    movingSeconds: 60,
  });
});

test('a sample that came by socket and by HTTP is stored once', async () => {
  const socket = await connect(server, rider);
  for (const sample of line)
    socket.send({ type: 'location', rideId: ride.id, sample });
  await socket.waitForRider(rider, view => view.t === line[12].t);
  await upload(line.slice(0, 6));
  expect((await trackSeenBy(rider)).samples).toEqual(line);
});

test('only what is not stored yet is passed on', async () => {
  await upload(line.toSpliced(4, 2));
  const publish = vi.spyOn(server.context.bus, 'publish');
  onTestFinished(() => publish.mockRestore());
  await upload(line);
  const [event] = publish.mock.calls.find(([{ kind }]) => kind === 'updates');
  expect(event.updates.map(({ sample }) => sample)).toEqual(line.slice(4, 6));
});

test('a repeat can hide a sample that is stored', async () => {
  await upload(line);
  await upload(line.with(3, { ...line[3], hidden: true }));
  expect((await trackSeenBy(rider)).samples[3].hidden).toBe(true);
});

test('the totals follow samples that arrive after Finish', async () => {
  await upload(line.slice(0, 7));
  await press(rider, ride, 'finish');
  await upload(line.slice(7));
  expect(await storedTotals()).toMatchObject({
    distanceM: 400,
    startedAt: new Date(line[0].t),
  });
});

test("a removed rider's track is still taken", async () => {
  await organizer.api.delete(`/rides/${ride.id}/attendees/${rider.id}`);
  await upload(line);
  await rider.api.post(`/rides/${ride.id}/finish`).expect(204);
  expect((await storedTotals()).distanceM).toBe(400);
});

test('a track is taken for a ride that was cancelled while its rider was offline', async () => {
  ride = await press(organizer, await newRide(organizer), 'cancel');
  await press(rider, ride, 'start');
  await upload(line);
  await press(rider, ride, 'finish');
  expect((await storedTotals()).distanceM).toBe(400);
});

test("deleting a ride leaves another rider's track", async () => {
  await upload(line);
  await press(rider, ride, 'finish');
  await organizer.api.delete(`/rides/${ride.id}`).expect(204);
  expect((await trackSeenBy(rider)).distanceM).toBe(400);
});

test('a track longer than 48 hours is refused', async () => {
  await upload(lineSamples(3, Date.now() - 49 * HOUR_MS));
  const { body } = await rider.api
    .post(`/rides/${ride.id}/samples`)
    .send({ samples: line });
  expect(body.error.code).toBe('track_too_long');
});

test('fixes with absurd dates cost the track nothing', async () => {
  await upload([{ ...line[0], t: 0 }, ...line, { ...line[12], t: 8e15 }]);
  expect((await trackSeenBy(rider)).samples).toEqual(line);
});

test('a reading of null counts as not measured', async () => {
  const nulls = { powerW: null, ele: null, accuracyM: null };
  await upload(line.map(sample => ({ ...sample, ...nulls })));
  expect((await trackSeenBy(rider)).samples).toEqual(line);
});

test('climb comes from the terrain where we have it', async () => {
  await importTinyMap(
    server,
    map =>
      map.way(
        [
          [0, 0],
          [0, 480],
        ],
        { highway: 'residential' }
      ),
    ([, northM]) => 100 + northM / 20
  );
  await upload(
    line.map((sample, index) => ({ ...sample, ...at(0, 40 * index), ele: 100 }))
  );
  expect((await trackSeenBy(rider)).gainM).toBeCloseTo(24, -0.5);
});

test.each([
  ['bridge', [200, 120, 200], 0],
  ['tunnel', [500, 900, 520], 20],
])('a %s runs level between its ends', async (kind, terrain, gainM) => {
  const road = { highway: 'tertiary' };
  const north = (...metres) => metres.map(northM => [0, northM]);
  await importTinyMap(
    server,
    map => {
      map.way(north(0, 200), road);
      map.way(north(200, 800), { ...road, [kind]: 'yes' });
      map.way(north(800, 1000), road);
    },
    ([, northM]) => terrain[Number(northM > 350) + Number(northM > 650)]
  );
  await upload(
    lineSamples(31).map((sample, index) => ({
      ...sample,
      ...at(4, 33 * index),
    }))
  );
  expect((await trackSeenBy(rider)).gainM).toBe(gainM);
});

test('a track that is not shared is closed even to the organizer', async () => {
  await upload(line);
  await askForTrack(organizer).expect(404);
  await askForTrack(organizer, '/gpx').expect(404);
});

test('others get the totals of the visible samples only', async () => {
  const long = lineSamples(31);
  await addZone(rider, long[0], 190);
  await upload(long);
  await shareWithOrganizer();
  expect((await trackSeenBy(rider)).distanceM).toBe(1001);
  expect(await trackSeenBy(organizer)).toMatchObject({
    samples: long.slice(6),
    distanceM: 801,
  });
});

test('a shared track holds speed and power only within scope', async () => {
  await follow(organizer, rider, { speed: false, power: false });
  await upload(line.map(sample => ({ ...sample, powerW: 200 })));
  await shareWithOrganizer();
  const [first] = (await trackSeenBy(organizer)).samples;
  expect(Object.keys(first).sort()).toEqual(['hidden', 'lat', 'lng', 't']);
});

test("a shared track's average power is within scope too", async () => {
  await upload(line.map(sample => ({ ...sample, powerW: 200 })));
  await shareWithOrganizer();
  expect((await trackSeenBy(rider)).averagePowerW).toBe(200);
  expect((await trackSeenBy(organizer)).averagePowerW).toBeNull();
});

test('a new zone covers an old track, also once it is removed', async () => {
  await upload(line);
  await shareWithOrganizer();
  const zone = await addZone(rider, line[0], 190);
  await rider.api.delete(`/zones/${zone.id}`).expect(204);
  expect((await trackSeenBy(organizer)).samples).toEqual(line.slice(6));
  expect((await storedTotals()).visibleDistanceM).toBe(200);
});

test('the GPX export leaves a gap where samples are hidden', async () => {
  await upload(
    line.map((sample, index) => ({ ...sample, hidden: index === 6 }))
  );
  const { text } = await askForTrack(rider, '/gpx').buffer().expect(200);
  expect(
    text
      .split('<trkseg>')
      .slice(1)
      .map(part => part.match(/<trkpt/g).length)
  ).toEqual([6, 6]);
});

test("a ride's title stays text in the GPX export", async () => {
  await organizer.api
    .patch(`/rides/${ride.id}`)
    .send({ title: '</name> & "café"\u0007' });
  const { text } = await askForTrack(rider, '/gpx').buffer().expect(200);
  expect(text).toContain('<name>&lt;/name&gt; &amp; &quot;café&quot; </name>');
});
